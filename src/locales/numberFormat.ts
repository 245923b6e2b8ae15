import type { Kurus } from '../payroll/money';
import type { Language } from './language';

const SEPARATORS = {
  tr: { group: '.', decimal: ',' },
  en: { group: ',', decimal: '.' },
} satisfies Record<Language, { group: string; decimal: string }>;

const MINUS_SIGN = '−';

interface MoneyOptions {
  /** Prefixes a positive amount with a plus sign. */
  showPlus?: boolean;
  /** Rounds to whole lira. */
  hideKurus?: boolean;
}

/** `Intl.NumberFormat` is not used: on iOS, Hermes lacks `formatToParts` and `signDisplay`. */
export interface NumberFormat {
  /** `₺28.600,00` */
  formatMoney(amount: Kurus, options?: MoneyOptions): string;
  /** `28.600,50` or `28.600`, as the initial text of an amount field. */
  formatAmountInput(amount: Kurus): string;
  /** `2,5`, with no trailing zeros and at most three decimals. */
  formatNumber(value: number): string;
  /** `%14` in Turkish and `14%` in English, for a `percent` of 14. */
  formatPercent(percent: number): string;
}

export function createNumberFormat(language: Language): NumberFormat {
  const { group, decimal } = SEPARATORS[language];
  const groupDigits = (digits: number | string): string => String(digits).replace(/\B(?=(\d{3})+$)/g, group);

  function formatMagnitude(amount: Kurus, hideKurus: boolean): string {
    if (hideKurus) {
      return groupDigits(Math.round(amount / 100));
    }
    return groupDigits(Math.floor(amount / 100)) + decimal + String(amount % 100).padStart(2, '0');
  }

  function formatNumber(value: number): string {
    const [integerDigits = '', fractionDigits] = String(Math.round(Math.abs(value) * 1000) / 1000).split('.');
    const fraction = fractionDigits === undefined ? '' : decimal + fractionDigits;
    return (value < 0 ? MINUS_SIGN : '') + groupDigits(integerDigits) + fraction;
  }

  return {
    formatMoney(amount, { showPlus = false, hideKurus = false } = {}) {
      const plusSign = showPlus && amount > 0 ? '+' : '';
      return `${amount < 0 ? MINUS_SIGN : plusSign}₺${formatMagnitude(Math.abs(amount), hideKurus)}`;
    },
    formatAmountInput: (amount) => formatMagnitude(amount, amount % 100 === 0),
    formatNumber,
    formatPercent: (percent) =>
      language === 'tr' ? `%${formatNumber(percent)}` : `${formatNumber(percent)}%`,
  };
}
