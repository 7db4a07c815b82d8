import { useState } from 'react';
import { RowGroup } from '../../../components/cards/Card.js';
import { ListRow } from '../../../components/cards/ListRow.js';
import { Button } from '../../../components/common/Button.js';
import { Sheet } from '../../../components/overlays/Sheet.js';
import { useCase } from '../../../context/CaseContext.js';
import { formatTimestamp } from '../../../domain/dates.js';
import { useServiceQuery } from '../../../hooks/useServiceQuery.js';
import { listQuotableCalls } from '../../../services/letterFactsService.js';

/** Offers recent calls as dated lines for a complaint. Renders nothing without calls. */
export function QuoteCallButton({ onQuote }) {
  const { data: calls = [] } = useServiceQuery(listQuotableCalls, [useCase().id], {
    reloadOnChange: false,
  });
  const [isOpen, setIsOpen] = useState(false);

  function quoteCall(call) {
    setIsOpen(false);
    onQuote(call.eventLine);
  }

  if (calls.length === 0) {
    return null;
  }
  return (
    <>
      <Button
        label="Add a call from your log"
        icon="call"
        variant="tinted"
        isCompact
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Recent calls" onClose={() => setIsOpen(false)}>
          <RowGroup>
            {calls.map((call) => (
              <ListRow
                key={call.id}
                icon="call"
                title={formatTimestamp(call.at)}
                subtitle={call.summary}
                subtitleLineCount={2}
                onPress={() => quoteCall(call)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
