import { createTextPage, SAMPLE_LINES, SAMPLE_PAYSLIP } from '../../../../test/payslipPages';
import { readCertainLines } from '../../../../test/readCertainLines';
import { parsePayslips } from '../parsePayslips';

const TAXES_BEFORE_EXEMPTION = SAMPLE_PAYSLIP.replace('3.948,67', '8.160,00').replace('235,06', '485,76');

function readText(text: string, source = 'textLayer') {
  return readCertainLines(createTextPage(text, source));
}

describe('a text layer with wrong arithmetic', () => {
  test.each([
    ['incomeTax', '3.948,67', '4.048,67'],
    ['sgkWorker', '8.960,00', '9.060,00'],
    ['stampDuty', '235,06', '335,06'],
    ['overtimeTotal', ' 4.000,00', ' 4.100,00'],
    ['net', '45.216,27', '45.316,27'],
  ])('reports %s as printed', (key, correctText, misprintedText) => {
    const lines = readText(SAMPLE_PAYSLIP.replace(correctText, misprintedText));

    expect(lines).toEqual({ ...SAMPLE_LINES, [key]: expect.closeTo(SAMPLE_LINES[key] + 100) });
  });
});

describe('recognized text', () => {
  test('is certain where arithmetic confirms it', () => {
    expect(readText(SAMPLE_PAYSLIP, 'ocr')).toEqual(SAMPLE_LINES);
  });

  test.each([
    ['incomeTax', '3.948,67', '3.943,67'],
    ['net', '45.216,27', '46.216,27'],
    ['cumulativeBaseEnd', '156.400,00', '158.400,00'],
    ['overtimeTotal', ' 4.000,00', ' 4.600,00'],
  ])('flags a misread %s', (key, printedText, misreadText) => {
    const [payslip] = parsePayslips(
      [createTextPage(SAMPLE_PAYSLIP.replace(printedText, misreadText), 'ocr')],
      [],
    );

    expect(payslip.lines[key].isUncertain).toBe(true);
  });

  test('identifies a share with an unreadable label by its rate', () => {
    expect(readText(SAMPLE_PAYSLIP.replace('SGK İşçi Payı', 'Xqw Zzvx Pqrw'), 'ocr')).toEqual(SAMPLE_LINES);
  });

  test('does not let a misread exemption confirm the tax derived from it', () => {
    const lines = readText(
      `${TAXES_BEFORE_EXEMPTION}\n  GV İstisnası   4.271,33\n  DV İstisnası     250,70`,
      'ocr',
    );

    expect(lines.incomeTax).toBeUndefined();
  });
});

describe('derived lines', () => {
  test.each([
    ['separate exemptions', 'GV İstisnası   4.211,33\n  DV İstisnası     250,70'],
    ['a combined exemption', 'Asgari Ücret GV+DV İstisnası   4.462,03'],
    ['a combined exemption labelled as one tax', 'Asgari Ücret Vergi İstisnası   4.462,03'],
  ])('subtracts %s from taxes that are printed before it', (_description, exemptionText) => {
    const lines = readText(`${TAXES_BEFORE_EXEMPTION}\n  ${exemptionText}`);

    expect(lines).toEqual({ ...SAMPLE_LINES, taxBeforeExemption: 8160, minWageTaxExemption: 4211.33 });
  });

  test('keeps a tax that is printed after its exemption', () => {
    expect(readText(`${SAMPLE_PAYSLIP}\n  GV İstisnası   4.211,33`).incomeTax).toBe(3948.67);
  });

  test('flags an exemption that exceeds the tax', () => {
    const lines = readText('GV Matrahı      26.203,80\nGV İstisnası     4.211,33\nKalan GV             0,00');

    expect(lines).toEqual({ taxBase: 26_203.8, incomeTax: 0 });
  });

  test('adds the tax base to a cumulative base before the month', () => {
    const text = SAMPLE_PAYSLIP.replace('Kümülatif Matrah     156.400', 'Dev. GV Matrahı      102.000');

    expect(readText(text).cumulativeBaseEnd).toBe(156_400);
  });

  test('recognizes from the tax that a cumulative base excludes the month', () => {
    const lines = readText(`
      Dönem : Nisan 2026
      GV Matrahı             54.400,00
      Kümülatif Matrah      160.000,00
      Hesaplanan GV           9.380,00`);

    expect(lines.cumulativeBaseEnd).toBe(214_400);
  });

  test('reports a negative net pay', () => {
    const text = SAMPLE_PAYSLIP.replace(' 5.000,00', '51.000,00').replace('45.216,27', '  -783,73');

    expect(readText(text).net).toBe(-783.73);
  });
});

describe('earnings that add up to the gross total', () => {
  test('include overtime pay that is small enough to be hours', () => {
    const lines = readText('Normal Ücret    45.000,00\nFazla Mesai        300,00\nToplam Kazanç   45.300,00');

    expect(lines.overtimeTotal).toBe(300);
  });

  test('include paid sick days in the base pay', () => {
    const lines = readText('Normal Ücret    56.000,00\nRaporlu Gün      4.000,00\nToplam Kazanç   60.000,00');

    expect(lines).toEqual({ basePay: 60_000, grossTotal: 60_000 });
  });

  test('exclude a contract salary that is labelled like base pay', () => {
    const lines = readText('Temel Ücret     60.000,00\nNormal Gün      56.000,00\nToplam Kazanç   56.000,00');

    expect(lines.basePay).toBe(56_000);
  });
});

test('flags a sum of deductions that includes an amount which the net pay does not', () => {
  const lines = readText(`${SAMPLE_PAYSLIP}\n  Sağlık Sigortası       1.500,00`);

  expect(lines.otherDeductions).toBeUndefined();
});

test('keeps a recognized gross total that includes an earning paid in kind', () => {
  const text = SAMPLE_PAYSLIP.replace('Toplam Kazanç         64.000', 'Toplam Kazanç         66.000');

  expect(readText(`${text}\n  Ayni Yardım            2.000,00`, 'ocr').grossTotal).toBe(66_000);
});

describe('the absence cut', () => {
  test('is reported when the base pay is printed before it', () => {
    const lines = readText('Normal Ücret    60.000,00\nEksik Gün        4.000,00\nToplam Kazanç   56.000,00');

    expect(lines).toEqual({ basePay: 60_000, absenceCut: 4000, grossTotal: 56_000 });
  });

  test('is left out when the base pay is printed after it', () => {
    const lines = readText('Normal Ücret    56.000,00\nEksik Gün        4.000,00\nToplam Kazanç   56.000,00');

    expect(lines).toEqual({ basePay: 56_000, grossTotal: 56_000 });
  });
});

test('leaves out an unemployment share that is deducted but not printed', () => {
  const { unemployment, ...printedLines } = SAMPLE_LINES;

  expect(readText(SAMPLE_PAYSLIP.replace(/İşsizlik.*/, ''), 'ocr')).toEqual(printedLines);
});

test('detects an SGK share that includes the unemployment share', () => {
  const page = createTextPage(SAMPLE_PAYSLIP.replace(/İşsizlik.*/, '').replace('8.960', '9.600'));

  expect(parsePayslips([page], [])[0].isUnemploymentMerged).toBe(true);
});

test("confirms a retiree's share at 7.5%", () => {
  expect(readText('SGK Matrahı   64.000,00\nSGDP           4.800,00', 'ocr')).toEqual({
    sgkBase: 64_000,
    sgkWorker: 4800,
  });
});
