// Hermes lacks Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';

import { formatDate } from '@/lib/dates';
import { formatNumber } from '@/lib/numbers';
import { formatProcess } from '@/lib/processes';
import { formatUnit } from '@/lib/units';

import { en } from './locales/en';
import { zhCN } from './locales/zh-CN';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en }, zh: { translation: zhCN } },
  initAsync: false,
  // React Native renders text literally.
  interpolation: { escapeValue: false },
});

// Formats for the raw parameters of errors and activity entries, as in `{{shipDate, day}}`.
i18n.services.formatter?.add('day', formatDate);
i18n.services.formatter?.add('decimal', (value: string | number) => formatNumber(value));
i18n.services.formatter?.add('money', (value: string) => formatNumber(value, 4, value.split('.')[1]?.length));
i18n.services.formatter?.add('unit', formatUnit);
i18n.services.formatter?.add('process', formatProcess);

export { i18n };
