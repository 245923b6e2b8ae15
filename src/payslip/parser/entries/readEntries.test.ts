import { createTextPage, SAMPLE_LINES, SAMPLE_PAYSLIP } from '../../../../test/payslipPages';
import { readCertainLines } from '../../../../test/readCertainLines';

function readText(text: string) {
  return readCertainLines(createTextPage(text));
}

test('reads several label and value pairs on a line', () => {
  expect(readText(SAMPLE_PAYSLIP)).toEqual(SAMPLE_LINES);
});

test('reads two header rows above two value rows, skipping empty cells', () => {
  const lines = readText(`
    Adı Soyadı    Eksik Gün   Nor.Kazanç    AGİ    Top.Kazanç     SSK M.    SSK İşveren
       SSK İşçi       G.V.M       Kalan GV    Damga V     N.Ödenen
    Örnek Çalışan              60.000,00            64.000,00   64.000,00     13.920,00
        8.960,00    54.400,00     3.948,67     235,06    50.216,27`);

  expect(lines).toMatchObject({
    basePay: 60_000,
    sgkBase: 64_000,
    sgkWorker: 8960,
    incomeTax: 3948.67,
    net: 50_216.27,
  });
});

test('reads headers that wrap over several lines', () => {
  const lines = readText(`
      Brüt        SGK       Gelir Vergisi     Gelir       Net
^    Toplam    İşçi Payı       Matrahı       Vergisi     Ödenen
   64.000,00    8.960,00      54.400,00      3.948,67   50.216,27`);

  expect(lines).toEqual({
    grossTotal: 64_000,
    sgkWorker: 8960,
    taxBase: 54_400,
    incomeTax: 3948.67,
    net: 50_216.27,
  });
});

test('qualifies repeated labels by the merged cell beside them', () => {
  const lines = readText(`
                Matrah                  64.000,00
    SİGORTA     İşçi Prim Tutarı         9.060,00
                İşveren Prim Tutarı     13.920,00
                Önceki Ay Matrah       102.000,00
    VERGİ       Matrah                  54.400,00
                Gelir Vergisi            3.948,67`);

  expect(lines).toMatchObject({ sgkBase: 64_000, sgkWorker: 9060, taxBase: 54_400 });
});

test('takes the worker column of a grid, not its rates or the employer column', () => {
  const lines = readText(`
    KESİNTİ            %       İŞÇİ       %     İŞVEREN
    SGK Primi      14,00   8.960,00   21,75   13.920,00
    İşsizlik        1,00     640,00    2,00    1.280,00`);

  expect(lines).toEqual({ sgkWorker: 8960, unemployment: 640 });
});

test('separates a base and both shares in a row without headers', () => {
  expect(readText('SGK     64.000,00    8.960,00    13.920,00')).toEqual({
    sgkBase: 64_000,
    sgkWorker: 8960,
  });
});

test('reads a matrix whose columns are the subjects', () => {
  const lines = readText(`
                     SGK    Gelir Vergisi    Damga Vergisi
    Matrah     64.000,00        54.400,00        64.000,00
    Kesilen     8.960,00         3.948,67           235,06`);

  expect(lines).toEqual({
    sgkBase: 64_000,
    sgkWorker: 8960,
    taxBase: 54_400,
    incomeTax: 3948.67,
    stampDuty: 235.06,
  });
});

test('sums the base pay from a transposed day table', () => {
  const lines = readText(`
             Normal Gün    Hafta Tatili    Genel Tatil
    Gün           25,00            4,00           1,00
    Tutar     50.000,00        8.000,00       2.000,00`);

  expect(lines).toEqual({ basePay: 60_000 });
});

test('joins a label that wraps in its cell', () => {
  const lines = readText(`
    Gelir Vergisi      54.400,00
^   Matrahı
    Damga Vergisi         235,06`);

  expect(lines).toEqual({ taxBase: 54_400, stampDuty: 235.06 });
});

test('keeps hours apart from the amount after them', () => {
  expect(readText('Normal Ücret    60.000,00\nFazla Mesai     2 800,00').overtimeTotal).toBe(800);
});

test('reads a space as the thousands separator when the page has no other', () => {
  expect(readText('Normal Ücret    60 000,00\nFazla Mesai     2 800,00').overtimeTotal).toBe(2800);
});

test('does not read overtime hours as overtime pay', () => {
  expect(readText('Fazla Mesai     12,50\nNet Ödenen      50.216,27')).toEqual({ net: 50_216.27 });
});

test('reads an unformatted number that arithmetic confirms', () => {
  expect(readText(SAMPLE_PAYSLIP.replace('8.960,00', '    8960'))).toEqual(SAMPLE_LINES);
});
