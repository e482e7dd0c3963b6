import Big, { type BigSource } from 'big.js';

import { formatNumber } from './numbers';
import type { ColorName } from './tokens';

/** `1,284,500`, for summaries and report tables. */
export function formatWholeAmount(value: BigSource): string {
  return formatNumber(value, 0);
}

export function getLossColor(value: BigSource): ColorName | undefined {
  return Big(value).lt(0) ? 'danger' : undefined;
}

/** `part` as a percentage of `total`, or zero if the total is not positive. */
export function calculateSharePct(part: BigSource, total: BigSource): Big {
  return Big(total).gt(0) ? Big(part).times(100).div(total) : Big(0);
}

/** Returns `part` as a percentage of `whole`, for a progress bar. An empty `whole` is complete. */
export function calculateProgressPct(part: BigSource, whole: BigSource): number {
  return Big(whole).eq(0) ? 100 : Big(part).div(whole).times(100).toNumber();
}

/** `+1,260` or `−30`, with a true minus sign; zero has no sign. */
export function formatSignedNumber(value: BigSource): string {
  const number = Big(value);
  const sign = number.gt(0) ? '+' : number.lt(0) ? '−' : '';
  return sign + formatNumber(number.abs());
}
