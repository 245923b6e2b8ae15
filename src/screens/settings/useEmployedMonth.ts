import { useLedger } from '../../hooks/useLedger';
import type { MonthKey } from '../../payroll/dates';
import { getSampleMonthKey } from '../../payroll/sampleMonth';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentMonth } from '../../store/selectors';

/** Returns the current month, or the month of hire while the job has not started. */
export function useEmployedMonth(): MonthKey {
  return getSampleMonthKey(useLedger(), useAppSelector(selectCurrentMonth));
}
