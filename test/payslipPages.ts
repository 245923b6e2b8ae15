import type { TextBox, TextPage } from '../src/payslip/types';

const CHARACTER_WIDTH = 6;
const TEXT_HEIGHT = 10;
const ROW_PITCH = 18;

/** Lays out `text` in a monospaced font, one box a word. A `^` at the start of a line raises it to single spacing. */
export function createTextPage(text: string, source: TextPage['source'] = 'textLayer'): TextPage {
  let y = 0;
  const boxes = text.split('\n').flatMap((line) => {
    y += line.startsWith('^') ? TEXT_HEIGHT * 1.15 : ROW_PITCH;
    return [...line.matchAll(/[^\s^]+/g)].map(({ 0: word, index }) => ({
      text: word,
      x: (index + word.length / 2) * CHARACTER_WIDTH,
      y,
      width: word.length * CHARACTER_WIDTH,
      height: TEXT_HEIGHT,
      angle: 0,
    }));
  });
  return { source, boxes };
}

export function rotateBox(box: TextBox, angle: number): TextBox {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { ...box, x: box.x * cos - box.y * sin, y: box.x * sin + box.y * cos, angle };
}

/** March 2026 at 60,000 TRY with 10 overtime hours and an advance. */
export const SAMPLE_PAYSLIP = `
  Dönem : Mart 2026
  Normal Ücret          60.000,00     SGK İşçi Payı      8.960,00
  Fazla Mesai     10     4.000,00     İşsizlik Primi       640,00
  Toplam Kazanç         64.000,00     Gelir Vergisi      3.948,67
  SGK Matrahı           64.000,00     Damga Vergisi        235,06
  GV Matrahı            54.400,00     Avans              5.000,00
  Kümülatif Matrah     156.400,00     Net Ödenen        45.216,27`;

/** The lines of `SAMPLE_PAYSLIP`, in lira. */
export const SAMPLE_LINES = {
  basePay: 60_000,
  overtimeTotal: 4000,
  grossTotal: 64_000,
  sgkBase: 64_000,
  sgkWorker: 8960,
  unemployment: 640,
  taxBase: 54_400,
  cumulativeBaseEnd: 156_400,
  incomeTax: 3948.67,
  stampDuty: 235.06,
  otherDeductions: 5000,
  net: 45_216.27,
};
