import type { ReactNode } from 'react';

import { useHaptics } from '../hooks/useHaptics';
import { useTranslator } from '../hooks/useTranslator';
import { IconButton } from './IconButton';

/** The header actions of a screen that shows one year. */
export function YearArrows({
  year,
  onChange,
}: {
  year: number;
  onChange: (year: number) => void;
}): ReactNode {
  const { t } = useTranslator();
  const playHaptic = useHaptics();

  function shiftYear(yearCount: number): void {
    playHaptic('selection');
    onChange(year + yearCount);
  }

  return (
    <>
      <IconButton icon="chevron-back" label={t('reports.previousYear')} onPress={() => shiftYear(-1)} />
      <IconButton icon="chevron-forward" label={t('reports.nextYear')} onPress={() => shiftYear(1)} />
    </>
  );
}
