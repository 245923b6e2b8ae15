/** The March 2027 payslip of the `typical` demo records, with 4 hours of overtime missing. */
export const SAMPLE_PAYSLIP_ROWS: [label: string, value: string][] = [
  ['Dönem', 'Mart 2027'],
  ['Normal Kazanç', '65.250,00'],
  ['Fazla Mesai', '6.300,00'],
  ['Prim', '4.000,00'],
  ['Toplam Kazanç', '75.550,00'],
  ['SGK Matrahı', '75.550,00'],
  ['SGK İşçi Payı', '10.577,00'],
  ['İşsizlik Primi', '755,50'],
  ['Gelir Vergisi Matrahı', '64.217,50'],
  ['Gelir Vergisi', '4.154,46'],
  ['Damga Vergisi', '247,31'],
  ['Avans', '5.000,00'],
  ['Net Ödenen', '54.815,73'],
];
