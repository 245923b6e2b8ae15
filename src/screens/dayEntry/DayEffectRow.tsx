import type { ReactNode } from 'react';

import { NetEffectRow } from '../../components/NetEffectRow';
import { Notice } from '../../components/Notice';
import { useLedger } from '../../hooks/useLedger';
import { useTranslator } from '../../hooks/useTranslator';
import { calculateDayEffect } from '../../payroll/netEffect';
import type { DayEntry } from '../../payroll/types';

export function DayEffectRow({ entry }: { entry: DayEntry }): ReactNode {
  const ledger = useLedger();
  const { t } = useTranslator();
  return entry.date < ledger.records.profile.employmentStart ? (
    <Notice message={t('dayEntry.beforeEmployment')} />
  ) : (
    <NetEffectRow testID="day-effect" effect={calculateDayEffect(ledger, entry)} />
  );
}
