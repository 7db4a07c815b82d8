import { formatLongDay } from '../../domain/dates.js';
import { formatCount } from '../../domain/text.js';
import {
  describeEnclosures,
  EVIDENCE_QUESTION,
  formatBullets,
  formatSteps,
  introduceText,
} from './sharedWording.js';

function describeChild({ name, nightCount, band }) {
  const bandText =
    band.numerator === 0 ? 'below the first shared-care band' : `in the ${band.label} band`;
  return `${name}: ${formatCount(nightCount, 'night')}, which is ${bandText}`;
}

function describeNights({ role, sharedCare }) {
  if (!sharedCare) {
    return [];
  }
  const { startDate, endDate, children, coversFullYear, firstRecordedDate } = sharedCare;
  const parent = role === 'payer' ? 'me' : 'the paying parent';
  return [
    introduceText(
      `My records show these overnight stays with ${parent} in the 365 days from ${formatLongDay(startDate)} to ${formatLongDay(endDate)}:`,
      formatBullets(children.map(describeChild)),
    ),
    !coversFullYear &&
      `My records begin on ${formatLongDay(firstRecordedDate)}, so they do not cover the whole of that period.`,
  ];
}

export const SHARED_CARE_COVER = {
  title: 'Shared-care evidence cover',
  subject: 'Evidence of shared care',
  description: 'Send your record of nights, with a summary.',
  icon: 'moon',
  chaseDayCount: 28,
  getDefaultAnswers: ({ today }) => ({ periodTo: today, evidence: 'My record of overnight stays' }),
  questions: [
    {
      name: 'periodTo',
      type: 'pastDate',
      label: 'Count the 365 days up to',
      hint: "Each child's total comes from Nights. A planned night counts once you confirm it.",
      requiredMessage: 'Choose the last day to count.',
    },
    {
      name: 'expectedPattern',
      type: 'longText',
      label: 'What do you expect in the next 12 months?',
      hint: 'The service decides on the nights it expects. Describe the usual week and the holidays.',
      requiredMessage: 'Describe the pattern you expect.',
    },
    {
      name: 'agreement',
      type: 'longText',
      label: 'Is there a court order or agreement?',
      hint: 'Give its date and what it says about overnight stays.',
    },
    EVIDENCE_QUESTION,
  ],
  composeParagraphs: ({ answers, facts }) => [
    'I am sending evidence of the number of nights of shared care.',
    ...describeNights(facts),
    introduceText('The pattern I expect over the next 12 months is:', answers.expectedPattern),
    introduceText('The order or agreement about overnight stays is:', answers.agreement),
    describeEnclosures(answers.evidence),
    introduceText(
      'Please:',
      formatSteps([
        'Consider this evidence, and change the calculation if it uses a different number of nights.',
        'Tell me in writing how many nights you have used for each child, why, and from what date.',
      ]),
    ),
  ],
};
