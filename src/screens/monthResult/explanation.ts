import type { Translator } from '../../locales/translator';
import type { Kurus } from '../../payroll/money';

export interface Explanation {
  /** The formula in words. */
  rule: string;
  /** The formula with the user's own numbers. */
  steps: string[];
}

export function formatEquation({ formatMoney }: Translator, expression: string, result: Kurus): string {
  return `${expression} =\u00A0${formatMoney(result)}`;
}

/** Formats `first + second − third = result`, leaving out later terms that are zero. */
export function formatSum(
  translator: Translator,
  [firstTerm = 0, ...laterTerms]: Kurus[],
  result: Kurus,
): string {
  const { formatMoney } = translator;
  const laterTexts = laterTerms
    .filter((term) => term !== 0)
    .map((term) => ` ${term < 0 ? '−' : '+'}\u00A0${formatMoney(Math.abs(term))}`);
  return formatEquation(translator, formatMoney(firstTerm) + laterTexts.join(''), result);
}
