import { ChipField } from '../../../components/forms/ChipField.js';
import { DateField } from '../../../components/forms/DateField.js';
import { FormField } from '../../../components/forms/FormField.js';
import { TextField } from '../../../components/forms/TextField.js';
import { useToday } from '../../../context/ServiceContext.js';
import { getLatestRecordDay } from '../../../domain/fieldSchemas.js';
import { QuoteCallButton } from './QuoteCallButton.js';

function getControlProps({ type, options }, today) {
  return {
    choice: { component: ChipField, options },
    date: { component: DateField, maximumDay: getLatestRecordDay(today) },
    pastDate: { component: DateField, maximumDay: today },
    longText: { component: TextField, lineCount: 3 },
  }[type];
}

export function QuestionField({ form, question }) {
  const today = useToday();
  const name = `answers.${question.name}`;

  function appendLine(line) {
    form.clearErrors(name);
    form.setValue(name, [form.getValues(name)?.trim(), line].filter(Boolean).join('\n'));
  }

  return (
    <>
      <FormField
        form={form}
        name={name}
        label={question.label}
        hint={question.hint}
        isOptional={!question.requiredMessage}
        {...getControlProps(question, today)}
      />
      {question.offersCalls && <QuoteCallButton onQuote={appendLine} />}
    </>
  );
}
