import { parseAmount, parseDecimal, parseSignedAmount } from './parseNumber';

test.each([
  ['7.100', 710_000],
  ['7,100', 710_000],
  ['45000', 4_500_000],
  ['45.000,50', 4_500_050],
  ['45,000.50', 4_500_050],
  ['45 000 TL', 4_500_000],
  ['45\u00A0000,5tl', 4_500_050],
  ['₺ 1.250.000', 125_000_000],
  ['45000.5', 4_500_050],
  ['45.000,', 4_500_000],
  ['45.000,-TL', 4_500_000],
  ['45.000 TRY', 4_500_000],
  ['\u200E45.000,00\n', 4_500_000],
  ['٤٥٠٠٠٫٥', 4_500_050],
  ['۴۵۰۰۰', 4_500_000],
  [',50', 50],
  ['0', 0],
])('reads the amount %j as %d kuruş', (text, expected) => {
  expect(parseAmount(text)).toEqual({ value: expected });
});

test.each([
  ['', 'empty'],
  [' TL', 'empty'],
  ['-500', 'negative'],
  ['45.000,505', 'tooManyDecimals'],
  ['45000.500', 'tooManyDecimals'],
  ['0,500', 'tooManyDecimals'],
  ['45.000.50', 'invalid'],
  ['4.50.000', 'invalid'],
  ['1250 50', 'invalid'],
  ['45 TL 50', 'invalid'],
  ['45bin', 'invalid'],
  ['1e5', 'invalid'],
  [',', 'invalid'],
])('refuses the amount %j as %s', (text, expected) => {
  expect(parseAmount(text)).toEqual({ error: expected });
});

test.each([
  ['1.250,50', 125_050],
  ['-1.250,50', -125_050],
  ['−₺1,250.50', -125_050],
  ['₺ - 500', -50_000],
  ['-0', 0],
])('reads the signed amount %j as %d kuruş', (text, expected) => {
  expect(parseSignedAmount(text)).toEqual({ value: expected });
});

test.each([
  ['-', 'invalid'],
  ['--500', 'invalid'],
  ['-1250 50', 'invalid'],
  ['-0,500', 'tooManyDecimals'],
])('refuses the signed amount %j as %s', (text, expected) => {
  expect(parseSignedAmount(text)).toEqual({ error: expected });
});

test.each([
  ['0,53', 0.53],
  ['0.53', 0.53],
  ['1,500', 1.5],
  ['7,5 saat', 7.5],
  [' 7, 5 ', 7.5],
  ['١٫٥', 1.5],
  ['×2', 2],
  ['%3', 3],
])('reads the decimal %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toEqual({ value: expected });
});

test.each([
  ['1,255', 'tooManyDecimals'],
  ['2:30', 'invalid'],
  ['1 5', 'invalid'],
  ['1 saat 5', 'invalid'],
  ['-1', 'negative'],
])('refuses the decimal %j as %s', (text, expected) => {
  expect(parseDecimal(text)).toEqual({ error: expected });
});
