/** Zod schemas for form fields. Fields hold text as typed; the schemas convert it to API values. */
import { t } from 'i18next';
import { z } from 'zod';

import { formatNumber, isAmbiguousDecimalInput, parseDecimalInput } from './numbers';

function translateIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === '' || issue.input === null || issue.input === undefined) return t('validation.required');
  if (issue.code === 'too_small') {
    if (issue.origin === 'array') return t('validation.chooseOne');
    const min = formatNumber(Number(issue.minimum));
    return issue.origin === 'string' ? t('validation.tooShort', { min }) : t('validation.atLeast', { min });
  }
  if (issue.code === 'too_big') {
    const max = formatNumber(Number(issue.maximum));
    return issue.origin === 'string' ? t('validation.tooLong', { max }) : t('validation.atMost', { max });
  }
  if (issue.code === 'invalid_format' && issue.format === 'email') return t('validation.email');
  return t('validation.invalid');
}

z.config({ customError: translateIssue });

export const text = z.string().trim().max(200);
export const requiredText = text.min(1);
export const longText = z.string().trim().max(4000);
export const requiredLongText = longText.min(1);
export const email = z.string().trim().pipe(z.email());
/** The value of a picker or a date field, which is `''` until the user chooses. */
export const requiredChoice = z.string().min(1);

interface NumberRules {
  positive?: boolean;
  max?: number;
  places?: number;
}

function findNumberError(input: string, { positive = false, max, places = 4 }: NumberRules): string | undefined {
  if (input.trim() === '') return t('validation.required');
  const value = parseDecimalInput(input);
  if (!value) return t(isAmbiguousDecimalInput(input) ? 'validation.ambiguousComma' : 'validation.number');
  if (!value.round(places).eq(value)) return places ? t('validation.places', { places }) : t('validation.integer');
  if (positive && value.eq(0)) return t('validation.positive');
  if (max !== undefined && value.gt(max)) return t('validation.atMost', { max: formatNumber(max) });
  return undefined;
}

/** Typed text to a non-negative decimal string. */
export function decimal(rules: NumberRules = {}): z.ZodType<string, string> {
  return z.string().transform((input, context) => {
    const message = findNumberError(input, rules);
    if (message) context.addIssue({ code: 'custom', message });
    return parseDecimalInput(input)?.toFixed() ?? z.NEVER;
  });
}

/** Typed text to a non-negative integer. */
export function integer(rules: Omit<NumberRules, 'places'> = {}): z.ZodType<number, string> {
  return decimal({ ...rules, places: 0 }).transform(Number);
}

/** Blank text to null; any other text must satisfy `schema`. */
export function optional<Output>(schema: z.ZodType<Output, string>): z.ZodType<Output | null, string> {
  return z
    .string()
    .transform((input) => (input.trim() === '' ? null : input))
    .pipe(schema.nullable());
}

export const newPassword = z.string().min(8).max(200);
