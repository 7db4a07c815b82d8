// Exact rational arithmetic. Each operand is a fraction or an integer; denominators are positive.

export function createFraction(numerator, denominator = 1) {
  return { numerator: BigInt(numerator), denominator: BigInt(denominator) };
}

function toFraction(operand) {
  return typeof operand === 'number' ? createFraction(operand) : operand;
}

/** `percent` has at most two decimal places. */
export function createPercentFraction(percent) {
  return createFraction(Math.round(percent * 100), 10_000);
}

export function addFractions(...operands) {
  return operands
    .map(toFraction)
    .reduce((sum, term) =>
      createFraction(
        sum.numerator * term.denominator + term.numerator * sum.denominator,
        sum.denominator * term.denominator,
      ),
    );
}

export function multiplyFractions(...operands) {
  return operands
    .map(toFraction)
    .reduce((product, factor) =>
      createFraction(
        product.numerator * factor.numerator,
        product.denominator * factor.denominator,
      ),
    );
}

export function subtractFractions(minuend, subtrahend) {
  return addFractions(minuend, multiplyFractions(subtrahend, -1));
}

export function isLessThan(left, right) {
  return subtractFractions(left, right).numerator < 0;
}

/** Returns the nearest integer. A half rounds towards positive infinity. */
export function roundFraction(operand) {
  const { numerator, denominator } = addFractions(operand, createFraction(1, 2));
  const quotient = Number(numerator / denominator);
  // BigInt division truncates towards zero.
  return numerator % denominator < 0 ? quotient - 1 : quotient;
}
