import { createMonthKey, type MonthKey } from '../../payroll/dates';
import { foldText } from './labels/foldText';
import type { Span } from './layout/rows';
import { findMinimum } from './layout/statistics';

/** Folded month names, tolerating a blank or misread `İ`, `Ş` and `Ğ`. */
const MONTH_NAMES = [
  'ocak|oca|january|jan',
  's?ubat|sub|february|feb',
  'mart|march|mar',
  'n[iyl1 ]?san|nis|april|apr',
  'may[il1]s|may',
  'haz[iyl1 ]?ran|haz|june|jun',
  'temmuz|tem|july|jul',
  'a[gd ]?ustos|agu|august|aug',
  'eylul|eyl|september|sep',
  'ek[iyl1 ]?m|eki|october|oct',
  'kas[il1]m|kas|november|nov',
  'aral[il1]k|ara|december|dec',
];
const MONTH_NAME_PATTERNS = MONTH_NAMES.map((names) => new RegExp(`^(?:${names})$`));

const NAME = `(?<month>${MONTH_NAMES.join('|')})`;
const NUMBER = '(?<month>0?[1-9]|1[0-2])';
const YEAR = '(?<year>20[1-3]\\d)';
const NUMBER_OR_NAME = '(?<month>\\d\\d?|[a-z]+)';
const FULL_DATE = `\\d\\d?[ ./-]${NUMBER_OR_NAME}[ ./-]${YEAR}`;
const SEPARATOR = ' ?[-/.] ?';
const NOT_AFTER_DAY = '(?<![\\d.,]|\\d ?[-/.] ?)';

/** In order of reliability. */
const PERIOD_PATTERNS = [
  `(?<![a-z]|(?:^|\\s)\\d\\d?[ ./-])${NAME}(?: ayi)?\\W{0,3}(?:yili?\\W{0,3})?${YEAR}(?!\\d)`,
  `(?<![\\d./-])${YEAR}(?: yili)?\\W{0,3}(?:(?:ayi?|donemi?)\\W{0,3})?${NAME}(?![a-z])`,
  `\\b0?1[ ./-]${NUMBER_OR_NAME}[ ./-]${YEAR}\\W{1,5}(?:2[89]|3[01])[ ./-]\\k<month>[ ./-]\\k<year>`,
  `${NOT_AFTER_DAY}${NUMBER}${SEPARATOR}${YEAR}(?![\\d,])`,
  `${NOT_AFTER_DAY}${YEAR}${SEPARATOR}${NUMBER}(?!\\d|${SEPARATOR}\\d)`,
  `\\bayi?\\W{1,3}${NUMBER} .{0,20}?yili?\\W{1,3}${YEAR}`,
  `\\byili?\\W{1,3}${YEAR} .{0,20}?(?:ayi?|donemi?)\\W{1,3}${NUMBER}(?!\\d)`,
  `donemi?\\W{1,3}${YEAR} ?(?<month>0[1-9]|1[0-2])(?!\\d)`,
  `${YEAR} yili ${NUMBER}\\.? ayi?\\b`,
  `donemi?\\W{1,4}${FULL_DATE}`,
].map((source) => new RegExp(source, 'g'));
/** A fallback, since a payslip may be dated in the month after its period. */
const PAYSLIP_DATE_PATTERN = new RegExp(`bordro tar[a-z]*\\W{1,4}${FULL_DATE}`, 'g');

const PERIOD_LABEL_PATTERN = /donem|bordro|pusula|\bayi?\b|period|month/;
const OTHER_DATE_LABEL_PATTERN =
  /(?:giris|cikis|dogum|kidem|baslama|basim|odeme tar|yazdir|onceki|(?:sicil|dosya) no(?=\W*$))\D{0,16}$/;
/** A date label without a value, such as `Çıkış Tarihi`, followed by the period's label. */
const EMPTY_DATE_FIELD_PATTERN = /tarihi?\W+(?:donem|ay\b)\D*$/;

function parseMonthNumber(text: string): number {
  return /\d/.test(text) ? Number(text) : MONTH_NAME_PATTERNS.findIndex((pattern) => pattern.test(text)) + 1;
}

function isOtherDate(precedingText: string): boolean {
  return OTHER_DATE_LABEL_PATTERN.test(precedingText) && !EMPTY_DATE_FIELD_PATTERN.test(precedingText);
}

/** Returns the month of the most reliable match of `patterns`. Any match in a line with a period label wins. */
function findMonth(lines: string[], patterns: RegExp[]): MonthKey | null {
  const candidates = lines.flatMap((line) => {
    const labelCost = PERIOD_LABEL_PATTERN.test(line) ? 0 : patterns.length;
    return patterns.flatMap((pattern, patternIndex) =>
      [...line.matchAll(pattern)]
        .filter(({ index }) => !isOtherDate(line.slice(0, index)))
        .map(({ groups }) => ({
          year: Number(groups?.year),
          monthNumber: parseMonthNumber(groups?.month ?? ''),
          cost: labelCost + patternIndex,
        })),
    );
  });
  const validCandidates = candidates.filter(({ monthNumber }) => monthNumber >= 1 && monthNumber <= 12);
  const period = findMinimum(validCandidates, ({ cost }) => cost);
  return period ? createMonthKey(period.year, period.monthNumber) : null;
}

/** Returns the month that the payslip is for, as opposed to the dates of hire, payment and printing. */
export function findPeriod(wordRows: Span[][]): MonthKey | null {
  const lines = wordRows
    .map((words) => foldText(words.map((word) => word.text).join(' ')))
    .filter((line) => /20\d\d/.test(line));
  return findMonth(lines, PERIOD_PATTERNS) ?? findMonth(lines, [PAYSLIP_DATE_PATTERN]);
}
