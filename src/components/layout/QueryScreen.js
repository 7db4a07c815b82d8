import { QueryBoundary } from '../common/QueryBoundary.js';
import { Screen } from './Screen.js';

/** Frames a query's loading and error states. `children(data)` then returns the whole screen. */
export function QueryScreen({ title, query, children }) {
  if (query.isLoading || query.error) {
    return (
      <Screen title={title} isScrollable={false}>
        <QueryBoundary query={query} />
      </Screen>
    );
  }
  return children(query.data);
}
