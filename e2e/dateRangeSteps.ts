import { fillField } from './fixtures';

const LONG_PRESS_DURATION_MS = 900;

/** Opens the date range screen with a long press on `firstDate` in the calendar, and enters `lastDate`. */
export async function enterDateRange(page, { t, formatDayTitle }, firstDate, lastDate) {
  await page
    .getByRole('button', { name: new RegExp(`^${formatDayTitle(firstDate)}`) })
    .click({ delay: LONG_PRESS_DURATION_MS });
  await fillField(page, t('dateRange.lastDate'), lastDate);
}
