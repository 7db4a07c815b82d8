import { formatLongDay } from '../../domain/dates.js';
import { getReconsiderationDeadline } from '../../domain/letters/letterDecision.js';
import {
  describeEnclosures,
  EVIDENCE_QUESTION,
  formatSteps,
  introduceText,
} from './sharedWording.js';

function isLate({ fields, letterDate }) {
  const deadlineDate = getReconsiderationDeadline(fields);
  return deadlineDate !== null && letterDate > deadlineDate;
}

export const RECONSIDERATION = {
  title: 'Mandatory reconsideration request',
  subject: 'Request for mandatory reconsideration',
  description: 'Ask for a decision to be looked at again.',
  icon: 'refresh-circle',
  chaseDayCount: 28,
  questions: [
    {
      name: 'decisionDate',
      type: 'pastDate',
      label: 'Date on the decision letter',
      requiredMessage: 'Choose the date printed on the decision letter.',
    },
    {
      name: 'reasons',
      type: 'longText',
      label: 'What is wrong with the decision?',
      hint: 'Say what was used and what is right, such as the income or the number of nights.',
      requiredMessage: 'Say what is wrong with the decision.',
    },
    {
      name: 'lateReason',
      type: 'longText',
      label: 'Why could you not ask in time?',
      hint: 'The longer the delay, the stronger the reason needs to be. You can only ask for more time once.',
      requiredMessage: 'The time limit has passed, so say why you could not ask sooner.',
      isAsked: isLate,
    },
    EVIDENCE_QUESTION,
  ],
  composeParagraphs: ({ answers, facts }) => [
    answers.decisionDate &&
      `I am asking for a mandatory reconsideration of your decision dated ${formatLongDay(answers.decisionDate)}${facts.decisionLabel ? ` (${facts.decisionLabel.toLowerCase()})` : ''}.`,
    introduceText('I believe the decision is wrong for these reasons:', answers.reasons),
    introduceText(
      'This request is outside the usual time limit, and I ask you to extend that limit. These special circumstances meant that it was not practicable for me to apply in time:',
      answers.lateReason,
    ),
    describeEnclosures(answers.evidence),
    introduceText(
      'Please:',
      formatSteps([
        'Confirm in writing the date on which you received this request.',
        'Look at the decision again and revise it from the date it took effect.',
        'Send me a written mandatory reconsideration notice that gives your reasons and the figures you used.',
      ]),
    ),
    'If you need more evidence, please tell me before you decide.',
  ],
};
