import { RATES } from './rateText.js';

export const CALCULATOR_DISCLAIMER =
  "This is an estimate, not legal advice or a decision. The Child Maintenance Service's own figure may differ by a few pence, or by more if it holds different details.";

/** `articleId` names the guide that says more. */
export const CALCULATOR_HELP = {
  income: {
    icon: 'cash',
    title: 'What gross income means',
    articleId: 'calculation',
    paragraphs: [
      "It is the paying parent's income before tax and National Insurance, but after pension contributions. Include pay, pensions and self-employed profit.",
      "Leave out a partner's income and the receiving parent's income. Rent, dividends and interest count only if someone applies for a variation.",
      'The service normally uses the latest tax year that HMRC holds. To check a decision, enter the figure from its letter.',
    ],
  },
  benefits: {
    icon: 'card',
    title: 'Which benefits count',
    articleId: 'benefits',
    paragraphs: [
      "Paid to the paying parent or their partner: Income Support, Pension Credit, income-based Jobseeker's Allowance and income-related Employment and Support Allowance.",
      'Universal Credit counts only if the paying parent has no earnings. If they work, leave the switch off and enter their earnings.',
      "Paid to the paying parent: State Pension, contribution-based Jobseeker's Allowance or Employment and Support Allowance, Carer's Allowance, Scottish Carer Support Payment, Maternity Allowance, Incapacity Benefit, Severe Disablement Allowance, industrial injuries benefit, widowed parent's or widow's benefits, training allowances, war and armed forces compensation payments, and social security from abroad.",
      "These don't count: Personal Independence Payment, Disability Living Allowance, Child Benefit and Housing Benefit.",
    ],
  },
  children: {
    icon: 'people',
    title: 'Which children count',
    articleId: 'other-children',
    paragraphs: [
      'Children in the case are the ones that this maintenance is for.',
      'Other children at home are any others for whom the paying parent or their partner gets Child Benefit, or has opted out of its payments. Stepchildren count.',
    ],
  },
  nights: {
    icon: 'moon',
    title: 'Nights and equal care',
    articleId: 'equal-care',
    paragraphs: [
      "Count the nights that each child stays with the paying parent, even if you are the receiving parent. Daytime visits don't count. The service looks at the nights expected in the next 12 months.",
      `Equal day-to-day care is a separate test. If both parents give the same amount of care, nothing is due. Having ${RATES.topBandNights} nights or more doesn't prove that by itself.`,
    ],
  },
  limits: {
    icon: 'remove-circle',
    title: "What the calculator doesn't cover",
    articleId: 'calculation',
    paragraphs: [
      'It assumes one receiving parent. It leaves out children in a second case or under a private agreement, variations for special expenses or extra income, default rates and arrears.',
      'It also leaves out parents who are exempt, such as prisoners, and the halved flat rate for a couple on benefits who are both paying parents.',
      'Northern Ireland has its own law, with the same income bands and fees. If you live there, check the result against your letter, especially on the reduced rate.',
    ],
  },
};
