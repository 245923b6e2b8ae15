import { I18n } from 'i18n-js';

import { HOLIDAY_NAME_SEPARATOR } from '../payroll/holidays';
import type { ItemFields } from '../payroll/types';
import { createDateFormat, type DateFormat } from './dateFormat';
import { en } from './en';
import { HOLIDAY_NAMES } from './en/payroll';
import type { Language } from './language';
import { createNumberFormat, type NumberFormat } from './numberFormat';
import { tr } from './tr';

/** A leaf is a string, or its plural forms, which the `count` parameter selects. */
type KeyPaths<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${KeyPaths<Messages[Key]>}`;
}[keyof Messages & string];

export type TranslationKey = KeyPaths<typeof tr>;

export interface Translator extends NumberFormat, DateFormat {
  language: Language;
  t(key: TranslationKey, parameters?: Record<string, string | number>): string;
  /** `2,5 saat` */
  formatHours(hours: number): string;
  /** `2,5 sa` */
  formatHoursShort(hours: number): string;
  /** `3 gün` */
  formatDayCount(dayCount: number): string;
  formatHolidayName(turkishName: string): string;
  formatCategory(item: Pick<ItemFields, 'kind' | 'category'>): string;
}

const MAX_CACHED_MESSAGE_COUNT = 2_000;

export function createTranslator(language: Language): Translator {
  const i18n = new I18n({ tr, en }, { locale: language });
  const numberFormat = createNumberFormat(language);
  // A lookup in i18n-js is slow, and a calendar repeats the same few for every day.
  const messages = new Map<string, string>();
  const t: Translator['t'] = (key, parameters) => {
    const cacheKey = parameters === undefined ? key : key + JSON.stringify(parameters);
    const message = messages.get(cacheKey) ?? i18n.t<string>(key, parameters);
    if (messages.size >= MAX_CACHED_MESSAGE_COUNT) {
      messages.clear();
    }
    messages.set(cacheKey, message);
    return message;
  };
  const translateHoliday = (name: string): string =>
    language === 'tr' ? name : (HOLIDAY_NAMES[name] ?? name);
  return {
    ...numberFormat,
    ...createDateFormat(language),
    language,
    t,
    formatHours: (hours) => t('common.hours', { count: hours, value: numberFormat.formatNumber(hours) }),
    formatHoursShort: (hours) => t('common.hoursShort', { value: numberFormat.formatNumber(hours) }),
    formatDayCount: (dayCount) => t('common.days', { count: dayCount }),
    formatHolidayName: (turkishName) =>
      turkishName.split(HOLIDAY_NAME_SEPARATOR).map(translateHoliday).join(HOLIDAY_NAME_SEPARATOR),
    formatCategory: ({ kind, category }) => i18n.t(`payroll.${kind}Categories.${category}`),
  };
}
