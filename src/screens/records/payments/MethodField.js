import { ChipField } from '../../../components/forms/ChipField.js';
import { FormField } from '../../../components/forms/FormField.js';
import { PAYMENT_METHOD_LABELS } from '../../../domain/payments/paymentLabels.js';

const METHOD_OPTIONS = Object.entries(PAYMENT_METHOD_LABELS).map(([value, label]) => ({
  value,
  label,
}));

export function MethodField({ form }) {
  return (
    <FormField
      form={form}
      name="method"
      component={ChipField}
      label="Method"
      hint="Choose Collect and Pay if the money goes through the service."
      options={METHOD_OPTIONS}
    />
  );
}
