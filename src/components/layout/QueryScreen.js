import { useNavigation } from '@react-navigation/native';
import { getErrorMessage } from '../../content/errorMessages/index.js';
import { Button } from '../common/Button.js';
import { EmptyState } from '../common/EmptyState.js';
import { QueryBoundary } from '../common/QueryBoundary.js';
import { Screen } from './Screen.js';

function DeletedRecordScreen({ title, error }) {
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <EmptyState icon="file-tray" title="Nothing to show" message={getErrorMessage(error)}>
        <Button label="Go back" onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}

/** Frames a query's loading and error states. `children(data)` then returns the whole screen. */
export function QueryScreen({ title, query, children }) {
  if (query.error?.code === 'recordNotFound') {
    return <DeletedRecordScreen title={title} error={query.error} />;
  }
  if (query.isLoading || query.error) {
    return (
      <Screen title={title} isScrollable={false}>
        <QueryBoundary query={query} />
      </Screen>
    );
  }
  return children(query.data);
}
