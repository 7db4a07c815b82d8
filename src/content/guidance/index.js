import { ANNUAL_REVIEW_ARTICLE } from './amount/annualReview.js';
import { BENEFITS_ARTICLE } from './amount/benefits.js';
import { CALCULATION_ARTICLE } from './amount/calculation.js';
import { DIVERTED_INCOME_ARTICLE } from './amount/divertedIncome.js';
import { INCOME_DROP_ARTICLE } from './amount/incomeDrop.js';
import { INCOME_RISE_ARTICLE } from './amount/incomeRise.js';
import { LOW_AMOUNT_ARTICLE } from './amount/lowAmount.js';
import { SELF_EMPLOYED_ARTICLE } from './amount/selfEmployed.js';
import { SPECIAL_EXPENSES_ARTICLE } from './amount/specialExpenses.js';
import { UNEARNED_INCOME_ARTICLE } from './amount/unearnedIncome.js';
import { CHILD_AGE_ARTICLE } from './care/childAge.js';
import { EQUAL_CARE_ARTICLE } from './care/equalCare.js';
import { FEWER_NIGHTS_ARTICLE } from './care/fewerNights.js';
import { MORE_NIGHTS_ARTICLE } from './care/moreNights.js';
import { OTHER_CHILDREN_ARTICLE } from './care/otherChildren.js';
import { PARENTAGE_ARTICLE } from './care/parentage.js';
import { APPEAL_ARTICLE } from './challenges/appeal.js';
import { COMPLAINT_ARTICLE } from './challenges/complaint.js';
import { LATE_RECONSIDERATION_ARTICLE } from './challenges/lateReconsideration.js';
import { RECONSIDERATION_ARTICLE } from './challenges/reconsideration.js';
import { RECORDS_ARTICLE } from './challenges/records.js';
import { ARREARS_DISPUTE_ARTICLE } from './payments/arrearsDispute.js';
import { ARREARS_TOTAL_ARTICLE } from './payments/arrearsTotal.js';
import { DEDUCTION_ORDERS_ARTICLE } from './payments/deductionOrders.js';
import { LIABILITY_ORDER_ARTICLE } from './payments/liabilityOrder.js';
import { MISSED_PAYMENT_ARTICLE } from './payments/missedPayment.js';
import { NO_ENFORCEMENT_ARTICLE } from './payments/noEnforcement.js';
import { PAYMENT_METHODS_ARTICLE } from './payments/paymentMethods.js';
import { ABROAD_ARTICLE } from './safety/abroad.js';
import { COURTS_AND_NATIONS_ARTICLE } from './safety/courtsAndNations.js';
import { DOMESTIC_ABUSE_ARTICLE } from './safety/domesticAbuse.js';

const TOPICS = [
  {
    topic: 'The amount',
    articles: [
      CALCULATION_ARTICLE,
      ANNUAL_REVIEW_ARTICLE,
      INCOME_DROP_ARTICLE,
      SELF_EMPLOYED_ARTICLE,
      BENEFITS_ARTICLE,
      SPECIAL_EXPENSES_ARTICLE,
      INCOME_RISE_ARTICLE,
      UNEARNED_INCOME_ARTICLE,
      DIVERTED_INCOME_ARTICLE,
      LOW_AMOUNT_ARTICLE,
    ],
  },
  {
    topic: 'Children and care',
    articles: [
      MORE_NIGHTS_ARTICLE,
      FEWER_NIGHTS_ARTICLE,
      EQUAL_CARE_ARTICLE,
      OTHER_CHILDREN_ARTICLE,
      CHILD_AGE_ARTICLE,
      PARENTAGE_ARTICLE,
    ],
  },
  {
    topic: 'Payments and arrears',
    articles: [
      PAYMENT_METHODS_ARTICLE,
      MISSED_PAYMENT_ARTICLE,
      NO_ENFORCEMENT_ARTICLE,
      ARREARS_TOTAL_ARTICLE,
      ARREARS_DISPUTE_ARTICLE,
      DEDUCTION_ORDERS_ARTICLE,
      LIABILITY_ORDER_ARTICLE,
    ],
  },
  {
    topic: 'Challenging the service',
    articles: [
      RECONSIDERATION_ARTICLE,
      LATE_RECONSIDERATION_ARTICLE,
      APPEAL_ARTICLE,
      COMPLAINT_ARTICLE,
      RECORDS_ARTICLE,
    ],
  },
  {
    topic: 'Safety and special cases',
    articles: [DOMESTIC_ABUSE_ARTICLE, ABROAD_ARTICLE, COURTS_AND_NATIONS_ARTICLE],
  },
];

export const TOPIC_NAMES = TOPICS.map(({ topic }) => topic);

/** In reading order. */
export const ARTICLES = TOPICS.flatMap(({ topic, articles }) =>
  articles.map((article) => ({ ...article, topic })),
);

export function getArticle(articleId) {
  return ARTICLES.find(({ id }) => id === articleId);
}
