import { useNavigation } from '@react-navigation/native';
import { RowGroup } from '../../../components/cards/Card.js';
import { ListRow } from '../../../components/cards/ListRow.js';
import { SummaryCard } from '../../../components/cards/SummaryCard.js';
import { AppText } from '../../../components/common/AppText.js';
import { Button } from '../../../components/common/Button.js';
import { MessageBox } from '../../../components/common/MessageBox.js';
import { DEADLINE_GUIDANCE, LETTER_DATE_NOTICE } from '../../../content/decisionGuidance.js';
import { useServiceContext, useToday } from '../../../context/ServiceContext.js';
import { countDaysBetween, formatDay, formatTimestamp } from '../../../domain/dates.js';
import { DEADLINE_ACTION_LABELS } from '../../../domain/documents/documentLabels.js';
import { getDocumentInput } from '../../../domain/documents/documentSchema.js';
import { useAction } from '../../../hooks/useAction.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { useServiceQuery } from '../../../hooks/useServiceQuery.js';
import { useToast } from '../../../hooks/useToast.js';
import { getNextReminder, updateDecisionStage } from '../../../services/decisionService.js';
import { AlertNotice } from '../../records/reminders/AlertNotice.js';

function Countdown({ deadlineType, deadlineDate, dayCount }) {
  const unit = dayCount === 1 ? 'day left' : 'days left';
  return (
    <SummaryCard
      caption={DEADLINE_ACTION_LABELS[deadlineType]}
      figure={dayCount === 0 ? 'Last day' : String(dayCount)}
      unit={dayCount === 0 ? null : unit}
    >
      <AppText variant="strong" color="onBrand">{`By ${formatDay(deadlineDate)}`}</AppText>
      <AppText variant="secondary" color="onBrand">
        {`${DEADLINE_GUIDANCE[deadlineType].arrival} ${LETTER_DATE_NOTICE}`}
      </AppText>
    </SummaryCard>
  );
}

function EnableRemindersRow({ decision }) {
  const context = useServiceContext();
  const toast = useToast();
  const { requireEditAccess } = usePlanAccess();
  const enableReminders = useAction(async () => {
    const input = { ...getDocumentInput(decision), hasDeadlineReminders: true };
    await updateDecisionStage(context, decision.caseId, decision.id, input);
    toast.showSuccess('Reminders set');
  });
  return (
    <ListRow
      icon="alarm-outline"
      title="Turn on reminders"
      onPress={requireEditAccess('documents', enableReminders.run)}
    />
  );
}

/** The countdown of a decision that has a deadline, and what to do about it. */
export function DeadlineSummary({ decision }) {
  const { id: documentId, caseId, deadlineType, deadlineDate } = decision;
  const navigation = useNavigation();
  const { requireEditAccess } = usePlanAccess();
  const dayCount = countDaysBetween(useToday(), deadlineDate);
  const { data: reminder } = useServiceQuery(getNextReminder, [caseId, documentId]);
  const guidance = DEADLINE_GUIDANCE[deadlineType];
  const openArticle = (articleId) => navigation.navigate('Article', { articleId });
  const draftChallenge = requireEditAccess('letters', () =>
    navigation.navigate('NewLetter', { templateKey: 'reconsideration', documentId }),
  );

  return (
    <>
      {dayCount >= 0 ? (
        <Countdown deadlineType={deadlineType} deadlineDate={deadlineDate} dayCount={dayCount} />
      ) : (
        <MessageBox
          tone="warning"
          icon="hourglass"
          title={`The deadline was ${formatDay(deadlineDate)}`}
          message={guidance.lateMessage}
          actions={[
            {
              label: "What to do if you're late",
              onPress: () => openArticle(guidance.lateArticleId),
            },
          ]}
        />
      )}
      {deadlineType === 'reconsideration' && (
        <Button label="Draft a challenge" icon="create" onPress={draftChallenge} />
      )}
      {reminder && <AlertNotice />}
      {dayCount >= 0 && (
        <RowGroup>
          {reminder && (
            <ListRow
              icon="alarm"
              title="Next reminder"
              subtitle={formatTimestamp(reminder.at)}
              hasChevron
              onPress={() => navigation.navigate('ReminderEditor', { reminderId: reminder.id })}
            />
          )}
          {!decision.hasDeadlineReminders && dayCount > 0 && (
            <EnableRemindersRow decision={decision} />
          )}
          <ListRow
            icon="book"
            title={guidance.articleLabel}
            hasChevron
            onPress={() => openArticle(guidance.articleId)}
          />
        </RowGroup>
      )}
    </>
  );
}
