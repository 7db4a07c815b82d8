import { RowGroup } from '../../../components/cards/Card.js';
import { ListRow } from '../../../components/cards/ListRow.js';
import { formatFileSize } from '../../../domain/text.js';

export function BackupFileRow({ name, sizeBytes }) {
  return (
    <RowGroup>
      <ListRow
        icon="document-lock"
        title={`Encrypted · ${formatFileSize(sizeBytes)}`}
        subtitle={name}
      />
    </RowGroup>
  );
}
