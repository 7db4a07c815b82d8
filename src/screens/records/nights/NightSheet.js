import { useState } from 'react';
import { RowGroup } from '../../../components/cards/Card.js';
import { ListRow } from '../../../components/cards/ListRow.js';
import { AppText } from '../../../components/common/AppText.js';
import { Button } from '../../../components/common/Button.js';
import { MessageBox } from '../../../components/common/MessageBox.js';
import { ErrorState } from '../../../components/common/QueryBoundary.js';
import { TextField } from '../../../components/forms/TextField.js';
import { Sheet } from '../../../components/overlays/Sheet.js';
import { ReadOnlyBanner } from '../../../components/plan/ReadOnlyBanner.js';
import { getErrorMessage } from '../../../content/errorMessages/index.js';
import { useCase } from '../../../context/CaseContext.js';
import { useServiceContext, useToday } from '../../../context/ServiceContext.js';
import { getCurrentChoice, getPayerChoice } from '../../../domain/nights/nightEntries.js';
import {
  capitalizeText,
  describeNights,
  formatNightRange,
  getPayerName,
} from '../../../domain/nights/nightLabels.js';
import { useAction } from '../../../hooks/useAction.js';
import { useConfirm } from '../../../hooks/useConfirm.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { DISCARD_QUESTION } from '../../../hooks/useRecordForm.js';
import { useServiceQuery } from '../../../hooks/useServiceQuery.js';
import { useUndoToast } from '../../../hooks/useUndoToast.js';
import { undoNightChange } from '../../../services/nightChanges.js';
import { saveNightDetails } from '../../../services/nightLogService.js';
import { listNights } from '../../../services/nightService.js';
import { NightChoiceFields } from './NightChoiceFields.js';

function getInitialValues({ nights, notes }, { isSingleNight, caseRecord, today }) {
  const getChoice = (child) =>
    isSingleNight
      ? getCurrentChoice(
          nights.find((night) => night.childId === child.id),
          today,
        )
      : getPayerChoice(caseRecord.role);
  return {
    choicesByChildId: Object.fromEntries(
      caseRecord.children.map((child) => [child.id, getChoice(child)]),
    ),
    note: isSingleNight ? (notes[0]?.text ?? '') : undefined,
  };
}

function getUnchangedLabel(isSingleNight, { choicesByChildId }) {
  if (!isSingleNight) {
    return 'Leave as logged';
  }
  return Object.values(choicesByChildId).includes('unchanged') ? 'Not confirmed yet' : null;
}

function NightSummary({ nights, note }) {
  const description = capitalizeText(describeNights(nights, useCase()));
  return (
    <RowGroup>
      <ListRow icon="moon" title={description} />
      {note !== '' && <ListRow icon="create" title="Note" subtitle={note} />}
    </RowGroup>
  );
}

// The text is held inside the sheet: a portal updates one render late, which moves the cursor.
function NoteField({ initialNote, error, onChange }) {
  const [note, setNote] = useState(initialNote);

  function changeNote(text) {
    setNote(text);
    onChange(text);
  }

  return (
    <TextField
      label="Note"
      isOptional
      lineCount={3}
      hint="The note stays with this date, even if the night is removed."
      error={error}
      value={note}
      onChange={changeNote}
    />
  );
}

function NightForm({ title, range, records, onSaved, onClose }) {
  const context = useServiceContext();
  const caseRecord = useCase();
  const today = useToday();
  const confirm = useConfirm();
  const showUndoToast = useUndoToast(undoNightChange);
  const { canEdit } = usePlanAccess();
  const isSingleNight = range.fromDay === range.toDay;
  const [initialValues] = useState(() =>
    getInitialValues(records, { isSingleNight, caseRecord, today }),
  );
  const [values, setValues] = useState(initialValues);
  const [saveError, setSaveError] = useState(null);
  const noteError = saveError?.details?.fieldErrors?.note;

  const save = useAction(
    async () => {
      const change = await saveNightDetails(context, caseRecord.id, { ...range, ...values });
      onSaved();
      showUndoToast(`${title} saved`, change);
    },
    { onError: setSaveError },
  );

  function updateValues(changes) {
    setSaveError(null);
    setValues({ ...values, ...changes });
  }

  async function handleClose() {
    const isDirty = JSON.stringify(values) !== JSON.stringify(initialValues);
    if (!isDirty || (await confirm(DISCARD_QUESTION))) {
      onClose();
    }
  }

  const countingRule = (
    <AppText variant="secondary">
      {`Only nights spent with ${getPayerName(caseRecord)} count towards the band.`}
    </AppText>
  );
  if (!canEdit) {
    return (
      <Sheet title={title} onClose={handleClose} footer={<ReadOnlyBanner />}>
        {isSingleNight && <NightSummary nights={records.nights} note={values.note} />}
        {countingRule}
      </Sheet>
    );
  }

  const footer = (
    <>
      {saveError && !noteError && <MessageBox tone="error" message={getErrorMessage(saveError)} />}
      <Button label="Save" isBusy={save.isRunning} onPress={save.run} />
    </>
  );
  return (
    <Sheet title={title} onClose={handleClose} footer={footer}>
      <NightChoiceFields
        value={values.choicesByChildId}
        onChange={(choicesByChildId) => updateValues({ choicesByChildId })}
        isFuture={range.fromDay > today}
        unchangedLabel={getUnchangedLabel(isSingleNight, initialValues)}
      />
      {isSingleNight ? (
        <NoteField
          initialNote={values.note}
          error={noteError}
          onChange={(note) => updateValues({ note })}
        />
      ) : (
        <MessageBox message="This replaces what is logged on these dates. Your notes are kept." />
      )}
      {countingRule}
    </Sheet>
  );
}

/** Edits one night, or sets every night of a longer `range` alike. */
export function NightSheet({ range, onClose, onSaved = onClose }) {
  const { id: caseId } = useCase();
  const title = formatNightRange(range, useToday());
  const query = useServiceQuery(listNights, [caseId, range.fromDay, range.fromDay], {
    reloadOnChange: false,
  });
  if (query.isLoading) {
    return null;
  }
  if (query.error) {
    return (
      <Sheet title={title} onClose={onClose}>
        <ErrorState error={query.error} onRetry={query.retry} />
      </Sheet>
    );
  }
  return (
    <NightForm
      title={title}
      range={range}
      records={query.data}
      onSaved={onSaved}
      onClose={onClose}
    />
  );
}
