import Big, { type BigSource } from 'big.js';
import i18next, { t } from 'i18next';

import { formatNumber } from './numbers';

export const COMMON_UNITS = ['m', 'yd', 'kg', 'pcs', 'set', 'roll', 'cone'] as const;

const COMPACT_SCALES = {
  en: [
    [1e9, 'B'],
    [1e6, 'M'],
    [1e3, 'k'],
  ],
  zh: [
    [1e8, '亿'],
    [1e4, '万'],
  ],
} as const;

function findCommonUnit(unit: string) {
  return COMMON_UNITS.find((candidate) => candidate === unit);
}

/** Translates a common unit; a unit that the company typed stays as typed. */
export function formatUnit(unit: string): string {
  const commonUnit = findCommonUnit(unit);
  return commonUnit ? t(`units.${commonUnit}`) : unit;
}

/** `1,260 m`, `3 rolls` or `1 roll` */
export function formatQuantity(value: BigSource, unit: string): string {
  const commonUnit = findCommonUnit(unit);
  const unitText = commonUnit ? t(`units.${commonUnit}`, { count: Big(value).toNumber() }) : unit;
  return `${formatNumber(value)} ${unitText}`;
}

/** `6,000 pcs`: a count of garments. */
export function formatPieces(count: number): string {
  return t('units.pieces', { count, qty: formatNumber(count) });
}

/** `1.5M` or `150万`, for chart axes. Hermes on iOS lacks Intl's compact notation. */
export function formatCompactNumber(value: BigSource): string {
  const scales = COMPACT_SCALES[i18next.language === 'zh' ? 'zh' : 'en'];
  const [divisor, suffix] = scales.find(([scale]) => Big(value).abs().gte(scale)) ?? [1, ''];
  return formatNumber(Big(value).div(divisor), 1) + suffix;
}

/** Joins the non-empty parts of a subtitle: `SO-0014 · P2701`. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
