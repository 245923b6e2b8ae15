import type { ReactNode } from 'react';

import { Amount } from '../../components/Amount';
import { ProgressBar } from '../../components/ProgressBar';
import { ValueRow } from '../../components/ValueRow';
import { useLedger } from '../../hooks/useLedger';
import { useTranslator } from '../../hooks/useTranslator';
import type { Translator } from '../../locales/translator';
import type { Kurus } from '../../payroll/money';
import { findYearBracketPosition, type YearBracketPosition } from '../../payroll/referenceFigures';
import type { YearParams } from '../../payroll/taxTables';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { ReferenceHero } from './ReferenceHero';
import { SourcedList } from './SourcedList';
import { TierRow } from './TierRow';

const DISABILITY_DEGREES = [1, 2, 3] as const;

function describeBracket({ t, formatMoney }: Translator, start: Kurus, end: Kurus | null): string {
  const formatLimit = (amount: Kurus): string => formatMoney(amount, { hideKurus: true });
  if (end === null) {
    return t('reference.tax.above', { amount: formatLimit(start) });
  }
  return start === 0
    ? t('reference.tax.upTo', { amount: formatLimit(end) })
    : `${formatLimit(start)}\u00A0– ${formatLimit(end)}`;
}

function PositionHero({ position }: { position: YearBracketPosition }): ReactNode {
  const { t, formatMoney, formatMonthName, formatMonthLocative, formatPercent } = useTranslator();
  const { baseUntilNextBracket, next } = position;
  const captions = [
    baseUntilNextBracket === null
      ? t('reference.tax.topBracket')
      : t('reference.tax.untilNextBracket', {
          amount: formatMoney(baseUntilNextBracket, { hideKurus: true }),
        }),
    next &&
      t('month.nextBracket', {
        month: formatMonthLocative(next.month),
        rate: formatPercent(next.ratePercent),
      }),
  ];
  return (
    <ReferenceHero
      label={t('reference.tax.cumulativeBase', { month: formatMonthName(position.month) })}
      headline={<Amount testID="cumulative-base" amount={position.cumulativeBase} color="onPrimary" />}
      caption={captions.filter(Boolean).join(' · ')}
    >
      <ProgressBar progress={position.progress} label={t('month.bracketProgress')} color="onPrimary" />
    </ReferenceHero>
  );
}

export function TaxTopic({ year, params }: { year: number; params: YearParams }): ReactNode {
  const translator = useTranslator();
  const { t, formatMoney, formatPercent } = translator;
  const ledger = useLedger();
  const position = findYearBracketPosition(ledger, year, useAppSelector(selectToday));
  const source = t('reference.tax.source', { number: params.incomeTaxCommunique });
  return (
    <>
      {position && <PositionHero position={position} />}
      <SourcedList title={t('reference.tax.brackets')} hint={t('reference.tax.bracketsHint')} source={source}>
        {params.brackets.map(({ upTo, ratePercent }, index) => (
          <TierRow
            key={ratePercent}
            label={describeBracket(translator, params.brackets[index - 1]?.upTo ?? 0, upTo)}
            value={formatPercent(ratePercent)}
            ownTierNote={index === position?.bracketIndex ? t('reference.tax.ownBracket') : undefined}
          />
        ))}
      </SourcedList>
      <SourcedList
        title={t('payroll.lines.stampDuty')}
        hint={t('reference.tax.stampHint')}
        source={t('reference.tax.stampSource')}
      >
        <ValueRow label={t('reference.tax.stampRate')} value={formatPercent(params.stampRate * 100)} />
      </SourcedList>
      <SourcedList title={t('reference.tax.disability')} source={source}>
        {DISABILITY_DEGREES.map((degree) => (
          <TierRow
            key={degree}
            label={t('reference.tax.degree', { degree })}
            value={formatMoney(params.disabilityAllowance[degree])}
            ownTierNote={
              degree === ledger.records.profile.disabilityDegree ? t('reference.tax.ownDegree') : undefined
            }
          />
        ))}
      </SourcedList>
    </>
  );
}
