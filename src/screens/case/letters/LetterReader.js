import { Card } from '../../../components/cards/Card.js';
import { AppText } from '../../../components/common/AppText.js';
import { Button } from '../../../components/common/Button.js';
import { Screen } from '../../../components/layout/Screen.js';
import { ReadOnlyBanner } from '../../../components/plan/ReadOnlyBanner.js';
import { LETTER_TEMPLATES } from '../../../content/letters/index.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { formatLongDay } from '../../../domain/dates.js';
import { listContactLines } from '../../../domain/letters/profileSchema.js';
import { useAction } from '../../../hooks/useAction.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { exportLetter } from '../../../services/letterService.js';
import { DeleteLetterButton } from './DeleteLetterButton.js';
import { SentNotice } from './SentNotice.js';

/** A sent letter, or a draft that was opened without a current plan. */
export function LetterReader({ letter, openStep }) {
  const context = useServiceContext();
  const { canEdit } = usePlanAccess();
  const { subject } = LETTER_TEMPLATES[letter.templateKey];
  const { sender, recipient, reference } = letter.fields;
  const isSent = letter.status === 'final';
  const mainAction = useAction(() =>
    isSent ? exportLetter(context, letter.caseId, letter.id) : openStep('details'),
  );
  const footer = (
    <Button
      label={isSent ? 'Share PDF' : 'Edit draft'}
      icon={isSent ? 'share-outline' : 'create-outline'}
      isBusy={mainAction.isRunning}
      onPress={mainAction.run}
    />
  );
  return (
    <Screen
      title={isSent ? 'Sent letter' : 'Draft letter'}
      footer={canEdit ? footer : <ReadOnlyBanner />}
    >
      {isSent && <SentNotice letter={letter} onUnsent={() => openStep('text')} />}
      <Card>
        <AppText variant="secondary" align="right">
          {[sender.fullName, ...listContactLines(sender)].join('\n')}
        </AppText>
        <AppText variant="secondary">{`${recipient}\n\n${formatLongDay(letter.letterDate)}`}</AppText>
        <AppText variant="strong">{subject}</AppText>
        {reference ? <AppText variant="caption">{`Reference: ${reference}`}</AppText> : null}
        <AppText selectable>{letter.body}</AppText>
      </Card>
      <DeleteLetterButton letter={letter} />
    </Screen>
  );
}
