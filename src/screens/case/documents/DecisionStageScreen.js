import { FormField } from '../../../components/forms/FormField.js';
import { FormScreen } from '../../../components/forms/FormScreen.js';
import { RadioField } from '../../../components/forms/RadioField.js';
import { QueryScreen } from '../../../components/layout/QueryScreen.js';
import { useCase } from '../../../context/CaseContext.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { listDecisionStages } from '../../../domain/documents/decisionStages.js';
import { getStageLabel } from '../../../domain/documents/documentLabels.js';
import { getDocumentInput } from '../../../domain/documents/documentSchema.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { useRecordForm } from '../../../hooks/useRecordForm.js';
import { useServiceQuery } from '../../../hooks/useServiceQuery.js';
import { updateDecisionStage } from '../../../services/decisionService.js';
import { getDocument } from '../../../services/documentService.js';
import { DeadlineFields } from './DeadlineFields.js';

const TITLE = 'Update stage';

function StageForm({ decision }) {
  const context = useServiceContext();
  const { canEdit } = usePlanAccess();
  const savedInput = getDocumentInput(decision);
  const form = useRecordForm({
    defaultValues: savedInput,
    onSave: (values) => updateDecisionStage(context, decision.caseId, decision.id, values),
    successMessage: 'Stage updated',
  });
  const options = listDecisionStages(decision.decisionType).map((decisionStage) => ({
    value: decisionStage,
    label: getStageLabel({ ...decision, decisionStage }),
  }));

  // A date that the user set belongs to the stage that it was set in.
  function changeStage(decisionStage) {
    const isSavedStage = decisionStage === decision.decisionStage;
    form.clearErrors();
    form.setValue('customDeadlineDate', isSavedStage ? savedInput.customDeadlineDate : null);
    form.setValue('decisionStage', decisionStage, { shouldDirty: true });
  }

  return (
    <FormScreen title={TITLE} form={form} isReadOnly={!canEdit}>
      <FormField
        form={form}
        name="decisionStage"
        component={RadioField}
        label="Where has it got to?"
        options={options}
        onChange={changeStage}
      />
      <DeadlineFields form={form} />
    </FormScreen>
  );
}

export function DecisionStageScreen({ route }) {
  const { id: caseId } = useCase();
  const query = useServiceQuery(getDocument, [caseId, route.params.documentId], {
    reloadOnChange: false,
  });
  return (
    <QueryScreen title={TITLE} query={query}>
      {(decision) => <StageForm decision={decision} />}
    </QueryScreen>
  );
}
