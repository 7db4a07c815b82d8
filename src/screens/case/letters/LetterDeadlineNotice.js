import { useNavigation } from '@react-navigation/native';
import { MessageBox } from '../../../components/common/MessageBox.js';
import { useToday } from '../../../context/ServiceContext.js';
import { formatDay } from '../../../domain/dates.js';
import { getReconsiderationDeadline } from '../../../domain/letters/letterDecision.js';

/** Renders nothing for a letter without a decision date. `lateActions` join a late notice. */
export function LetterDeadlineNotice({ fields, lateActions = [] }) {
  const navigation = useNavigation();
  const today = useToday();
  const deadlineDate = getReconsiderationDeadline(fields);
  if (deadlineDate === null) {
    return null;
  }
  if (today > deadlineDate) {
    return (
      <MessageBox
        tone="warning"
        icon="hourglass"
        title={`The time limit ended on ${formatDay(deadlineDate)}`}
        message="You can still ask. Do it now, and explain the delay."
        actions={[
          {
            label: 'Read about late requests',
            onPress: () => navigation.navigate('Article', { articleId: 'late-reconsideration' }),
          },
          ...lateActions,
        ]}
      />
    );
  }
  return (
    <MessageBox
      icon="hourglass"
      title={`It must arrive by ${formatDay(deadlineDate)}`}
      message="Allow time for the post. If your letter gives a different date, follow that one."
    />
  );
}
