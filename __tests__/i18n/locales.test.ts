import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { en } from '@/i18n/locales/en';
import { zhCN } from '@/i18n/locales/zh-CN';

const SERVER_SOURCE_DIRECTORY = path.resolve(__dirname, '../../server/seamport');
const API_ERROR_PATTERN =
  /\b(?:Unauthorized|Forbidden|NotFound|Conflict|TooLarge|Rule|RateLimit|MailDelivery|Unavailable|PydanticCustom)Error\(\s*"(\w+)"/g;

function listServerErrorCodes() {
  const files = readdirSync(SERVER_SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter((name) =>
    name.endsWith('.py'),
  );
  const source = files.map((name) => readFileSync(path.join(SERVER_SOURCE_DIRECTORY, name), 'utf8')).join('\n');
  return [...new Set([...source.matchAll(API_ERROR_PATTERN)].map(([, code]) => code ?? ''))];
}

function listTexts(section: object, prefix = ''): [string, string][] {
  return Object.entries(section).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listTexts(value, `${prefix}${key}.`),
  );
}

it('translates every error code of the server', () => {
  const codes = listServerErrorCodes();

  expect(codes).toContain('not_enough_stock');
  expect(codes.filter((code) => !(code in en.errors))).toEqual([]);
});

it('has no English sentence in the Chinese texts', () => {
  const untranslated = listTexts(zhCN).filter(([, text]) =>
    /[a-z]+ [a-z]+ [a-z]+/.test(text.replace(/\{\{.*?\}\}/g, '')),
  );

  expect(untranslated).toEqual([]);
});
