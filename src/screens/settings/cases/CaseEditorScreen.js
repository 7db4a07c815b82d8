import { CaseFields, EMPTY_CASE } from '../../../components/cases/CaseFields.js';
import { FormScreen } from '../../../components/forms/FormScreen.js';
import { QueryScreen } from '../../../components/layout/QueryScreen.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import {
  DEFAULT_OTHER_PARENT_LABEL,
  FIXED_ROLE_MESSAGE,
} from '../../../domain/cases/caseSchema.js';
import { formatCount, formatList } from '../../../domain/text.js';
import { useConfirm } from '../../../hooks/useConfirm.js';
import { useRecordForm } from '../../../hooks/useRecordForm.js';
import { useServiceQuery } from '../../../hooks/useServiceQuery.js';
import {
  createCase,
  getCaseOverview,
  listNightDeletions,
  updateCase,
} from '../../../services/caseService.js';

const EDITOR_TITLE = 'Edit case';

function getFormValues({ nickname, role, serviceRef, otherParentLabel, children }) {
  return {
    nickname,
    role,
    serviceRef: serviceRef ?? '',
    otherParentLabel: otherParentLabel === DEFAULT_OTHER_PARENT_LABEL ? '' : otherParentLabel,
    children: children.map(({ id, name, dateOfBirth }) => ({ id, name, dateOfBirth })),
  };
}

function getRoleHint({ payments, nights }) {
  if (payments > 0) {
    return FIXED_ROLE_MESSAGE;
  }
  return nights > 0
    ? "Changing this won't change who each night was with. The band counts nights with the paying parent, so it may change."
    : undefined;
}

function createRemovalQuestion(nightDeletions) {
  const losses = nightDeletions.map(
    ({ name, nightCount }) => `${formatCount(nightCount, 'night')} logged for ${name}`,
  );
  return {
    title: `Remove ${formatList(nightDeletions.map(({ name }) => name))}?`,
    message: `This also deletes ${formatList(losses)}. It can't be undone, and you may still need them as evidence.`,
    confirmLabel: 'Remove and delete nights',
    isDestructive: true,
  };
}

function NewCaseForm() {
  const context = useServiceContext();
  const form = useRecordForm({
    defaultValues: EMPTY_CASE,
    onSave: (values) => createCase(context, values),
    successMessage: 'Case added, and now in use',
  });
  return (
    <FormScreen title="Add a case" form={form} saveLabel="Create case">
      <CaseFields form={form} hasBirthDates />
    </FormScreen>
  );
}

function ExistingCaseForm({ caseRecord }) {
  const context = useServiceContext();
  const confirm = useConfirm();

  async function saveCase(values) {
    const nightDeletions = await listNightDeletions(context, caseRecord.id, values);
    if (nightDeletions.length > 0 && !(await confirm(createRemovalQuestion(nightDeletions)))) {
      return false;
    }
    const confirmedChildIds = nightDeletions.map(({ id }) => id);
    return updateCase(context, caseRecord.id, values, { confirmedChildIds });
  }

  const defaultValues = getFormValues(caseRecord);
  const form = useRecordForm({ defaultValues, onSave: saveCase, successMessage: 'Case saved' });
  return (
    <FormScreen title={EDITOR_TITLE} form={form}>
      <CaseFields
        form={form}
        savedChildren={defaultValues.children}
        hasBirthDates
        isRoleFixed={caseRecord.recordCounts.payments > 0}
        roleHint={getRoleHint(caseRecord.recordCounts)}
      />
    </FormScreen>
  );
}

function ExistingCaseEditor({ caseId }) {
  const query = useServiceQuery(getCaseOverview, [caseId], { reloadOnChange: false });
  return (
    <QueryScreen title={EDITOR_TITLE} query={query}>
      {(caseRecord) => <ExistingCaseForm caseRecord={caseRecord} />}
    </QueryScreen>
  );
}

export function CaseEditorScreen({ route }) {
  const caseId = route.params?.caseId;
  return caseId ? <ExistingCaseEditor caseId={caseId} /> : <NewCaseForm />;
}
