import fc from 'fast-check';

import { createTextPage, SAMPLE_LINES, SAMPLE_PAYSLIP } from '../../../test/payslipPages';
import { readCertainLines } from '../../../test/readCertainLines';
import { parsePayslips } from './parsePayslips';

const OTHER_WORKER_PAYSLIP = SAMPLE_PAYSLIP.replaceAll('64.000', '74.000').replace('45.216', '52.216');

function parseTexts(...texts: string[]) {
  return parsePayslips(
    texts.map((text) => createTextPage(text)),
    [],
  );
}

describe('pages', () => {
  test('returns nothing for a page without amounts', () => {
    expect(parseTexts('Ücret Bordrosu Mart 2026')).toEqual([]);
  });

  test('separates payslips of different months', () => {
    const payslips = parseTexts(SAMPLE_PAYSLIP, SAMPLE_PAYSLIP.replace('Mart', 'Nisan'));

    expect(payslips).toMatchObject([
      { month: '2026-03', pageIndexes: [0] },
      { month: '2026-04', pageIndexes: [1] },
    ]);
  });

  test.each([
    ['on two pages', [SAMPLE_PAYSLIP, OTHER_WORKER_PAYSLIP]],
    ['one above the other', [SAMPLE_PAYSLIP + OTHER_WORKER_PAYSLIP]],
    [
      'side by side',
      [
        SAMPLE_PAYSLIP.split('\n')
          .map((line, index) => line.padEnd(70) + OTHER_WORKER_PAYSLIP.split('\n')[index])
          .join('\n'),
      ],
    ],
  ])('separates two workers %s', (_arrangement, texts) => {
    expect(parseTexts(...texts).map(({ lines }) => lines.net?.amount)).toEqual([4_521_627, 5_221_627]);
  });

  test('joins a continuation page to its payslip', () => {
    const rows = SAMPLE_PAYSLIP.split('\n');

    const payslips = parseTexts(rows.slice(0, 5).join('\n'), rows.slice(5).join('\n'));

    expect(payslips).toEqual([{ ...parseTexts(SAMPLE_PAYSLIP)[0], pageIndexes: [0, 1] }]);
  });

  test('counts the items of a duplicate copy once', () => {
    expect(parseTexts(SAMPLE_PAYSLIP + SAMPLE_PAYSLIP)).toEqual(parseTexts(SAMPLE_PAYSLIP));
  });
});

describe('repeated amounts', () => {
  test.each([
    ['otherDeductions', 'Avans      2.500,00\nAvans      2.500,00'],
    [
      'overtimeTotal',
      'Normal Ücret    60.000,00\nFM %50           2.500,00\nFM %100          2.500,00\nToplam Kazanç   65.000,00',
    ],
  ])('add up in %s when they are listed together', (key, text) => {
    expect(readCertainLines(createTextPage(text))[key]).toBe(5000);
  });

  test('count once when a summary repeats an item', () => {
    const page = createTextPage('Avans         2.500,00\nNet Ödenen   47.716,27\nAvans         2.500,00');

    expect(readCertainLines(page).otherDeductions).toBe(2500);
  });
});

describe('unmatched lines', () => {
  test('lists an unknown label with its amount', () => {
    const [payslip] = parseTexts(`${SAMPLE_PAYSLIP}\n  Kreş Katkısı:          1.250,00`);

    expect(payslip.unmatchedLines).toEqual([
      { label: 'Kreş Katkısı', normalizedLabel: 'kres katkisi', amount: 125_000 },
    ]);
  });

  test.each([
    ['a labelled name', 'Adı Soyadı : Teoman Karabulut\n  Teoman Karabulut       1.250,00'],
    ['a common given name', 'Ayşe Karabulut         1.250,00'],
    ['a name beside a national ID', '12345678950   Teoman Karabulut       1.250,00'],
    ['an IBAN', 'Vakıf TR33 0006 1005 1978 6457 8413 26      1.250,00'],
  ])('never lists %s', (_description, text) => {
    expect(parseTexts(`${SAMPLE_PAYSLIP}\n  ${text}`)[0].unmatchedLines).toEqual([]);
  });
});

describe('remembered mappings', () => {
  test('give an unknown label its line', () => {
    const page = createTextPage('Cebe Giren     45.216,27');

    expect(readCertainLines(page, [{ normalizedLabel: 'cebe giren', lineKey: 'net' }])).toEqual({
      net: 45_216.27,
    });
  });

  test('override the built-in meaning of a label', () => {
    const page = createTextPage('Net Ödenen     45.216,27\nİkramiye       44.000,00');

    expect(readCertainLines(page, [{ normalizedLabel: 'ikramiye', lineKey: 'net' }])).toEqual({
      net: 44_000,
    });
  });

  test('add a mapped deduction to the recognized ones', () => {
    const page = createTextPage(`${SAMPLE_PAYSLIP}\n  Kantin      450,00`);

    expect(readCertainLines(page, [{ normalizedLabel: 'kantin', lineKey: 'otherDeductions' }])).toEqual({
      ...SAMPLE_LINES,
      otherDeductions: 5450,
    });
  });
});

test('returns integer amounts for arbitrary positioned text', () => {
  const coordinate = fc.oneof({ arbitrary: fc.integer({ min: 0, max: 400 }), weight: 20 }, fc.double());
  const phrases = SAMPLE_PAYSLIP.split(/\s{2,}/);
  const box = fc.record({
    text: fc.oneof(
      { arbitrary: fc.constantFrom(...phrases, 'Matrah', 'SGK', 'Toplam'), weight: 5 },
      fc.string({ unit: 'binary' }),
    ),
    x: coordinate,
    y: coordinate,
    width: fc.oneof(fc.constant(50), coordinate),
    height: fc.oneof({ arbitrary: fc.constant(10), weight: 9 }, coordinate),
    angle: fc.oneof({ arbitrary: fc.constantFrom(0, undefined), weight: 9 }, fc.double()),
  });
  const page = fc.record({
    source: fc.constantFrom('textLayer', 'ocr'),
    boxes: fc.array(box, { maxLength: 120, size: 'max' }),
  });

  fc.assert(
    fc.property(fc.array(page, { maxLength: 3 }), (pages) =>
      parsePayslips(pages, [])
        .flatMap(({ lines, unmatchedLines }) => [...Object.values(lines), ...unmatchedLines])
        .every(({ amount }) => Number.isSafeInteger(amount)),
    ),
    { seed: 5, numRuns: 300 },
  );
});

test('returns integer amounts for arbitrary tables of payslip labels', () => {
  const amount = fc.integer({ min: 0, max: 9_000_000 }).map((kurus) => (kurus / 100).toFixed(2));
  const cell = fc.oneof(
    amount,
    fc.constantFrom('Matrah', 'SGK İşçi', 'Net Ödenen', 'Gelir Vergisi', 'Toplam Kazanç', ''),
  );
  const row = fc.array(cell, { maxLength: 8 }).map((cells) => cells.map((text) => text.padEnd(16)).join(''));

  fc.assert(
    fc.property(fc.array(row, { maxLength: 30, size: 'max' }), (rows) =>
      parseTexts(rows.join('\n'))
        .flatMap(({ lines }) => Object.values(lines))
        .every(({ amount }) => Number.isSafeInteger(amount)),
    ),
    { seed: 5, numRuns: 200 },
  );
});
