// The 2012 scheme's formula. Paragraph numbers are those of the Child Support Act 1991, Schedule 1.
import { RATE_TABLE } from '../content/rateTable.js';
import { AppError } from './errors.js';
import {
  addFractions,
  createFraction,
  createPercentFraction,
  isLessThan,
  multiplyFractions,
  roundFraction,
  subtractFractions,
} from './fraction.js';
import { getSharedCareBand } from './sharedCareBands.js';

export const DAYS_PER_YEAR = 365;

const WEEKS_PER_MONTH = createFraction(52, 12);
const THRESHOLDS = RATE_TABLE.incomeThresholds;
const TOP_BAND = RATE_TABLE.sharedCareBands.at(-1);

function assertInteger(name, value, maximum = Number.MAX_SAFE_INTEGER) {
  if (!Number.isInteger(value) || value < 0 || value > maximum) {
    throw new AppError(
      'invalidCalculatorInput',
      `${name} must be an integer from 0 to ${maximum}, received ${value}`,
    );
  }
}

function assertValidInput({ weeklyIncomePence, yearlyIncomePence, ...counts }) {
  if (yearlyIncomePence === undefined) {
    assertInteger('weeklyIncomePence', weeklyIncomePence);
  } else {
    assertInteger('yearlyIncomePence', yearlyIncomePence);
  }
  assertInteger('otherChildCount', counts.otherChildCount);
  if (!counts.nightsPerChild?.length) {
    throw new AppError('invalidCalculatorInput', 'nightsPerChild must have at least one element');
  }
  counts.nightsPerChild.forEach((nightCount, index) =>
    assertInteger(`nightsPerChild[${index}]`, nightCount, DAYS_PER_YEAR),
  );
}

/**
 * An exact running total. Each step's `amountPence` is its change to the rounded total, so the
 * displayed steps always add up, and no rounding carries into the next step.
 */
function createLedger(section) {
  const ledger = {
    total: 0,
    steps: [],
    add(amount, step) {
      const previousPence = roundFraction(ledger.total);
      ledger.total = addFractions(ledger.total, amount);
      const amountPence = roundFraction(ledger.total) - previousPence;
      ledger.steps.push({ section, ...step, amountPence });
    },
    subtract: (amount, step) => ledger.add(multiplyFractions(amount, -1), step),
  };
  return ledger;
}

/** The last entry of a rate list covers every higher count. */
function getRate(rates, index) {
  return rates[Math.min(index, rates.length - 1)];
}

function addPercentage(ledger, { base, ...step }) {
  const amount = multiplyFractions(base, createPercentFraction(step.percent));
  ledger.add(amount, { ...step, basePence: roundFraction(base) });
}

// SI 2012/2677, regulations 35 and 40: a year's income is divided by 365 and multiplied by 7.
function addGrossIncome(income, { weeklyIncomePence, yearlyIncomePence }) {
  if (yearlyIncomePence === undefined) {
    income.add(weeklyIncomePence, { type: 'weeklyIncome' });
  } else {
    const amount = multiplyFractions(yearlyIncomePence, createFraction(7, DAYS_PER_YEAR));
    income.add(amount, { type: 'yearlyIncome', yearlyIncomePence });
  }
}

// Paragraphs 10(3) and 2(3): the cap applies before the reduction for other children.
function adjustIncome(income, otherChildCount) {
  if (isLessThan(THRESHOLDS.capPence, income.total)) {
    income.subtract(subtractFractions(income.total, THRESHOLDS.capPence), { type: 'incomeCap' });
  }
  if (otherChildCount > 0) {
    const percent = getRate(RATE_TABLE.otherChildReductionPercents, otherChildCount);
    const amount = multiplyFractions(income.total, createPercentFraction(percent));
    income.subtract(amount, { type: 'otherChildren', percent, otherChildCount });
  }
}

// Paragraph 3.
function addReducedRate(maintenance, weeklyIncome, { childCount, otherChildCount }) {
  maintenance.add(RATE_TABLE.flatRatePence, { type: 'reducedRateBase' });
  addPercentage(maintenance, {
    type: 'reducedRate',
    base: subtractFractions(weeklyIncome, THRESHOLDS.reducedAbovePence),
    percent: getRate(getRate(RATE_TABLE.reducedRatePercents, childCount - 1), otherChildCount),
    childCount,
    otherChildCount,
  });
}

// Paragraph 2. Returns the rate type.
function addBasicRate(maintenance, weeklyIncome, childCount) {
  const isBasicPlus = isLessThan(THRESHOLDS.basicPlusAbovePence, weeklyIncome);
  addPercentage(maintenance, {
    type: 'basicRate',
    base: isBasicPlus ? THRESHOLDS.basicPlusAbovePence : weeklyIncome,
    percent: getRate(RATE_TABLE.basicRatePercents, childCount - 1),
    childCount,
  });
  if (!isBasicPlus) {
    return 'basic';
  }
  addPercentage(maintenance, {
    type: 'basicPlusRate',
    base: subtractFractions(weeklyIncome, THRESHOLDS.basicPlusAbovePence),
    percent: getRate(RATE_TABLE.basicPlusRatePercents, childCount - 1),
  });
  return 'basicPlus';
}

