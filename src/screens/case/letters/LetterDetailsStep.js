import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { AppText } from '../../../components/common/AppText.js';
import { MessageBox } from '../../../components/common/MessageBox.js';
import { SectionHeading } from '../../../components/common/SectionHeading.js';
import { StepHeader } from '../../../components/common/StepHeader.js';
import { ContactFields } from '../../../components/forms/ContactFields.js';
import { FormField } from '../../../components/forms/FormField.js';
import { FormScreen } from '../../../components/forms/FormScreen.js';
import { TextField } from '../../../components/forms/TextField.js';
import { LETTER_TEMPLATES } from '../../../content/letters/index.js';
import { useServiceContext, useToday } from '../../../context/ServiceContext.js';
import { listAskedQuestions } from '../../../domain/letters/letters.js';
import { useAction } from '../../../hooks/useAction.js';
import { useAutosave } from '../../../hooks/useAutosave.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { useRecordForm } from '../../../hooks/useRecordForm.js';
import { getLetter, saveLetterDetails } from '../../../services/letterDraftService.js';
import { checkLetterDetails } from '../../../services/letterService.js';
import { DeleteLetterButton } from './DeleteLetterButton.js';
import { LetterDeadlineNotice } from './LetterDeadlineNotice.js';
import { MarkSentSheet } from './MarkSentSheet.js';
import { QuestionField } from './QuestionField.js';

function Questions({ form, letter, lateActions }) {
  const today = useToday();
  const decisionDate = useWatch({ control: form.control, name: 'answers.decisionDate' });
  const fields = { ...letter.fields, answers: { decisionDate } };
  return (
    <>
      <LetterDeadlineNotice fields={fields} lateActions={lateActions} />
      {listAskedQuestions({ ...letter, fields, letterDate: today }).map((question) => (
        <QuestionField key={question.name} form={form} question={question} />
      ))}
    </>
  );
}

export function LetterDetailsStep({ letter, openStep }) {
  const context = useServiceContext();
  const { canEdit } = usePlanAccess();
  const { caseId, id: letterId, templateKey } = letter;
  const { title, notice } = LETTER_TEMPLATES[templateKey];
  const autosave = useAutosave((values) => saveLetterDetails(context, caseId, letterId, values));
  const form = useRecordForm({
    defaultValues: letter.fields,
    confirmsDiscard: false,
    async onSave() {
      await autosave.flushSave();
      await checkLetterDetails(context, caseId, letterId);
      await openStep('text');
    },
    onSaved: () => {},
  });

  // A request that went in time needs no reason for lateness, however late it is marked as sent.
  const [letterToMark, setLetterToMark] = useState(null);
  const startMarkingSent = useAction(async () => {
    await autosave.flushSave();
    setLetterToMark(await getLetter(context, caseId, letterId));
  });
  const lateActions = canEdit
    ? [{ label: "I've already sent it", onPress: startMarkingSent.run }]
    : [];

  const { subscribe } = form;
  const handleChange = useEffectEvent(({ values }) => autosave.scheduleSave(values));
  useEffect(
    () => subscribe({ formState: { values: true }, callback: (state) => handleChange(state) }),
    [subscribe],
  );

  return (
    <FormScreen
      title="Draft letter"
      form={{ ...form, saveError: form.saveError ?? autosave.error }}
      saveLabel="Read the letter"
      isReadOnly={!canEdit}
    >
      <StepHeader stepNumber={1} stepCount={2} title={title} />
      {notice && <MessageBox message={notice} />}
      <Questions form={form} letter={letter} lateActions={lateActions} />
      <SectionHeading>From</SectionHeading>
      <AppText variant="secondary">
        If you go on to appeal, the other parent may be sent a copy of this letter. You can leave
        out your address, phone and email.
      </AppText>
      <FormField
        form={form}
        name="reference"
        component={TextField}
        label="Case reference"
        autoCapitalize="characters"
      />
      <ContactFields form={form} prefix="sender." />
      <SectionHeading>To</SectionHeading>
      <FormField
        form={form}
        name="recipient"
        component={TextField}
        label="Recipient"
        lineCount={4}
        hint="If your latest letter gives a different address, use that one. Northern Ireland has its own service and address."
      />
      <DeleteLetterButton letter={letter} />
      {letterToMark && (
        <MarkSentSheet
          letter={letterToMark}
          onSent={() => openStep('reader')}
          onClose={() => setLetterToMark(null)}
        />
      )}
    </FormScreen>
  );
}
