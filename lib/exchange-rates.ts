import type { BigSource } from 'big.js';

import { formatNumber } from './numbers';
import { decimal } from './validation';

const RATE_PLACES = 6;

/** Typed text to an exchange rate, in base units per foreign unit. */
export const exchangeRateSchema = decimal({ positive: true, places: RATE_PLACES, max: 999_999 });

/** `7.10` or `0.047512` */
export function formatExchangeRate(rate: BigSource): string {
  return formatNumber(rate, RATE_PLACES, 2);
}
