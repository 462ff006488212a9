/** Moves the decimal point in text, since multiplying would turn 19.99 into 1998.9999999999998. */
export function shiftPoint(value: number, places: number) {
  const [digits, power] = value.toExponential().split('e');
  return Number(`${digits}e${Number(power) + places}`);
}

const WITH_POINT = /^-?(\d+|[1-9]\d{0,2}(,\d{2,3})*,\d{3})?(\.\d*)?$/;

/**
 * Reads a number with a point or a comma for decimals, and the other between thousands. The
 * locale's `decimalMark` is tried first, which settles "1,000". NaN if neither way fits.
 */
export function readNumber(typed: string, decimalMark: string) {
  const text = typed.normalize('NFKC').replace(/\s/g, '');
  const swapped = text.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'));
  const readings = decimalMark === ',' ? [swapped, text] : [text, swapped];
  const reading = readings.find((candidate) => /\d/.test(candidate) && WITH_POINT.test(candidate));
  return reading === undefined ? NaN : Number(reading.replace(/,/g, ''));
}
