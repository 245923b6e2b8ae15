import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { useLedger } from '../../hooks/useLedger';
import { useTranslator } from '../../hooks/useTranslator';

/** Says how far a changed setting reaches, once a month has been closed. */
export function ClosedMonthsNotice(): ReactNode {
  const { t } = useTranslator();
  const hasClosedMonths = useLedger().records.closedMonths.length > 0;
  return (
    hasClosedMonths && <Notice hue="blue" icon="lock-closed" message={t('settings.closedMonthsKeepRules')} />
  );
}
