import { i18n } from '@/i18n';
import { formatDate, getTodayInTimeZone } from '@/lib/dates';
import { formatCompactNumber } from '@/lib/units';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-31T16:05:00Z') }));

afterEach(async () => {
  jest.useRealTimers();
  await i18n.changeLanguage('en');
});

it('takes today from the given time zone', () => {
  expect([getTodayInTimeZone('Asia/Shanghai'), getTodayInTimeZone('UTC')]).toEqual(['2027-02-01', '2027-01-31']);
});

it.each([
  ['en', '2027-03-15', '15 Mar'],
  ['en', '2026-03-15', '15 Mar 2026'],
  ['zh', '2027-03-15', '3月15日'],
])('formats a date in %s: %s as %s', async (language, date, expected) => {
  await i18n.changeLanguage(language);

  expect(formatDate(date)).toBe(expected);
});

it.each([
  ['en', '1.5M'],
  ['zh', '150万'],
])('abbreviates a number in %s', async (language, expected) => {
  await i18n.changeLanguage(language);

  expect(formatCompactNumber(1_500_000)).toBe(expected);
});
