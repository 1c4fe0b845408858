// Three digits after the separator are ambiguous: `1,000` can be a thousand.
const DECIMAL_PATTERN = /^[-+]?(\d+(\.\d{0,2})?|\.\d{1,2})$/;

/** Accepts a comma as the decimal separator. Returns NaN for blank or malformed text. */
export const parseDecimal = (text: string): number => {
  const normalized = text.trim().replace(',', '.').replace('−', '-');
  return DECIMAL_PATTERN.test(normalized) ? Number(normalized) : NaN;
};

/** Rounds halves away from zero and never returns -0. */
export const roundHalfUp = (value: number, decimalPlaces: number): number => {
  const factor = 10 ** decimalPlaces;
  // toFixed removes the binary error in a product such as 1.005 * 100.
  const magnitude = Math.round(Number((Math.abs(value) * factor).toFixed(8)));
  return magnitude === 0 ? 0 : (Math.sign(value) * magnitude) / factor;
};

export const formatOneDecimal = (value: number): string =>
  roundHalfUp(value, 1).toFixed(1);

export const formatInteger = (value: number): string =>
  String(value).replace(/\B(?=(\d{3})+$)/g, ',');
