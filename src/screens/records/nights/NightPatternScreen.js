import { useWatch } from 'react-hook-form';
import { MessageBox } from '../../../components/common/MessageBox.js';
import { ChipField } from '../../../components/forms/ChipField.js';
import { DateField } from '../../../components/forms/DateField.js';
import { FormField } from '../../../components/forms/FormField.js';
import { FormScreen } from '../../../components/forms/FormScreen.js';
import { useCase } from '../../../context/CaseContext.js';
import { useServiceContext, useToday } from '../../../context/ServiceContext.js';
import { getLatestRecordDay } from '../../../domain/fieldSchemas.js';
import { getPayerName } from '../../../domain/nights/nightLabels.js';
import { createDefaultPattern, listSampleCycleDays } from '../../../domain/nights/nightPattern.js';
import { formatCount } from '../../../domain/text.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { useRecordForm } from '../../../hooks/useRecordForm.js';
import { useServiceQuery } from '../../../hooks/useServiceQuery.js';
import { useUndoToast } from '../../../hooks/useUndoToast.js';
import { undoNightChange } from '../../../services/nightChanges.js';
import { applyPattern, previewPattern } from '../../../services/nightPatternService.js';
import { PatternNightsField } from './PatternNightsField.js';

function PatternPreview({ preview: { addedCount, stayedCount, plannedCount, keptCount } }) {
  const sentences = [
    stayedCount > 0 &&
      `${formatCount(stayedCount, 'past night')} will be logged as having happened. Correct any that didn't on the calendar.`,
    plannedCount > 0 &&
      `${formatCount(plannedCount, 'night')} will be planned, and not counted until you confirm.`,
    keptCount > 0 && `${formatCount(keptCount, 'night')} already logged won't change.`,
  ];
  return (
    <MessageBox
      icon="moon"
      title={addedCount > 0 ? `${formatCount(addedCount, 'night')} to add` : 'No new nights to add'}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}

export function NightPatternScreen() {
  const context = useServiceContext();
  const caseRecord = useCase();
  const today = useToday();
  const showUndoToast = useUndoToast(undoNightChange);
  const { canEdit } = usePlanAccess();
  const form = useRecordForm({
    defaultValues: createDefaultPattern(caseRecord.children, today),
    async onSave(values) {
      const change = await applyPattern(context, caseRecord.id, values);
      showUndoToast(`${formatCount(change.dateCount, 'night')} added`, change);
    },
  });
  const pattern = useWatch({ control: form.control });
  const { data: preview } = useServiceQuery(previewPattern, [caseRecord.id, pattern], {
    keepPreviousData: true,
    reloadOnChange: false,
  });
  const dateProps = { form, component: DateField, maximumDay: getLatestRecordDay(today) };
  const saveLabel = preview?.addedCount
    ? `Add ${formatCount(preview.addedCount, 'night')}`
    : 'Add nights';
  return (
    <FormScreen title="Usual pattern" form={form} saveLabel={saveLabel} isReadOnly={!canEdit}>
      {caseRecord.children.length > 1 && (
        <FormField
          form={form}
          name="childIds"
          component={ChipField}
          label="Children"
          isMultiple
          options={caseRecord.children.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <FormField
        form={form}
        name="nightIndexes"
        component={PatternNightsField}
        label={`Nights with ${getPayerName(caseRecord)}`}
        cycleDays={listSampleCycleDays(pattern, today)}
      />
      <FormField {...dateProps} name="fromDay" label="From" />
      <FormField {...dateProps} name="toDay" label="To" hint="Choose a later date to plan ahead." />
      {preview && <PatternPreview preview={preview} />}
    </FormScreen>
  );
}
