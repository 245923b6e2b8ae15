import { expect, fillField, tap } from './fixtures';

/** Goes from the Month screen to the form of a new earning, and fills in its category and amount. */
export async function enterEarning(page, categoryName, amount) {
  await tap(page, 'Ek ödeme ve kesintiler');
  await tap(page, 'Ek ödeme ekle');
  await tap(page, categoryName, 'radio');
  await fillField(page, 'Tutar', amount);
}

/** Saves the open form and waits until it has closed. */
export async function saveForm(page, buttonName = 'Kaydet') {
  await tap(page, buttonName);
  await expect(page.getByRole('button', { name: buttonName, exact: true })).toBeHidden();
}

/** Closes the month that the Month screen shows, and stays on its result. */
export async function finishMonth(page) {
  await tap(page, 'Hesapla ve bitir');
  await tap(page, 'Ayı bitir');
  await expect(page.getByRole('button', { name: 'Yeniden aç' })).toBeVisible();
}

/** Reopens the month that the Month screen shows, and returns there. */
export async function reopenMonth(page) {
  await tap(page, 'Hesabı gör');
  await tap(page, 'Yeniden aç');
  await expect(page.getByRole('button', { name: 'Ayı bitir' })).toBeVisible();
  await tap(page, /^Geri$/);
}
