import { useState } from 'react';
import { RowGroup } from '../../../components/cards/Card.js';
import { AppText } from '../../../components/common/AppText.js';
import { Button } from '../../../components/common/Button.js';
import { DateField } from '../../../components/forms/DateField.js';
import { SwitchRow } from '../../../components/forms/SwitchRow.js';
import { Sheet } from '../../../components/overlays/Sheet.js';
import { useServiceContext, useToday } from '../../../context/ServiceContext.js';
import { addDaysToDay } from '../../../domain/dates.js';
import { getChallengedDecision } from '../../../domain/letters/letterDecision.js';
import { getDefaultChaseDate, getEarliestSentDate } from '../../../domain/letters/letters.js';
import { useAction } from '../../../hooks/useAction.js';
import { useToast } from '../../../hooks/useToast.js';
import { markLetterSent } from '../../../services/sentLetterService.js';

export function MarkSentSheet({ letter, onSent, onClose }) {
  const context = useServiceContext();
  const today = useToday();
  const toast = useToast();
  const [sentDate, setSentDate] = useState(today);
  const [hasReminder, setHasReminder] = useState(true);
  const [chosenChaseDate, setChosenChaseDate] = useState(null);
  const chaseDate = chosenChaseDate ?? getDefaultChaseDate(letter.templateKey, sentDate, today);
  const saving = useAction(async () => {
    await markLetterSent(context, letter.caseId, letter.id, {
      sentDate,
      chaseDate: hasReminder ? chaseDate : null,
    });
    toast.showSuccess('Marked as sent');
    await onSent();
  });
  return (
    <Sheet
      title="Mark as sent"
      onClose={onClose}
      footer={<Button label="Save" isBusy={saving.isRunning} onPress={saving.run} />}
    >
      <AppText color="textSecondary">
        {getChallengedDecision(letter.fields)
          ? "Do this once it has gone. It ends the decision's countdown and reminders, and keeps the letter as you sent it."
          : 'Do this once it has gone. The letter is then kept as you sent it.'}
      </AppText>
      <DateField
        label="Date sent"
        value={sentDate}
        onChange={setSentDate}
        minimumDay={getEarliestSentDate(letter)}
        maximumDay={today}
      />
      <RowGroup>
        <SwitchRow
          icon="alarm"
          label="Remind me to chase it"
          value={hasReminder}
          onChange={setHasReminder}
        />
      </RowGroup>
      {hasReminder && (
        <DateField
          label="Chase on"
          value={chaseDate}
          onChange={setChosenChaseDate}
          minimumDay={addDaysToDay(today, 1)}
        />
      )}
    </Sheet>
  );
}
