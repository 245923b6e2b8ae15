import type { Ledger } from '../payroll/ledger';
import { useAppSelector } from '../store/hooks';
import { selectLedger } from '../store/selectors';

/** For screens that the navigator shows only while a profile exists. */
export function useLedger(): Ledger {
  return useAppSelector(selectLedger);
}
