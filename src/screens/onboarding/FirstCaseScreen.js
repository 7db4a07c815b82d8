import { CaseFields, EMPTY_CASE } from '../../components/cases/CaseFields.js';
import { Button } from '../../components/common/Button.js';
import { FormScreen } from '../../components/forms/FormScreen.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { createCase } from '../../services/caseService.js';

export function FirstCaseScreen({ navigation }) {
  const context = useServiceContext();
  const form = useRecordForm({
    defaultValues: { ...EMPTY_CASE, nickname: 'Main case' },
    onSave: (values) => createCase(context, values),
    // The root navigator replaces the first-run screens as soon as a case exists.
    onSaved: () => {},
  });
  return (
    <FormScreen title="Create your first case" form={form} saveLabel="Create case">
      <CaseFields form={form} />
      <Button
        label="Restore from a backup instead"
        variant="plain"
        isCompact
        onPress={() => navigation.navigate('FirstRunRestore')}
      />
    </FormScreen>
  );
}
