import { useNavigation } from '@react-navigation/native';
import { RowGroup } from '../../../components/cards/Card.js';
import { ListRow } from '../../../components/cards/ListRow.js';
import { SummaryCard } from '../../../components/cards/SummaryCard.js';
import { AppText } from '../../../components/common/AppText.js';
import { Button } from '../../../components/common/Button.js';
import { MessageBox } from '../../../components/common/MessageBox.js';
import { DEADLINE_GUIDANCE, LETTER_DATE_NOTICE } from '../../../content/decisionGuidance.js';
import { useToday } from '../../../context/ServiceContext.js';
import { countDaysBetween, formatDay, formatTimestamp } from '../../../domain/dates.js';
import { DEADLINE_ACTION_LABELS } from '../../../domain/documentLabels.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { useServiceQuery } from '../../../hooks/useServiceQuery.js';
import { getNextReminder } from '../../../services/decisionService.js';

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
      {dayCount >= 0 && (
        <RowGroup>
          <ListRow
            icon="alarm"
            title={reminder ? 'Next reminder' : 'Add a reminder'}
            subtitle={reminder && formatTimestamp(reminder.at)}
            hasChevron
            onPress={() => navigation.navigate('ReminderEditor', { reminderId: reminder?.id })}
          />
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
