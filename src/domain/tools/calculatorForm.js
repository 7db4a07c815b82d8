import { z } from 'zod';
import { RATE_TABLE } from '../../content/rateTable.js';
import {
  calculateCollectAndPay,
  calculateMaintenance,
  compareSharedCareBands,
  DAYS_PER_YEAR,
} from '../calculator.js';
import { formatPence, parsePence } from '../money.js';

// A yearly income can exceed the limit on recorded amounts and still be under the weekly cap.
const MAX_INCOME_PENCE = 1_000_000_000;

const NIGHTS_MESSAGE = `Enter a whole number of nights, from 0 to ${DAYS_PER_YEAR}.`;

const incomeTextSchema = z
  .string()
  .transform(parsePence)
  .pipe(
    z
      .number('Enter pounds and pence, like 500 or 26,000.')
      .max(MAX_INCOME_PENCE, `Enter ${formatPence(MAX_INCOME_PENCE)} or less.`),
  );

/** Blank text counts as 0. */
const nightsTextSchema = z
  .string()
  .trim()
  .regex(/^\d*$/, NIGHTS_MESSAGE)
  .transform(Number)
  .pipe(z.number(NIGHTS_MESSAGE).max(DAYS_PER_YEAR, NIGHTS_MESSAGE));

export function createCalculatorValues(childCount) {
  return {
    incomeText: '',
    incomePeriod: 'weekly',
    childCount,
    otherChildCount: 0,
    nightsTexts: ['0'],
    hasNightsPerChild: false,
    receivesBenefits: false,
  };
}

/** One text for all the children, or one for each. A child without a text takes the first. */
export function listNightsTexts({ nightsTexts, hasNightsPerChild, childCount }) {
  return Array.from(
    { length: hasNightsPerChild ? childCount : 1 },
    (_, index) => nightsTexts[index] ?? nightsTexts[0],
  );
}

/** Adds `step` to a nights text, within the valid range. Invalid text counts as 0. */
export function stepNightsText(nightsText, step) {
  const nightCount = (Number.parseInt(nightsText, 10) || 0) + step;
  return String(Math.min(Math.max(nightCount, 0), DAYS_PER_YEAR));
}

/** Returns the form values for the `children` of a shared-care summary. */
export function getValuesFromLoggedNights(children) {
  return {
    childCount: children.length,
    nightsTexts: children.map((child) => String(child.nightCount)),
    hasNightsPerChild: children.some((child) => child.nightCount !== children[0].nightCount),
  };
}

function parseIncome({ incomeText, receivesBenefits }) {
  if (receivesBenefits) {
    return { data: 0 };
  }
  return incomeText.trim() === '' ? {} : incomeTextSchema.safeParse(incomeText);
}

function createEstimate(input) {
  const result = calculateMaintenance(input);
  const topBand = RATE_TABLE.sharedCareBands.at(-1);
  return {
    ...result,
    bandComparison: compareSharedCareBands(input),
    collectAndPay: calculateCollectAndPay(result.weeklyPence),
    hasTopBandNights: input.nightsPerChild.some((nightCount) => nightCount >= topBand.minNights),
    isIncomeCapped: result.calculationSteps.some((step) => step.type === 'incomeCap'),
  };
}

/** Returns `{ incomeError, nightsErrors, estimate }`. Missing or invalid input has no estimate. */
export function evaluateCalculatorValues(values) {
  const income = parseIncome(values);
  const nights = listNightsTexts(values).map((text) => nightsTextSchema.safeParse(text));
  const errors = {
    incomeError: income.error?.issues[0].message,
    nightsErrors: nights.map((result) => result.error?.issues[0].message),
  };
  if (income.data === undefined || errors.nightsErrors.some(Boolean)) {
    return { ...errors, estimate: null };
  }
  const incomeKey = values.incomePeriod === 'yearly' ? 'yearlyIncomePence' : 'weeklyIncomePence';
  const estimate = createEstimate({
    [incomeKey]: income.data,
    otherChildCount: values.otherChildCount,
    nightsPerChild: Array.from(
      { length: values.childCount },
      (_, index) => (nights[index] ?? nights[0]).data,
    ),
    receivesBenefits: values.receivesBenefits,
  });
  return { ...errors, estimate };
}

/** Returns the steps of one `section`, and their sum. */
export function getCalculationSection(calculationSteps, section) {
  const steps = calculationSteps.filter((step) => step.section === section);
  return { steps, totalPence: steps.reduce((sum, step) => sum + step.amountPence, 0) };
}
