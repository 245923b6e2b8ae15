import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { StatTile, StatTileRow } from '../../components/StatTile';
import { useTranslator } from '../../hooks/useTranslator';
import { getRemainingLeaveFraction, type LeaveBalance } from '../../payroll/leave';
import { ReferenceHero } from './ReferenceHero';

const TILES = [
  { key: 'entitled', icon: 'ribbon', hue: 'indigo' },
  { key: 'used', icon: 'checkmark-circle', hue: 'blue' },
  { key: 'remaining', icon: 'sunny', hue: 'green' },
] as const;

export function LeaveSummary({ balance }: { balance: LeaveBalance }): ReactNode {
  const { t, formatDate, formatDayCount } = useTranslator();

  if (balance.completedYearCount === 0) {
    return (
      <ReferenceHero
        label={t('reference.leave.startsTitle')}
        headline={formatDate(balance.nextAnniversary)}
        caption={t('reference.leave.startsHint', { days: formatDayCount(balance.nextEntitledDayCount) })}
      />
    );
  }
  return (
    <>
      <ReferenceHero
        label={t('reference.leave.remainingTitle')}
        headline={formatDayCount(Math.max(0, balance.remainingDayCount))}
        caption={`${formatDate(balance.firstDate)} – ${formatDate(balance.lastDate)}`}
      >
        <ProgressBar
          progress={getRemainingLeaveFraction(balance)}
          label={t('reference.leave.progress')}
          color="onPrimary"
        />
      </ReferenceHero>
      <StatTileRow>
        {TILES.map(({ key, icon, hue }) => (
          <StatTile
            key={key}
            icon={icon}
            hue={hue}
            minWidth="30%"
            label={t(`reference.leave.${key}`)}
            value={String(Math.max(0, balance[`${key}DayCount`]))}
          />
        ))}
      </StatTileRow>
      {balance.carriedOverDayCount !== null && balance.availableDayCount < 0 && (
        <Notice
          message={t('reference.leave.overdrawn', { days: formatDayCount(-balance.availableDayCount) })}
        />
      )}
    </>
  );
}
