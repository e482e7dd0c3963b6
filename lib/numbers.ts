/** Formats and parses the API's decimal strings without converting them to floats. */
import Big, { type BigSource } from 'big.js';

const QUANTITY_PLACES = 4;
const currencyPlacesCache = new Map<string, number>();

export function getCurrencyPlaces(currency: string): number {
  let places = currencyPlacesCache.get(currency);
  if (places === undefined) {
    places = new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions().maximumFractionDigits ?? 2;
    currencyPlacesCache.set(currency, places);
  }
  return places;
}

export function roundAmount(value: BigSource, currency: string): Big {
  return Big(value).round(getCurrencyPlaces(currency), Big.roundHalfUp);
}

export function sumDecimals(values: readonly BigSource[]): Big {
  return values.reduce<Big>((total, value) => total.plus(value), Big(0));
}

export function sumIntegers(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Formats with grouped digits and between `minPlaces` and `maxPlaces` decimals: `1,260.5`. */
export function formatNumber(value: BigSource, maxPlaces = QUANTITY_PLACES, minPlaces = 0): string {
  const [integer = '', fraction = ''] = Big(value).round(maxPlaces, Big.roundHalfUp).toFixed().split('.');
  const groupedInteger = integer.replace(/\B(?=(\d{3})+$)/g, ',');
  const paddedFraction = fraction.padEnd(minPlaces, '0');
  return paddedFraction ? `${groupedInteger}.${paddedFraction}` : groupedInteger;
}

/** `51,000.00`, for a column whose header names the currency. */
export function formatAmount(value: BigSource, currency: string): string {
  const places = getCurrencyPlaces(currency);
  return formatNumber(value, places, places);
}

/** `USD 51,000.00` */
export function formatMoney(value: BigSource, currency: string): string {
  return `${currency} ${formatAmount(value, currency)}`;
}

/** `USD 8.50` or `USD 1.005`: a unit price keeps its extra decimals. */
export function formatPrice(value: BigSource, currency: string): string {
  return `${currency} ${formatNumber(value, QUANTITY_PLACES, getCurrencyPlaces(currency))}`;
}

export function formatPercent(value: BigSource): string {
  return `${formatNumber(value, 1)}%`;
}

/** Returns `value` without grouping or trailing zeros, as the initial text of a decimal field. */
export function formatDecimalInput(value: BigSource | null | undefined): string {
  return value === null || value === undefined ? '' : Big(value).toFixed();
}

/**
 * Returns the decimal that the user typed, or null if `text` is not one. Some decimal keypads offer only a comma,
 * so `1,2` is 1.2. `1,200` could be 1.2 or 1200, so it is rejected.
 */
export function parseDecimalInput(text: string): Big | null {
  const trimmedText = text.trim();
  if (!/^(\d+[.,]?\d*|[.,]\d+)$/.test(trimmedText) || isAmbiguousDecimalInput(trimmedText)) return null;
  return Big(trimmedText.replace(',', '.'));
}

export function isAmbiguousDecimalInput(text: string): boolean {
  return /^[1-9]\d{0,2},\d{3}$/.test(text.trim());
}
