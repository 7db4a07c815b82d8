import { MessageBox } from '../../components/common/MessageBox.js';
import { getErrorMessage } from '../../content/errorMessages/index.js';

/** Replaces a Home card whose `query` failed. */
export function LoadErrorBox({ title, query }) {
  return (
    <MessageBox
      tone="error"
      title={title}
      message={getErrorMessage(query.error)}
      actions={[{ label: 'Try again', onPress: query.retry }]}
    />
  );
}
