import { useState } from 'react';
import { Button } from '../../../components/common/Button.js';
import { DateField } from '../../../components/forms/DateField.js';
import { RadioField } from '../../../components/forms/RadioField.js';
import { Sheet } from '../../../components/overlays/Sheet.js';
import { useCase } from '../../../context/CaseContext.js';
import { useServiceContext, useToday } from '../../../context/ServiceContext.js';
import { formatPence, sumPence } from '../../../domain/money.js';
import { RECEIPT_WORDS } from '../../../domain/payments/paymentLabels.js';
import { formatCount } from '../../../domain/text.js';
import { useAction } from '../../../hooks/useAction.js';
import { useUndoToast } from '../../../hooks/useUndoToast.js';
import { markPaid } from '../../../services/paymentEditService.js';
import { undoPaymentEdit } from '../../../services/paymentRecords.js';

const TIMING_OPTIONS = [
  { value: 'dueDates', label: 'On each due date', description: 'Or today, if not yet due' },
  { value: 'oneDate', label: 'All on one date', description: 'As a lump sum' },
];

export function MarkPaidSheet({ payments, onSaved, onClose }) {
  const context = useServiceContext();
  const today = useToday();
  const { id: caseId, role } = useCase();
  const showUndoToast = useUndoToast(undoPaymentEdit);
  const [timing, setTiming] = useState('dueDates');
  const [date, setDate] = useState(today);
  const { verb } = RECEIPT_WORDS[role];
  const subject = formatCount(payments.length, 'payment');
  const save = useAction(async () => {
    const paymentIds = payments.map(({ id }) => id);
    const result = await markPaid(context, caseId, paymentIds, timing === 'oneDate' ? date : null);
    showUndoToast(`${subject} marked as ${verb}`, result);
    onSaved();
  });
  const saveLabel = `Record ${formatPence(sumPence(payments, 'shortfallPence'))}`;

  return (
    <Sheet
      title={`Mark ${subject} as ${verb}`}
      onClose={onClose}
      footer={<Button label={saveLabel} isBusy={save.isRunning} onPress={save.run} />}
    >
      <RadioField
        label={`When was the money ${verb}?`}
        options={TIMING_OPTIONS}
        value={timing}
        onChange={setTiming}
      />
      {timing === 'oneDate' && (
        <DateField label={`Date ${verb}`} value={date} maximumDay={today} onChange={setDate} />
      )}
    </Sheet>
  );
}
