import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { RowGroup } from '../../../components/cards/Card.js';
import { ListRow } from '../../../components/cards/ListRow.js';
import { Button } from '../../../components/common/Button.js';
import { MessageBox } from '../../../components/common/MessageBox.js';
import { TextField } from '../../../components/forms/TextField.js';
import { QueryScreen } from '../../../components/layout/QueryScreen.js';
import { Screen } from '../../../components/layout/Screen.js';
import { getErrorMessage } from '../../../content/errorMessages/index.js';
import { useAppStore, useServiceContext } from '../../../context/ServiceContext.js';
import { describeCase, describeDeletion } from '../../../domain/cases/caseLabels.js';
import { useAction } from '../../../hooks/useAction.js';
import { useServiceQuery } from '../../../hooks/useServiceQuery.js';
import { useToast } from '../../../hooks/useToast.js';
import { deleteCase, getCaseOverview } from '../../../services/caseService.js';

const TITLE = 'Delete case';

function DeleteCaseForm({ caseRecord }) {
  const context = useServiceContext();
  const navigation = useNavigation();
  const toast = useToast();
  const isOnlyCase = useAppStore(({ cases }) => cases.every(({ id }) => id === caseRecord.id));
  const [confirmation, setConfirmation] = useState('');
  const [confirmationError, setConfirmationError] = useState(null);
  const inputRef = useRef(null);

  // Without any case, the root navigator has already replaced this screen.
  function closeScreen() {
    if (!isOnlyCase) {
      navigation.goBack();
    }
  }

  function showError(error) {
    if (error.code === 'validationFailed') {
      setConfirmationError(getErrorMessage(error));
      // Focusing scrolls the field into view, which at large text sizes is below the fold.
      inputRef.current.focus();
      return;
    }
    toast.showError(error);
    if (error.code === 'caseFilesRemain') {
      closeScreen();
    }
  }

  const submit = useAction(
    async () => {
      await deleteCase(context, caseRecord.id, { confirmation });
      toast.showSuccess('Case deleted');
      closeScreen();
    },
    { onError: showError },
  );

  function handleConfirmationChange(text) {
    setConfirmation(text);
    setConfirmationError(null);
  }

  const footer = (
    <Button
      label="Delete this case"
      icon="trash"
      variant="destructive"
      isBusy={submit.isRunning}
      onPress={submit.run}
    />
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <RowGroup>
        <ListRow icon="folder" title={caseRecord.nickname} subtitle={describeCase(caseRecord)} />
      </RowGroup>
      <MessageBox
        tone="error"
        title="This can't be undone"
        message={`${describeDeletion(caseRecord.recordCounts)} Backups and PDFs that you've saved elsewhere aren't affected.`}
        actions={[{ label: 'Back up first', onPress: () => navigation.navigate('Backup') }]}
      />
      <TextField
        ref={inputRef}
        label="Type the case name to confirm"
        hint={`Type “${caseRecord.nickname}”.`}
        error={confirmationError}
        value={confirmation}
        onChange={handleConfirmationChange}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {isOnlyCase && (
        <MessageBox message="This is your only case, so you'll be asked to create a new one. Your details are kept, and deleting a case doesn't cancel a plan." />
      )}
    </Screen>
  );
}

export function DeleteCaseScreen({ route }) {
  const query = useServiceQuery(getCaseOverview, [route.params.caseId], { reloadOnChange: false });
  return (
    <QueryScreen title={TITLE} query={query}>
      {(caseRecord) => <DeleteCaseForm caseRecord={caseRecord} />}
    </QueryScreen>
  );
}
