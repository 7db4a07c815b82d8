import { formatLongDay } from '../../domain/dates.js';
import {
  describeEnclosures,
  EVIDENCE_QUESTION,
  formatSteps,
  introduceText,
} from './sharedWording.js';

const VARIATION_REQUEST =
  'Treat this letter as an application for a variation on that ground, and tell me what else you need.';

const CHANGE_TYPES = [
  {
    value: 'income',
    label: 'Income or benefits',
    subject: "a change in the paying parent's income or benefits",
  },
  { value: 'care', label: 'Nights or care', subject: 'a change in the arrangements for care' },
  {
    value: 'children',
    label: 'Children',
    subject: 'a change in the children who count in the calculation',
  },
  {
    value: 'expenses',
    label: 'Special expenses',
    subject: "the paying parent's special expenses",
    request: VARIATION_REQUEST,
  },
  {
    value: 'additionalIncome',
    label: 'Income left out',
    subject: 'income or assets of the paying parent that the calculation leaves out',
    request: VARIATION_REQUEST,
  },
  {
    value: 'other',
    label: 'Something else',
    subject: 'a change of circumstances',
    request: 'Update the case, and make a new calculation if this affects the amount.',
  },
];

export const CHANGE_OF_CIRCUMSTANCES = {
  title: 'Change of circumstances',
  subject: 'Report of a change of circumstances',
  description: 'Report a change of income, nights or children.',
  icon: 'swap-horizontal',
  chaseDayCount: 28,
  questions: [
    {
      name: 'changeType',
      type: 'choice',
      label: 'What is it about?',
      options: CHANGE_TYPES,
      requiredMessage: 'Choose what the change is about.',
    },
    {
      name: 'changeDate',
      type: 'date',
      label: 'Date of the change',
      requiredMessage: 'Choose the date of the change.',
    },
    {
      name: 'change',
      type: 'longText',
      label: 'What has changed?',
      hint: 'Give the position before and after. Most changes count from the day you report them, so send this soon.',
      requiredMessage: 'Say what has changed.',
    },
    EVIDENCE_QUESTION,
  ],
  composeParagraphs({ answers }) {
    const changeType = CHANGE_TYPES.find(({ value }) => value === answers.changeType);
    return [
      changeType &&
        answers.changeDate &&
        `I am writing to report ${changeType.subject}. This applies from ${formatLongDay(answers.changeDate)}.`,
      introduceText('The details are:', answers.change),
      describeEnclosures(answers.evidence),
      introduceText(
        'Please:',
        formatSteps([
          'Confirm in writing the date on which you received this report.',
          changeType?.request ?? 'Make a new calculation that takes this change into account.',
          'Send me your decision in writing, with the figures you used and the date from which it takes effect.',
        ]),
      ),
    ];
  },
};
