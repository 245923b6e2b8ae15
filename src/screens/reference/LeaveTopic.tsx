import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyYearCard } from '../../components/EmptyYearCard';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useLedger } from '../../hooks/useLedger';
import { useTranslator } from '../../hooks/useTranslator';
import { getDateInYear, getYear } from '../../payroll/dates';
import { calculateLeaveBalance, findLeaveTier, LEAVE_TIERS, type LeaveBalance } from '../../payroll/leave';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { LeaveSummary } from './LeaveSummary';
import { SourcedList } from './SourcedList';
import { TierRow } from './TierRow';

function LeaveDetails({ balance }: { balance: LeaveBalance }): ReactNode {
  const navigation = useNavigation();
  const { t, formatDate, formatDayCount } = useTranslator();
  const { completedYearCount, usedDayCount, plannedDayCount, carriedOverDayCount } = balance;
  const isFirstYear = completedYearCount === 0;
  return (
    <ListCard>
      {isFirstYear ? (
        <ListRow
          icon="checkmark-circle"
          title={t('reference.leave.usedInAdvance')}
          value={formatDayCount(usedDayCount)}
        />
      ) : (
        <ListRow
          icon="gift"
          hue="indigo"
          title={t('reference.leave.nextAnniversary')}
          subtitle={formatDate(balance.nextAnniversary)}
          value={`+${formatDayCount(balance.nextEntitledDayCount)}`}
        />
      )}
      {plannedDayCount > 0 && (
        <ListRow
          icon="calendar"
          title={t('reference.leave.planned')}
          subtitle={t('reference.leave.plannedHint')}
          value={formatDayCount(plannedDayCount)}
        />
      )}
      {carriedOverDayCount !== null && (!isFirstYear || carriedOverDayCount > 0) && (
        <ListRow
          icon="arrow-redo"
          hue="green"
          title={t('reference.leave.carriedOver')}
          subtitle={t('reference.leave.carriedOverHint')}
          value={formatDayCount(carriedOverDayCount)}
          onPress={() => navigation.navigate('Profile')}
        />
      )}
      {carriedOverDayCount !== null && carriedOverDayCount > 0 && (
        <ListRow
          testID="leave-available"
          icon="sunny"
          hue="green"
          title={t('reference.leave.available')}
          value={formatDayCount(Math.max(0, balance.availableDayCount))}
        />
      )}
    </ListCard>
  );
}

function LeaveTiers({ completedYearCount }: { completedYearCount: number }): ReactNode {
  const { t, formatDayCount } = useTranslator();
  const ownTier = findLeaveTier(completedYearCount);
  return (
    <SourcedList
      title={t('reference.leave.tiers')}
      hint={t('reference.leave.rules')}
      source={t('reference.leave.source')}
    >
      {LEAVE_TIERS.map((tier) => (
        <TierRow
          key={tier.minYearCount}
          label={
            tier.maxYearCount === null
              ? t('reference.leave.tierFrom', { min: tier.minYearCount })
              : t('reference.leave.tierRange', { min: tier.minYearCount, max: tier.maxYearCount })
          }
          value={formatDayCount(tier.dayCount)}
          ownTierNote={
            tier === ownTier ? t('reference.leave.ownTier', { count: completedYearCount }) : undefined
          }
        />
      ))}
    </SourcedList>
  );
}

/** Shows the current service year, or in another calendar year the one that contains its last day. */
export function LeaveTopic({
  year,
  onShowYear,
}: {
  year: number;
  onShowYear: (year: number) => void;
}): ReactNode {
  const { records } = useLedger();
  const today = useAppSelector(selectToday);
  const balance = calculateLeaveBalance(records, getDateInYear(year, today), today);
  const isBeforeEmployment = year < getYear(records.profile.employmentStart) && year < getYear(today);
  return (
    <>
      {isBeforeEmployment ? (
        <EmptyYearCard reason="beforeEmployment" year={year} onShowYear={onShowYear} />
      ) : (
        <>
          <LeaveSummary balance={balance} />
          <LeaveDetails balance={balance} />
        </>
      )}
      <LeaveTiers completedYearCount={balance.completedYearCount} />
    </>
  );
}
