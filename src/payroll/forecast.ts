import { type DateKey, getMonthKey, getYear, type MonthKey, shiftMonth } from './dates';
import { type ForecastCause, listEntryCauses, listSalaryCauses } from './forecastCauses';
import { Ledger } from './ledger';
import { applyRate, type Kurus, sumBy } from './money';
import { findSubstituteTableYear, projectTaxTables } from './projectedTables';
import type { TaxTables } from './taxTables';
import type { MonthInput, OvertimeType, PayrollRecords, Salary } from './types';
import { applyWorkPattern, getWorkPattern, type WorkPattern } from './workPattern';

export const MAX_FORECAST_MONTH_COUNT = 12;

/** Assumptions that the user tries without saving them. */
export interface Scenario {
  /** Raises every salary from `raiseMonth` on, scheduled raises included. */
  raisePercent: number;
  raiseMonth: MonthKey;
  /** Replaces the average monthly hours. */
  overtimeHours: Record<OvertimeType, number>;
}

export interface ForecastMonth {
  month: MonthKey;
  salary: Salary;
  gross: Kurus;
  net: Kurus;
  /** The difference from the previous month; 0 in the first month. */
  netChange: Kurus;
  causes: ForecastCause[];
  /** The year of the tables used, when the month's year has none. */
  substituteTableYear: number | null;
}

export interface Forecast {
  months: ForecastMonth[];
  totalNet: Kurus;
  pattern: WorkPattern;
}

/** A ledger whose month inputs pass through `adjustInput`, so that the chain of months runs on the forecast. */
class ForecastLedger extends Ledger {
  constructor(
    records: PayrollRecords,
    tables: TaxTables,
    private readonly adjustInput: (input: MonthInput) => MonthInput,
  ) {
    super(records, tables);
  }

  override createInput(month: MonthKey): MonthInput | undefined {
    const input = super.createInput(month);
    return input && this.adjustInput(input);
  }
}

/** Lists the months after the current one, or from the month of hire if that is later. */
export function listForecastMonths({ hireMonth }: Ledger, today: DateKey, monthCount: number): MonthKey[] {
  const nextMonth = shiftMonth(getMonthKey(today), 1);
  const firstMonth = hireMonth > nextMonth ? hireMonth : nextMonth;
  return Array.from({ length: monthCount }, (_, index) => shiftMonth(firstMonth, index));
}

function applyScenario(input: MonthInput, pattern: WorkPattern, scenario: Scenario): MonthInput {
  const { monthlyAmount, salaryType } = input.salary;
  const raise =
    input.month >= scenario.raiseMonth ? applyRate(monthlyAmount, scenario.raisePercent / 100) : 0;
  return applyWorkPattern(
    { ...input, salary: { salaryType, monthlyAmount: monthlyAmount + raise } },
    { ...pattern, overtimeHours: scenario.overtimeHours },
  );
}

/** `months` comes from `listForecastMonths`. Earlier months count as the ledger calculates them. */
export function calculateForecast(ledger: Ledger, months: MonthKey[], scenario?: Scenario): Forecast {
  const firstMonth = months[0]!;
  const pattern = getWorkPattern(ledger);
  const tables = projectTaxTables(ledger.tables, [shiftMonth(firstMonth, -1), ...months].map(getYear));
  const forecastLedger = new ForecastLedger(ledger.records, tables, (input) => {
    if (input.month < firstMonth) {
      return input;
    }
    return scenario ? applyScenario(input, pattern, scenario) : applyWorkPattern(input, pattern);
  });

  const forecastMonths = months.flatMap((month): ForecastMonth[] => {
    const current = forecastLedger.findCalculation(month);
    if (current === undefined) {
      return [];
    }
    const previous =
      month > ledger.hireMonth ? forecastLedger.findCalculation(shiftMonth(month, -1)) : undefined;
    // The month before the forecast is still being logged, so its entries and net pay are not comparable.
    const previousForecast = month > firstMonth ? previous : undefined;
    return [
      {
        month,
        salary: current.input.salary,
        gross: current.result.grossTotal,
        net: current.result.net,
        netChange: previousForecast ? current.result.net - previousForecast.result.net : 0,
        causes: [
          ...(previous ? listSalaryCauses(current, previous) : []),
          ...(previousForecast ? listEntryCauses(current, previousForecast) : []),
        ],
        substituteTableYear: findSubstituteTableYear(ledger.tables, getYear(month)),
      },
    ];
  });
  return { months: forecastMonths, totalNet: sumBy(forecastMonths, ({ net }) => net), pattern };
}

export function getTotalNetDifference(forecast: Forecast, baseline: Forecast): Kurus {
  return forecast.totalNet - baseline.totalNet;
}
