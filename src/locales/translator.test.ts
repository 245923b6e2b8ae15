import { en } from './en';
import { tr } from './tr';
import { createTranslator } from './translator';

function listPlaceholders(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [...new Set(value.match(/%\{\w+\}/g))].map((placeholder) => `${prefix}${key} ${placeholder}`)
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

test('both languages use the same placeholders in each message', () => {
  expect(listPlaceholders(en).sort()).toEqual(listPlaceholders(tr).sort());
});

test.each([
  ['tr', 2_860_000, '₺28.600,00'],
  ['en', 2_860_000, '₺28,600.00'],
  ['tr', -5, '−₺0,05'],
  ['tr', 1_000_000_000, '₺10.000.000,00'],
])('formats money in %s: %d kuruş as %s', (language, amount, expected) => {
  expect(createTranslator(language).formatMoney(amount)).toBe(expected);
});

test.each([
  ['tr', '%0,759'],
  ['en', '0.759%'],
])('formats the stamp duty rate in %s as %s', (language, expected) => {
  expect(createTranslator(language).formatPercent(0.00759 * 100)).toBe(expected);
});

test('inserts user text with replacement patterns and placeholders unchanged', () => {
  const label = '$& $1 %{label}';

  expect(createTranslator('en').t('common.clearField', { label })).toBe(`Clear ${label}`);
});

test('translates both names of two holidays on one date', () => {
  expect(createTranslator('en').formatHolidayName('Zafer Bayramı / Kurban Bayramı')).toBe(
    'Victory Day / Sacrifice Feast',
  );
});
