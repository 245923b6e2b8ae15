import { useState } from 'react';

import { getYear } from '../payroll/dates';
import { useAppSelector } from '../store/hooks';
import { selectToday } from '../store/selectors';

/** A screen's year. The selection is an offset from the current year, so it follows a year change. */
export function useSelectedYear(): [year: number, selectYear: (year: number) => void] {
  const currentYear = getYear(useAppSelector(selectToday));
  const [offset, setOffset] = useState(0);
  return [currentYear + offset, (year) => setOffset(year - currentYear)];
}
