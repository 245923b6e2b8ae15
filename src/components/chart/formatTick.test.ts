import { createTranslator } from '../../locales/translator';
import { toKurus } from '../../payroll/money';
import { formatTick } from './formatTick';

test.each([
  ['tr', 0, '0'],
  ['tr', 2_500, '2,5B'],
  ['tr', -20_000, '−20B'],
  ['tr', 7_500_000, '7,5Mn'],
  ['en', 60_000, '60K'],
])('formats a tick in %s: %d as %s', (language, lira, expectedText) => {
  expect(formatTick(createTranslator(language), toKurus(lira))).toBe(expectedText);
});
