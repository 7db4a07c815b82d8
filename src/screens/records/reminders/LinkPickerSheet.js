import { useState } from 'react';
import { RowGroup } from '../../../components/cards/Card.js';
import { ListRow } from '../../../components/cards/ListRow.js';
import { Button } from '../../../components/common/Button.js';
import { MessageBox } from '../../../components/common/MessageBox.js';
import { QueryBoundary } from '../../../components/common/QueryBoundary.js';
import { SegmentedControl } from '../../../components/common/SegmentedControl.js';
import { Sheet } from '../../../components/overlays/Sheet.js';
import { useCase } from '../../../context/CaseContext.js';
import { LINKED_TYPE_ICONS } from '../../../domain/reminders/reminderLabels.js';
import { useServiceQuery } from '../../../hooks/useServiceQuery.js';
import { listLinkTargets } from '../../../services/reminderLinkService.js';

const PAGE_SIZE = 10;

const TYPE_OPTIONS = [
  { value: 'call', label: 'Calls' },
  { value: 'payment', label: 'Payments' },
  { value: 'document', label: 'Documents' },
  { value: 'letter', label: 'Letters' },
];

export function LinkPickerSheet({ onSelect, onClose }) {
  const [linkedType, setLinkedType] = useState('call');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useServiceQuery(listLinkTargets, [useCase().id, linkedType, limit], {
    keepPreviousData: true,
  });

  function renderTargets(targets) {
    if (targets.length === 0) {
      return <MessageBox message={`This case has no ${linkedType}s yet.`} />;
    }
    return (
      <>
        <RowGroup>
          {targets.map((target) => (
            <ListRow
              key={target.linkedId}
              icon={LINKED_TYPE_ICONS[target.linkedType]}
              title={target.title}
              subtitle={target.subtitle}
              onPress={() => onSelect(target)}
            />
          ))}
        </RowGroup>
        {targets.length >= limit && (
          <Button
            label="Show older"
            variant="plain"
            isCompact
            onPress={() => setLimit(limit + PAGE_SIZE)}
          />
        )}
      </>
    );
  }

  return (
    <Sheet title="Link a record" onClose={onClose}>
      <SegmentedControl
        label="Record type"
        options={TYPE_OPTIONS}
        value={linkedType}
        onChange={setLinkedType}
      />
      <QueryBoundary query={query}>{renderTargets}</QueryBoundary>
    </Sheet>
  );
}
