import { useFieldArray, useWatch } from 'react-hook-form';
import { Card, RowGroup } from '../../../components/cards/Card.js';
import { ListRow } from '../../../components/cards/ListRow.js';
import { Button } from '../../../components/common/Button.js';
import { IconButton } from '../../../components/common/IconButton.js';
import { DateField } from '../../../components/forms/DateField.js';
import { FormField } from '../../../components/forms/FormField.js';
import { AmountField, TextField } from '../../../components/forms/TextField.js';
import { useCase } from '../../../context/CaseContext.js';
import { useToday } from '../../../context/ServiceContext.js';
import { formatShortDay } from '../../../domain/dates.js';
import { formatPence } from '../../../domain/money.js';
import { createBlankReceipt } from '../../../domain/payments/paymentForm.js';
import { RECEIPT_WORDS } from '../../../domain/payments/paymentLabels.js';
import { getDefaultReceiptDate } from '../../../domain/payments/paymentSchemas.js';
import { useConfirm } from '../../../hooks/useConfirm.js';

const ENTRY_SOURCE_HINTS = {
  bankImport: 'From your bank statement.',
  pattern: 'Assumed from the due date.',
};

function ReceiptDateField({ value, defaultDay, ...fieldProps }) {
  return <DateField value={value ?? defaultDay} {...fieldProps} />;
}

function ReceiptCard({ form, index, entrySource, onRemove }) {
  const today = useToday();
  const { verb } = RECEIPT_WORDS[useCase().role];
  const dueDate = useWatch({ control: form.control, name: 'dueDate' });
  const suffix = index === 0 ? '' : ` (part ${index + 1})`;
  return (
    <Card>
      <FormField
        form={form}
        name={`receipts.${index}.amount`}
        component={AmountField}
        label={`Amount ${verb}${suffix}`}
        accessory={
          onRemove && (
            <IconButton icon="close" label={`Remove part ${index + 1}`} onPress={onRemove} />
          )
        }
      />
      <FormField
        form={form}
        name={`receipts.${index}.date`}
        component={ReceiptDateField}
        label={`Date ${verb}${suffix}`}
        hint={ENTRY_SOURCE_HINTS[entrySource]}
        defaultDay={getDefaultReceiptDate(dueDate, today)}
        maximumDay={today}
      />
      <FormField
        form={form}
        name={`receipts.${index}.reference`}
        component={TextField}
        label={`Reference${suffix}`}
        isOptional
      />
    </Card>
  );
}

function LumpSumRow({ receipt, onRemove }) {
  const confirm = useConfirm();
  const { verb } = RECEIPT_WORDS[useCase().role];
  const description = `${formatPence(receipt.lumpSumPence)} ${verb} on ${formatShortDay(receipt.date)}`;

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: 'Remove the whole lump sum?',
      message: `When you save, the ${description} comes off every payment that it covers. You can then enter it again.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      onRemove();
    }
  }

  return (
    <RowGroup>
      <ListRow
        icon="git-branch"
        title={`£${receipt.amount} from a lump sum`}
        subtitle={description}
        accessory={
          onRemove && <IconButton icon="close" label="Remove lump sum" onPress={confirmRemoval} />
        }
      />
    </RowGroup>
  );
}

export function ReceiptFields({ form, isStoredPayment, isReadOnly }) {
  const today = useToday();
  const { verb } = RECEIPT_WORDS[useCase().role];
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'receipts' });

  function renderReceipt(field, index) {
    const isRemovable = !isReadOnly && (fields.length > 1 || field.receiptId !== null);
    const onRemove = isRemovable ? () => remove(index) : undefined;
    return field.lumpSumPence ? (
      <LumpSumRow key={field.id} receipt={field} onRemove={onRemove} />
    ) : (
      <ReceiptCard
        key={field.id}
        form={form}
        index={index}
        entrySource={field.entrySource}
        onRemove={onRemove}
      />
    );
  }

  return (
    <>
      {fields.map(renderReceipt)}
      {!isReadOnly && (
        <Button
          label={`Add ${fields.length > 0 ? 'another' : 'an'} amount ${verb}`}
          icon="add"
          variant="tinted"
          isCompact
          onPress={() => append(createBlankReceipt(isStoredPayment ? today : null))}
        />
      )}
    </>
  );
}
