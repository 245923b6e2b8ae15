import { closeMonths, createRecords } from '../dev/demo/recordBuilders';
import { calculateForecast, listForecastMonths } from '../src/payroll/forecast';
import { Ledger } from '../src/payroll/ledger';
import { BUNDLED_TAX_TABLES } from '../src/payroll/taxTables';
import { TEST_CONTEXT } from './testContext';

/** Returns a ledger of `createRecords(recordFields)` with `closed` months closed. */
export function createLedger({ closed = [], ...recordFields } = {}) {
  return new Ledger(closeMonths(createRecords(recordFields), closed, TEST_CONTEXT), BUNDLED_TAX_TABLES);
}

/** Returns the forecast of `createLedger(ledgerFields)` from April 2027, with its months by key. */
export function createForecast({ scenario, monthCount = 12, ...ledgerFields } = {}) {
  const ledger = createLedger(ledgerFields);
  const forecast = calculateForecast(
    ledger,
    listForecastMonths(ledger, TEST_CONTEXT.today, monthCount),
    scenario,
  );
  return { ...forecast, byMonth: Object.fromEntries(forecast.months.map((row) => [row.month, row])) };
}
