import { formatCsv } from './csv';

function formatCell(cell) {
  return formatCsv([[cell]]).slice(1, -2);
}

test('starts with a byte order mark, separates with semicolons and ends rows with CRLF', () => {
  expect(formatCsv([['Şubat', null, 2], ['İzin']])).toBe('\uFEFFŞubat;;2\r\nİzin\r\n');
});

test.each([
  [{ amount: 1_000_000_005 }, '10000000,05'],
  [{ amount: -225_000 }, '-2250,00'],
  [2.5, '2,5'],
  [{ date: '2027-03-02' }, '02.03.2027'],
])('writes %j as a value that Turkish Excel converts', (cell, expectedText) => {
  expect(formatCell(cell)).toBe(expectedText);
});

test.each([
  ['a;b', '"a;b"'],
  ['"gece"', '"""gece"""'],
  ['a\nb', '"a\nb"'],
])('quotes %j', (text, expectedText) => {
  expect(formatCell(text)).toBe(expectedText);
});

test.each([
  ['=1+1', "'=1+1"],
  ['+90 555', "'+90 555"],
  ['-2 saat', "'-2 saat"],
  ['@SUM(A1)', "'@SUM(A1)"],
  [' =1+1', "' =1+1"],
  ['a,=1+1', `"a,'=1+1"`],
])('keeps %j from being a formula', (text, expectedText) => {
  expect(formatCell(text)).toBe(expectedText);
});

test.each(['1/2', '007', '08:00-18:00'])('keeps %j from being a number or a date', (text) => {
  expect(formatCell(text)).toBe(`'${text}`);
});

test('leaves ordinary text unchanged', () => {
  expect(formatCell('2 saat - gece')).toBe('2 saat - gece');
});
