import * as fc from 'fast-check';
import {
  calculateCollectAndPay,
  calculateMaintenance,
  compareSharedCareBands,
} from '../../src/domain/calculator.js';
import { getCalculationSection } from '../../src/domain/tools/calculatorForm.js';
import { describeCalculationStep } from '../../src/domain/tools/calculatorLabels.js';
import PUBLISHED_CASES from '../fixtures/calculatorCases.json';

const DEFAULT_INPUT = { otherChildCount: 0, nightsPerChild: [0], receivesBenefits: false };

function calculateWithDefaults(input) {
  return calculateMaintenance({ ...DEFAULT_INPUT, ...input });
}

function listStepLines(input) {
  return calculateWithDefaults(input).calculationSteps.map((step) => [
    describeCalculationStep(step),
    step.amountPence,
  ]);
}

test.each(PUBLISHED_CASES)('matches published case %# from $source', (publishedCase) => {
  const { rateType, weeklyPence } = calculateMaintenance(publishedCase.input);

  const comparedPence = publishedCase.roundedToPounds
    ? Math.round(weeklyPence / 100) * 100
    : weeklyPence;

  expect([rateType, comparedPence]).toEqual([
    publishedCase.expectedRateType,
    publishedCase.expectedWeeklyPence,
  ]);
});

test.each([
  [699, 0, [0], 'nil', 0],
  [700, 0, [0], 'flat', 700],
  [10_000, 0, [0], 'flat', 700],
  [9000, 0, [175], 'flat', 700],
  [10_001, 0, [0], 'reduced', 700],
  [11_000, 1, [0], 'reduced', 841],
  [15_000, 3, [104, 104, 104], 'reduced', 1350],
  [19_999, 1, [0], 'reduced', 2110],
  [20_000, 1, [0], 'basic', 2136],
  [21_000, 1, [0], 'basic', 2243],
  [20_000, 0, [175, 175], 'basic', 700],
  [50_000, 0, [51, 51], 'basic', 8000],
  [50_000, 0, [52, 52], 'basic', 6857],
  [50_000, 0, [103, 103], 'basic', 6857],
  [50_000, 0, [104, 104], 'basic', 5714],
  [50_000, 0, [155, 155], 'basic', 5714],
  [50_000, 0, [156, 156], 'basic', 4571],
  [50_000, 0, [174, 174], 'basic', 4571],
  [50_000, 0, [175, 175], 'basic', 2600],
  [50_000, 0, [175, 0], 'basic', 5300],
  [80_000, 0, [0], 'basic', 9600],
  [80_001, 0, [0], 'basicPlus', 9600],
  [85_000, 1, [156, 156], 'basic', 6917],
  [100_000, 0, [175, 175, 175, 175], 'basicPlus', 6300],
  [300_000, 0, [0], 'basicPlus', 29_400],
  [400_000, 1, [0], 'basicPlus', 26_430],
])(
  'weekly income %i pence with %i other children and nights %j is %s at %i pence',
  (weeklyIncomePence, otherChildCount, nightsPerChild, rateType, weeklyPence) => {
    expect(
      calculateWithDefaults({ weeklyIncomePence, otherChildCount, nightsPerChild }),
    ).toMatchObject({ rateType, weeklyPence });
  },
);

test('half a penny rounds up', () => {
  // £7 + 17% of £0.50 = £7.085.
  expect(calculateWithDefaults({ weeklyIncomePence: 10_050 }).weeklyPence).toBe(709);
});

test('the monthly amount is the rounded weekly amount times 52 over 12', () => {
  const result = calculateWithDefaults({ weeklyIncomePence: 50_000, nightsPerChild: [112, 112] });

  expect(result.monthlyPence).toBe(24_761);
});

test('yearly income converts at 7 over 365', () => {
  const result = calculateWithDefaults({ yearlyIncomePence: 2_600_000, nightsPerChild: [0, 0] });

  expect(result.weeklyPence).toBe(7978);
});

test('converted yearly income is not rounded before the percentage', () => {
  // £20,012 × 7 ÷ 365 × 12% = £46.0550. A weekly income rounded first would give £46.05.
  expect(calculateWithDefaults({ yearlyIncomePence: 2_001_200 }).weeklyPence).toBe(4606);
});

test.each([
  [[51], 'flat', 700],
  [[52], 'nil', 0],
  [[0, 52], 'nil', 0],
])(
  'a listed benefit with nights %j is %s whatever the income',
  (nightsPerChild, rateType, weeklyPence) => {
    expect(
      calculateWithDefaults({ weeklyIncomePence: 50_000, nightsPerChild, receivesBenefits: true }),
    ).toMatchObject({ rateType, weeklyPence });
  },
);

