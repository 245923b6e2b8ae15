import type { ReactNode } from 'react';

import { ValueRow } from '../../components/ValueRow';
import { useTranslator } from '../../hooks/useTranslator';
import { listNetMinWages } from '../../payroll/referenceFigures';
import type { YearParams } from '../../payroll/taxTables';
import { FigureRows } from './FigureRows';
import { SourcedList } from './SourcedList';

export function WagesTopic({ params }: { params: YearParams }): ReactNode {
  const { t, formatPercent } = useTranslator();
  const formatRate = (rate: number): string => formatPercent(rate * 100);
  return (
    <>
      <SourcedList title={t('reference.wages.minWage')} source={t('reference.wages.minWageSource')}>
        <FigureRows label={t('payroll.amountTypes.gross')} figures={params.minWageGross} />
        <FigureRows label={t('payroll.amountTypes.net')} figures={listNetMinWages(params)} />
      </SourcedList>
      <SourcedList title={t('reference.wages.sgk')} source={t('reference.wages.sgkSource')}>
        <ValueRow label={t('payroll.lines.sgkWorker')} value={formatRate(params.sgkWorkerRate)} />
        <ValueRow label={t('payroll.lines.unemployment')} value={formatRate(params.unemploymentRate)} />
        <ValueRow label={t('reference.wages.retiredRate')} value={formatRate(params.sgkRetiredWorkerRate)} />
        <FigureRows label={t('reference.wages.sgkCeiling')} figures={params.sgkCeiling} />
      </SourcedList>
      <SourcedList
        title={t('reference.wages.meal')}
        source={t('reference.wages.mealSource', { number: params.incomeTaxCommunique })}
      >
        <FigureRows label={t('reference.wages.mealTax')} figures={params.dailyMealTaxExemption} />
        <FigureRows label={t('reference.wages.mealSgk')} figures={params.dailyMealSgkExemption} />
      </SourcedList>
      <SourcedList title={t('reference.wages.severance')} source={t('reference.wages.severanceSource')}>
        <FigureRows label={t('reference.wages.severanceCeiling')} figures={params.severanceCeiling} />
      </SourcedList>
    </>
  );
}
