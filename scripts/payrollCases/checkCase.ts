import { Ledger } from '../../src/payroll/ledger';
import { toKurus, toLira } from '../../src/payroll/money';
import { BUNDLED_TAX_TABLES } from '../../src/payroll/taxTables';
import { calculateTermination, findEndDateError } from '../../src/payroll/termination';
import { createCaseRecords, type PayrollCase } from './caseFile';

/** Lines whose key ends in `Count` are plain numbers; the others are kuruş in `actual` and lira in `expected`. */
function compareLines(
  subject: string,
  expected: Record<string, number>,
  actual: object,
  tolerance: number,
): string[] {
  return Object.entries(expected).flatMap(([key, expectedValue]) => {
    const storedValue: unknown = Reflect.get(actual, key);
    if (typeof storedValue !== 'number') {
      return [`${subject} ${key}: expected ${expectedValue}, received no value`];
    }
    const actualValue = key.endsWith('Count') ? storedValue : toLira(storedValue);
    const isWithinTolerance = Math.abs(toKurus(actualValue) - toKurus(expectedValue)) <= toKurus(tolerance);
    return isWithinTolerance ? [] : [`${subject} ${key}: expected ${expectedValue}, received ${actualValue}`];
  });
}

function calculateTerminationLines(
  ledger: Ledger,
  termination: NonNullable<PayrollCase['termination']>,
): Record<string, number> {
  const { endDate, grossSalary, regularExtrasAmount = 0, severanceCeiling = null } = termination;
  const { service, severance, notice } = calculateTermination(ledger, {
    endDate,
    grossSalary: toKurus(grossSalary),
    regularExtrasAmount: toKurus(regularExtrasAmount),
    enteredCeiling: severanceCeiling === null ? null : toKurus(severanceCeiling),
  });
  return {
    serviceDayCount: service.totalDayCount,
    severanceGross: severance.gross,
    severanceStampDuty: severance.stampDuty,
    severanceNet: severance.net,
    noticeWeekCount: notice.weekCount,
    noticeGross: notice.gross,
    noticeIncomeTax: notice.incomeTax,
    noticeStampDuty: notice.stampDuty,
    noticeNet: notice.net,
  };
}

/** Returns one message per line that misses its expected value. */
export function checkCase(payrollCase: PayrollCase): string[] {
  const { expected, termination, expectedTermination, tolerance = 0 } = payrollCase;
  const ledger = new Ledger(createCaseRecords(payrollCase), BUNDLED_TAX_TABLES);
  if (termination !== undefined && expectedTermination !== undefined) {
    const error = findEndDateError(ledger, termination.endDate);
    return error === undefined
      ? compareLines(
          'termination',
          expectedTermination,
          calculateTerminationLines(ledger, termination),
          tolerance,
        )
      : [`termination endDate ${termination.endDate} is refused: ${error}`];
  }
  if (expected === undefined) {
    return ['the case has no expected values'];
  }
  return Object.entries(expected).flatMap(([month, lines]) =>
    compareLines(month, lines, ledger.findCalculation(month)?.result ?? {}, tolerance),
  );
}
