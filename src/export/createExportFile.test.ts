import {
  createAbsenceDay,
  createItem,
  createOvertimeDay,
  createRecords,
} from '../../dev/demo/recordBuilders';
import { TEST_CONTEXT } from '../../test/testContext';
import { createTranslator } from '../locales/translator';
import { Ledger } from '../payroll/ledger';
import { sumBy, toKurus } from '../payroll/money';
import { createExportFile } from './createExportFile';

const MARCH = { month: '2027-03' };
const YEAR = { year: 2027 };
const FIELDS = {
  days: [createOvertimeDay('2027-03-02', 2.5), createAbsenceDay('2027-03-17', 'sick')],
  items: [createItem(1, '2027-03'), createItem(2, '2027-03', { kind: 'deduction', category: 'advance' })],
};

function createContent(period, format, fields = FIELDS) {
  const ledger = new Ledger(createRecords(fields), TEST_CONTEXT.tables);
  const context = { translator: createTranslator('tr'), ledger, today: TEST_CONTEXT.today };
  return createExportFile(context, period, format).content;
}

function readCsvRows(period, fields = FIELDS) {
  return createContent(period, 'csv', fields)
    .trim()
    .split('\r\n')
    .map((line) => line.split(';'));
}

function parseAmount(text = '') {
  return toKurus(Number(text.replace(',', '.')));
}

function createTextFields(text) {
  return {
    days: [{ ...createOvertimeDay('2027-03-02', 1), note: text }],
    items: [createItem(1, '2027-03', { label: text })],
  };
}

describe('month CSV', () => {
  test('has an amount column that adds up to the net amount', () => {
    const rows = readCsvRows(MARCH);
    const headerIndex = rows.findIndex(([label]) => label === 'Kalem');
    const netIndex = rows.findIndex(([label]) => label === 'Net ele geçen');

    const sum = sumBy(rows.slice(headerIndex + 1, netIndex), (row) => parseAmount(row[2]));
    expect(sum).toBe(parseAmount(rows[netIndex][3]));
  });

  test.each([
    ['overtime', '02.03.2027;Sal;Çalıştı;2,5;Hafta içi;;'],
    ['a work day without an entry', '03.03.2027;Çar;Çalıştı;;;;'],
    ['the weekly rest day', '07.03.2027;Paz;Hafta tatili;;;;'],
    ['a half-day holiday', '08.03.2027;Pzt;Çalıştı;;;Ramazan Bayramı Arifesi (yarım gün);'],
    ['a full holiday', '09.03.2027;Sal;Resmî tatil;;;Ramazan Bayramı;'],
    ['a sick day', '17.03.2027;Çar;Raporlu;;;;'],
    ['a future day', '23.03.2027;Sal;;;;;'],
  ])('has a timesheet row for %s', (_, expectedLine) => {
    expect(readCsvRows(MARCH)).toContainEqual(expectedLine.split(';'));
  });

  test('omits overtime before the employment start, as the result does', () => {
    const rows = readCsvRows(MARCH, { ...FIELDS, profile: { employmentStart: '2027-03-15' } });

    expect(rows).toContainEqual(['02.03.2027', 'Sal', 'İşe girişten önce', '', '', '', '']);
  });

  test('keeps a note and a label from being formulas', () => {
    const cells = readCsvRows(MARCH, createTextFields('=1+1')).flat();

    expect(cells.filter((cell) => cell.includes('=1+1'))).toEqual(["'=1+1", "'=1+1"]);
  });
});

describe('year CSV', () => {
  test('has one row per started month and a total', () => {
    expect(readCsvRows(YEAR).map((row) => row.slice(0, 3).join())).toEqual([
      'Yıl,Ay,Durum',
      '2027,Ocak,Tahmini',
      '2027,Şubat,Tahmini',
      '2027,Mart,Açık',
      '2027,Toplam,',
    ]);
  });

  test('has a total row that is the sum of each column', () => {
    const [, ...rows] = readCsvRows(YEAR).map((row) => row.slice(3).map(parseAmount));
    const totals = rows.pop();

    expect(totals).toEqual(totals.map((_, index) => sumBy(rows, (row) => row[index])));
  });
});

describe('PDF source', () => {
  test('escapes a note and a label', () => {
    const source = createContent(MARCH, 'pdf', createTextFields('<img src=x>'));

    expect(source.match(/.{0,5}img src/g)).toEqual(['&#60;img src', '&#60;img src']);
  });

  test('has only the timesheet for a month without tax tables', () => {
    const source = createContent({ month: '2023-05' }, 'pdf');

    expect(source.match(/<h2>.*<\/h2>/g)).toEqual(['<h2>Puantaj · Mayıs 2023</h2>']);
  });

  test('shows the net total of the year', () => {
    expect(createContent(YEAR, 'pdf', {})).toContain('<strong>₺162.182,10</strong>');
  });
});
