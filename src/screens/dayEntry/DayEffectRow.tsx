import type { ReactNode } from 'react';

import { NetEffectRow } from '../../components/NetEffectRow';
import { Notice } from '../../components/Notice';
import { useTranslator } from '../../hooks/useTranslator';
import type { Ledger } from '../../payroll/ledger';
import { calculateDayEffect } from '../../payroll/netEffect';
import type { DayEntry } from '../../payroll/types';

export function DayEffectRow({ ledger, entry }: { ledger: Ledger; entry: DayEntry }): ReactNode {
  const { t } = useTranslator();
  return entry.date < ledger.records.profile.employmentStart ? (
    <Notice message={t('dayEntry.beforeEmployment')} />
  ) : (
    <NetEffectRow testID="day-effect" effect={calculateDayEffect(ledger, entry)} />
  );
}
