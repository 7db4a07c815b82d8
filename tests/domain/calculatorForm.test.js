import {
  createCalculatorValues,
  evaluateCalculatorValues,
  getValuesFromLoggedNights,
  stepNightsText,
} from '../../src/domain/tools/calculatorForm.js';

function evaluateValues(overrides) {
  return evaluateCalculatorValues({
    ...createCalculatorValues(2),
    incomeText: '500',
    ...overrides,
  });
}

test('blank income has neither an estimate nor an error', () => {
  expect(evaluateValues({ incomeText: ' ' })).toMatchObject({
    estimate: null,
    incomeError: undefined,
  });
});

test.each(['abc', '-5', '12,50', '1.234', '10000000.01', '9'.repeat(400)])(
  'income text %# is an error with no estimate',
  (incomeText) => {
    expect(evaluateValues({ incomeText })).toMatchObject({
      estimate: null,
      incomeError: expect.any(String),
    });
  },
);

test('a yearly income above £100,000 is accepted', () => {
  const { estimate } = evaluateValues({ incomeText: '200,000', incomePeriod: 'yearly' });

  // 16% of £800 and 12% of £2,200.
  expect(estimate.weeklyPence).toBe(39_200);
});

test('a listed benefit needs no income', () => {
  expect(evaluateValues({ incomeText: '', receivesBenefits: true }).estimate.weeklyPence).toBe(700);
});

test.each(['366', '-1', '1.5', 'x'])('nights text %s is an error with no estimate', (text) => {
  expect(evaluateValues({ nightsTexts: [text] })).toMatchObject({
    estimate: null,
    nightsErrors: ['Enter a whole number of nights, from 0 to 365.'],
  });
});

test('blank nights count as 0', () => {
  expect(evaluateValues({ nightsTexts: [''] }).estimate.weeklyPence).toBe(8000);
});

test('hidden per-child nights are ignored', () => {
  expect(evaluateValues({ nightsTexts: ['104', 'x'] }).estimate.weeklyPence).toBe(5714);
});

test.each([
  ['0', -1, '0'],
  ['365', 1, '365'],
  ['', 1, '1'],
  ['51', 1, '52'],
])('stepping nights text "%s" by %i gives %s', (text, step, expected) => {
  expect(stepNightsText(text, step)).toBe(expected);
});

test('logged nights that differ switch to a count for each child', () => {
  expect(getValuesFromLoggedNights([{ nightCount: 110 }, { nightCount: 60 }])).toEqual({
    childCount: 2,
    nightsTexts: ['110', '60'],
    hasNightsPerChild: true,
  });
});
