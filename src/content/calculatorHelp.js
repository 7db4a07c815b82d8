// Each topic's `articleId` names the guide that says more.
import { RATES } from './rateText.js';

export const CALCULATOR_DISCLAIMER =
  "This is an estimate, not legal advice or a decision. The Child Maintenance Service's own figure may differ by a few pence, or by more if it holds different details.";

// SI 2012/2677, regulation 44.
export const BENEFITS_HELP = {
  icon: 'card',
  title: 'Which benefits count',
  articleId: 'benefits',
  sections: [
    {
      heading: 'Universal Credit',
      text: 'It counts only if the paying parent has no earnings. If they work, leave the switch off and enter their earnings.',
    },
    {
      heading: 'Paid to them or their partner',
      text: "Income Support, Pension Credit, income-based Jobseeker's Allowance and income-related Employment and Support Allowance.",
    },
    {
      heading: 'Paid to the paying parent',
      text: "State Pension, Carer's Allowance, Scottish Carer Support Payment, Maternity Allowance, and contribution-based Jobseeker's Allowance or Employment and Support Allowance.",
    },
    {
      heading: 'Less common ones that count',
      text: "Incapacity Benefit, Severe Disablement Allowance, industrial injuries benefit, widowed parent's or widow's benefits, training allowances, war and armed forces compensation payments, and social security from abroad.",
    },
    {
      heading: "These don't count",
      text: 'Personal Independence Payment, Disability Living Allowance, Child Benefit and Housing Benefit.',
    },
  ],
};

export const CALCULATOR_HELP = [
  {
    icon: 'cash',
    title: 'What gross income means',
    articleId: 'calculation',
    sections: [
      {
        heading: 'Include',
        text: "The paying parent's pay, pensions, self-employed profit and some taxable benefits. Use the amount before tax and National Insurance, but after pension contributions.",
      },
      {
        heading: 'Leave out',
        text: "A partner's income and the receiving parent's income. Rent, dividends and interest count only through a variation.",
      },
      {
        heading: 'Checking a decision?',
        text: 'Enter the figure from the letter. The service normally uses the latest tax year that HMRC holds.',
      },
    ],
  },
  {
    icon: 'people',
    title: 'Which children count',
    articleId: 'other-children',
    sections: [
      { heading: 'Children in the case', text: 'The children that this maintenance is for.' },
      {
        heading: 'Other children at home',
        text: 'Any others for whom the paying parent or their partner gets Child Benefit, or has opted out of its payments. Stepchildren count.',
      },
    ],
  },
  {
    icon: 'moon',
    title: 'Nights and equal care',
    articleId: 'equal-care',
    sections: [
      {
        heading: 'Which nights count',
        text: "Nights with the paying parent, even if you are the receiving parent. Daytime visits don't count. The service looks at the nights expected in the next 12 months.",
      },
      {
        heading: 'Equal care is a separate test',
        text: `If both parents give the same amount of day-to-day care, nothing is due. Having ${RATES.topBandNights} nights or more doesn't prove that by itself.`,
      },
    ],
  },
  {
    icon: 'remove-circle',
    title: "What the calculator doesn't cover",
    articleId: 'calculation',
    sections: [
      {
        heading: 'More than one household',
        text: 'It assumes one receiving parent. It leaves out children in a second case or under a private agreement.',
      },
      {
        heading: 'Special cases',
        text: 'It leaves out variations, default rates, arrears, exempt parents such as prisoners, and the halved flat rate for a couple on benefits who are both paying parents.',
      },
      {
        heading: 'Northern Ireland',
        text: 'It has its own law, with the same income bands and fees. Check the result against your letter, especially on the reduced rate.',
      },
    ],
  },
];
