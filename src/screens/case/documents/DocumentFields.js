import { useWatch } from 'react-hook-form';
import { ChipField } from '../../../components/forms/ChipField.js';
import { DateField } from '../../../components/forms/DateField.js';
import { FormField } from '../../../components/forms/FormField.js';
import { TextField } from '../../../components/forms/TextField.js';
import { useToday } from '../../../context/ServiceContext.js';
import { listDecisionStages } from '../../../domain/documents/decisionStages.js';
import {
  DECISION_TYPE_LABELS,
  DOCUMENT_KIND_LABELS,
  getDefaultDecisionTitle,
} from '../../../domain/documents/documentLabels.js';
import { getLatestRecordDay } from '../../../domain/fieldSchemas.js';
import { DeadlineFields } from './DeadlineFields.js';

function createOptions(labels) {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

function DecisionTypeField({ form }) {
  // A type with other stages has another deadline, so the earlier stage and date no longer apply.
  function changeDecisionType(decisionType) {
    const { decisionType: previousType, decisionStage } = form.getValues();
    const stages = listDecisionStages(decisionType);
    if (!decisionStage || stages.join() !== listDecisionStages(previousType).join()) {
      form.setValue('decisionStage', stages[0]);
      form.setValue('customDeadlineDate', null);
    }
    form.clearErrors('decisionType');
    form.setValue('decisionType', decisionType, { shouldDirty: true });
  }

  return (
    <FormField
      form={form}
      name="decisionType"
      component={ChipField}
      label="Kind of decision"
      hint="Arrears letters and deduction orders have their own, often shorter, time limits. Save those as Letter received and act on the date they give."
      options={createOptions(DECISION_TYPE_LABELS)}
      onChange={changeDecisionType}
    />
  );
}

export function DocumentFields({ form }) {
  const today = useToday();
  const [kind, decisionType] = useWatch({ control: form.control, name: ['kind', 'decisionType'] });
  const isDecision = kind === 'decision';
  return (
    <>
      <FormField
        form={form}
        name="kind"
        component={ChipField}
        label="What is it?"
        hint={
          isDecision
            ? null
            : 'If it sets or changes the amount, choose Decision to see your deadline.'
        }
        options={createOptions(DOCUMENT_KIND_LABELS)}
      />
      <FormField
        form={form}
        name="documentDate"
        component={DateField}
        label="Date on the document"
        hint={isDecision ? 'The date printed on it, not the day it arrived.' : null}
        maximumDay={getLatestRecordDay(today)}
      />
      {isDecision && <DecisionTypeField form={form} />}
      {isDecision && <DeadlineFields form={form} />}
      <FormField
        form={form}
        name="title"
        component={TextField}
        label="Title"
        isOptional={isDecision}
        placeholder={isDecision && decisionType ? getDefaultDecisionTitle(decisionType) : ''}
      />
      <FormField
        form={form}
        name="note"
        component={TextField}
        label="Note"
        isOptional
        lineCount={3}
      />
    </>
  );
}
