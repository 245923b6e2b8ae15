import { parsePrintedAmount } from './parseNumber';

test.each([
  '12.345,67',
  '12,345.67',
  '12345.67',
  '12345,67',
  '₺12.345,67',
  '12.345,67TL',
  '12.345,67G',
  '12.345,67-',
  '(12.345,67)',
  'l2.345,67',
])('reads %s', (word) => {
  expect(parsePrintedAmount(word)).toBe(1_234_567);
});

test('reads an amount without a lira part', () => {
  expect(parsePrintedAmount(',00')).toBe(0);
});

test('reads whole lira with a thousands separator', () => {
  expect(parsePrintedAmount('45.000')).toBe(4_500_000);
});

test.each(['12345678950', '05510', '01.03.2021', '03.2026', '%14,00', '0,759', '(30G)', '12345678950,00'])(
  'does not read %s as an amount',
  (word) => {
    expect(parsePrintedAmount(word)).toBeUndefined();
  },
);
