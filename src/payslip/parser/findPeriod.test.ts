import { createTextPage } from '../../../test/payslipPages';
import { findPeriod } from './findPeriod';
import { readWordRows } from './layout/words';

function findPeriodIn(text: string) {
  return findPeriod(readWordRows(createTextPage(text)));
}

test.each([
  'Ay / Yıl : NİSAN / 2026',
  'Dönem : 04/2026',
  '2026 / 04',
  '04/2026 AYI',
  'Nisan-2026 dönemine ait',
  '2026-NÝSAN AYI BORDROSU',
  'Dönem: 01.04.2026 - 30.04.2026',
  'Ay: 4   Yıl: 2026',
  'Dönem 202604',
  'Pay period: April 2026',
  '01 Nisan 2026 - 30 Nisan 2026',
  '2026 Yılı 4. Ay Bordrosu',
  'Çıkış Tarihi :     Dönem : 04/2026',
  'Sicil No : 2021/12   Dönem : 2026/04',
  'Bordro Tarihi : 30.04.2026',
])('reads "%s"', (text) => {
  expect(findPeriodIn(text)).toBe('2026-04');
});

test('prefers the period to the dates of hire and payment', () => {
  expect(findPeriodIn('İşe Giriş: Ocak 2020\nÖdeme: 05 Mayıs 2026\n04/2026')).toBe('2026-04');
});

test('prefers the period to the date of the payslip', () => {
  expect(findPeriodIn('Bordro Tarihi : 05.05.2026\nNİSAN 2026')).toBe('2026-04');
});

test('does not take a period from a full date', () => {
  expect(findPeriodIn('Basım 15.05.2026')).toBeNull();
});
