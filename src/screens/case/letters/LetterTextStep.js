import { useState } from 'react';
import { Button } from '../../../components/common/Button.js';
import { ButtonRow } from '../../../components/common/ButtonRow.js';
import { MessageBox } from '../../../components/common/MessageBox.js';
import { StepHeader } from '../../../components/common/StepHeader.js';
import { TextField } from '../../../components/forms/TextField.js';
import { Screen } from '../../../components/layout/Screen.js';
import { ReadOnlyBanner } from '../../../components/plan/ReadOnlyBanner.js';
import { getErrorMessage } from '../../../content/errorMessages/index.js';
import { getLetterTitle } from '../../../content/letters/index.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { isBodyEdited } from '../../../domain/letters/letters.js';
import { useAction } from '../../../hooks/useAction.js';
import { useAutosave } from '../../../hooks/useAutosave.js';
import { useConfirm } from '../../../hooks/useConfirm.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { resolveOutdatedBody, saveLetterBody } from '../../../services/letterDraftService.js';
import { exportLetter } from '../../../services/letterService.js';
import { DeleteLetterButton } from './DeleteLetterButton.js';
import { LetterDeadlineNotice } from './LetterDeadlineNotice.js';
import { MarkSentSheet } from './MarkSentSheet.js';

const REWRITE_QUESTION = {
  title: 'Rewrite the letter?',
  message: 'The wording you changed will be replaced, using your latest details and records.',
  confirmLabel: 'Rewrite',
  isDestructive: true,
};

export function LetterTextStep({ letter, isOutdated, openStep }) {
  const context = useServiceContext();
  const confirm = useConfirm();
  const { canEdit } = usePlanAccess();
  const { caseId, id: letterId } = letter;
  const [body, setBody] = useState(letter.body);
  const [isMarkingSent, setIsMarkingSent] = useState(false);
  const autosave = useAutosave((text) => saveLetterBody(context, caseId, letterId, text));

  function changeBody(text) {
    setBody(text);
    autosave.scheduleSave(text);
  }

  const afterSave = useAction(async (action) => {
    await autosave.flushSave();
    await action();
  });

  const sharing = useAction(async () => {
    await autosave.flushSave();
    try {
      await exportLetter(context, caseId, letterId);
    } catch (error) {
      // The time limit may have passed since the questions were answered, which adds a question.
      if (error.details?.fieldErrors?.['answers.lateReason']) {
        await openStep('details');
      }
      throw error;
    }
  });

  async function refreshBody({ replacesBody }) {
    if (replacesBody && isBodyEdited({ ...letter, body }) && !(await confirm(REWRITE_QUESTION))) {
      return;
    }
    await resolveOutdatedBody(context, caseId, letterId, { replacesBody });
    await openStep('text');
  }

  const footer = (
    <ButtonRow>
      <Button
        label="Mark as sent"
        variant="secondary"
        onPress={() => afterSave.run(() => setIsMarkingSent(true))}
      />
      <Button label="Share PDF" isBusy={sharing.isRunning} onPress={sharing.run} />
    </ButtonRow>
  );

  return (
    <Screen title="Draft letter" footer={canEdit ? footer : <ReadOnlyBanner />}>
      <StepHeader stepNumber={2} stepCount={2} title={getLetterTitle(letter.templateKey)} />
      <LetterDeadlineNotice fields={letter.fields} />
      {isOutdated && (
        <MessageBox
          tone="warning"
          title="This text may be out of date"
          message="Your details or records have changed since it was written."
          actions={[
            {
              label: 'Update the text',
              onPress: () => afterSave.run(() => refreshBody({ replacesBody: true })),
            },
            {
              label: 'Keep my text',
              onPress: () => afterSave.run(() => refreshBody({ replacesBody: false })),
            },
          ]}
        />
      )}
      <Button
        label="Change your answers or address"
        icon="create-outline"
        variant="tinted"
        isCompact
        onPress={() => afterSave.run(() => openStep('details'))}
      />
      <TextField
        label="Letter text"
        value={body}
        onChange={changeBody}
        isDisabled={!canEdit}
        lineCount={16}
        error={autosave.error && getErrorMessage(autosave.error)}
        hint="Saved as you type. The PDF adds the addresses, date and reference. Keep proof of posting."
      />
      {canEdit && !isOutdated && isBodyEdited({ ...letter, body }) && (
        <Button
          label="Go back to the suggested wording"
          icon="arrow-undo"
          variant="plain"
          isCompact
          onPress={() => afterSave.run(() => refreshBody({ replacesBody: true }))}
        />
      )}
      <DeleteLetterButton letter={letter} />
      {isMarkingSent && (
        <MarkSentSheet
          letter={letter}
          onSent={() => openStep('reader')}
          onClose={() => setIsMarkingSent(false)}
        />
      )}
    </Screen>
  );
}
