const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+(?!\d))/g;

/** Formats value with thousands separators. Avoids Intl.NumberFormat, which is slow to construct on Hermes. */
export function formatNumber(value: number, fractionDigitCount: 0 | 1 = 0): string {
  return value.toFixed(fractionDigitCount).replace(THOUSANDS_BOUNDARY, ',');
}