// Paragraph 7: average the children's fractions, deduct for the top band, then apply the minimum.
function subtractSharedCare(maintenance, bands) {
  if (!bands.some(isSharedCare)) {
    return;
  }
  const fractions = bands.map((band) => createFraction(band.numerator, band.denominator));
  const averageFraction = multiplyFractions(
    addFractions(...fractions),
    createFraction(1, bands.length),
  );
  maintenance.subtract(multiplyFractions(maintenance.total, averageFraction), {
    type: 'sharedCare',
    bands,
  });
  const childCount = bands.filter((band) => band === TOP_BAND).length;
  if (childCount > 0) {
    maintenance.subtract(childCount * RATE_TABLE.topBandDeductionPence, {
      type: 'topBandDeduction',
      childCount,
    });
  }
  if (isLessThan(maintenance.total, RATE_TABLE.sharedCareMinimumPence)) {
    maintenance.add(subtractFractions(RATE_TABLE.sharedCareMinimumPence, maintenance.total), {
      type: 'minimum',
    });
  }
}

function isSharedCare(band) {
  return band.numerator > 0;
}

// Paragraphs 4, 5 and 8. Returns null when the reduced or basic rate applies.
function findFixedRate(weeklyIncome, bands, receivesBenefits) {
  if (receivesBenefits) {
    return bands.some(isSharedCare)
      ? { rateType: 'nil', type: 'nilOnBenefits' }
      : { rateType: 'flat', type: 'flatOnBenefits' };
  }
  if (isLessThan(weeklyIncome, THRESHOLDS.flatFromPence)) {
    return { rateType: 'nil', type: 'nilOnIncome' };
  }
  return isLessThan(THRESHOLDS.reducedAbovePence, weeklyIncome)
    ? null
    : { rateType: 'flat', type: 'flatOnIncome' };
}

/** Fills both ledgers and returns the rate type, which gross income decides. */
function applyFormula({ income, maintenance }, input) {
  const { otherChildCount, nightsPerChild, receivesBenefits } = input;
  const bands = nightsPerChild.map(getSharedCareBand);
  if (!receivesBenefits) {
    addGrossIncome(income, input);
  }
  const fixedRate = findFixedRate(income.total, bands, receivesBenefits);
  if (fixedRate) {
    const amountPence = fixedRate.rateType === 'flat' ? RATE_TABLE.flatRatePence : 0;
    maintenance.add(amountPence, { type: fixedRate.type });
    return fixedRate.rateType;
  }
  let rateType = 'reduced';
  if (isLessThan(income.total, THRESHOLDS.basicFromPence)) {
    addReducedRate(maintenance, income.total, { childCount: bands.length, otherChildCount });
  } else {
    adjustIncome(income, otherChildCount);
    rateType = addBasicRate(maintenance, income.total, bands.length);
  }
  subtractSharedCare(maintenance, bands);
  return rateType;
}

export function convertWeeklyToMonthly(weeklyPence) {
  return roundFraction(multiplyFractions(weeklyPence, WEEKS_PER_MONTH));
}

/**
 * Takes `{ weeklyIncomePence, otherChildCount, nightsPerChild, receivesBenefits }`, where
 * `nightsPerChild` has each qualifying child's yearly nights with the paying parent. Pass
 * `yearlyIncomePence` instead of `weeklyIncomePence` to convert it without rounding.
 *
 * Each of the `calculationSteps` has a `section` (`income` or `maintenance`), a `type`, a signed
 * `amountPence` and the figures that its description needs.
 */
export function calculateMaintenance(input) {
  assertValidInput(input);
  const income = createLedger('income');
  const maintenance = createLedger('maintenance');
  const rateType = applyFormula({ income, maintenance }, input);
  // SI 2012/2677, regulation 6.
  const weeklyPence = roundFraction(maintenance.total);
  return {
    rateType,
    weeklyPence,
    monthlyPence: convertWeeklyToMonthly(weeklyPence),
    calculationSteps: [...income.steps, ...maintenance.steps],
  };
}

/** Returns the weekly amount with every child in each shared-care band in turn. */
export function compareSharedCareBands(input) {
  return RATE_TABLE.sharedCareBands.map((band) => {
    const nightsPerChild = input.nightsPerChild.map(() => band.minNights);
    return {
      band,
      weeklyPence: calculateMaintenance({ ...input, nightsPerChild }).weeklyPence,
      isCurrent: input.nightsPerChild.every((nightCount) => getSharedCareBand(nightCount) === band),
    };
  });
}

/** SI 2014/612, regulation 7. Each fee is rounded to the penny by itself. */
export function calculateCollectAndPay(weeklyPence) {
  const { payerFeePercent, receiverFeePercent } = RATE_TABLE.collectAndPay;
  const calculateFee = (percent) =>
    roundFraction(multiplyFractions(weeklyPence, createPercentFraction(percent)));
  return {
    payerWeeklyPence: weeklyPence + calculateFee(payerFeePercent),
    receiverWeeklyPence: weeklyPence - calculateFee(receiverFeePercent),
  };
}