test('the steps show the cap, other children, both rates and shared care in order', () => {
  expect(
    listStepLines({ weeklyIncomePence: 400_000, otherChildCount: 1, nightsPerChild: [175, 0] }),
  ).toEqual([
    ['Gross weekly income', 400_000],
    ['Less income above £3,000 a week', -100_000],
    ['Less 11% for 1 other child', -33_000],
    ['16% of £800.00, for 2 children', 12_800],
    ['12% of the £1,870.00 above £800', 22_440],
    ['Less the average of 1/2 and 0 for shared care', -8810],
    ['Less £7 a child, for 1 child at 175 nights or more', -700],
  ]);
});

test('the steps show the reduced rate and the minimum', () => {
  expect(
    listStepLines({ weeklyIncomePence: 11_000, otherChildCount: 1, nightsPerChild: [104] }),
  ).toEqual([
    ['Gross weekly income', 11_000],
    ['Fixed amount on the first £100', 700],
    ['14.1% of the other £10.00, for 1 child and 1 other child', 141],
    ['Less 2/7 for 104 to 155 nights', -240],
    ['Raised to the £7 minimum', 99],
  ]);
});

test('the band comparison prices every band and marks the current one', () => {
  const rows = compareSharedCareBands({
    ...DEFAULT_INPUT,
    weeklyIncomePence: 50_000,
    nightsPerChild: [110, 150],
  });

  expect(rows.map(({ weeklyPence, isCurrent }) => [weeklyPence, isCurrent])).toEqual([
    [8000, false],
    [6857, false],
    [5714, true],
    [4571, false],
    [2600, false],
  ]);
});

test('Collect and Pay on £100 costs £120 and delivers £96', () => {
  expect(calculateCollectAndPay(10_000)).toEqual({
    payerWeeklyPence: 12_000,
    receiverWeeklyPence: 9600,
  });
});

test.each([
  [{ weeklyIncomePence: -1 }, 'weeklyIncomePence'],
  [{ weeklyIncomePence: 1.5 }, 'weeklyIncomePence'],
  [{ yearlyIncomePence: NaN }, 'yearlyIncomePence'],
  [{ weeklyIncomePence: 0, otherChildCount: -1 }, 'otherChildCount'],
  [{ weeklyIncomePence: 0, nightsPerChild: [] }, 'nightsPerChild'],
  [{ weeklyIncomePence: 0, nightsPerChild: [0, 366] }, 'nightsPerChild[1]'],
])('rejects %j and names %s', (input, parameterName) => {
  expect(() => calculateWithDefaults(input)).toThrow(parameterName);
});

describe('for any input', () => {
  const inputArbitrary = fc.record({
    weeklyIncomePence: fc.oneof(fc.nat(25_000), fc.nat(400_000)),
    otherChildCount: fc.nat(5),
    nightsPerChild: fc.array(fc.nat(365), { minLength: 1, maxLength: 12 }),
    receivesBenefits: fc.boolean(),
  });

  test('the maintenance steps sum to the weekly amount', () => {
    fc.assert(
      fc.property(inputArbitrary, (input) => {
        const { calculationSteps, weeklyPence } = calculateMaintenance(input);

        expect(getCalculationSection(calculationSteps, 'maintenance').totalPence).toBe(weeklyPence);
      }),
    );
  });

  test('the amount is nil or at least £7', () => {
    fc.assert(
      fc.property(inputArbitrary, (input) => {
        const { rateType, weeklyPence } = calculateMaintenance(input);

        return rateType === 'nil' ? weeklyPence === 0 : weeklyPence >= 700;
      }),
    );
  });

  test('a higher shared-care band never raises the amount', () => {
    fc.assert(
      fc.property(inputArbitrary, (input) => {
        const amounts = compareSharedCareBands(input).map((row) => row.weeklyPence);

        expect(amounts).toEqual([...amounts].sort((first, second) => second - first));
      }),
    );
  });

  test('the order of the children does not matter', () => {
    fc.assert(
      fc.property(inputArbitrary, (input) => {
        const reversedInput = { ...input, nightsPerChild: [...input.nightsPerChild].reverse() };

        expect(calculateMaintenance(reversedInput).weeklyPence).toBe(
          calculateMaintenance(input).weeklyPence,
        );
      }),
    );
  });
});
