import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLedger } from '../hooks/useLedger';
import { useTranslator } from '../hooks/useTranslator';
import { getYear } from '../payroll/dates';
import { getEarliestTableYear, getLatestTableYear } from '../payroll/projectedTables';
import type { EmptyYearReason } from '../payroll/yearSummary';
import { useAppSelector } from '../store/hooks';
import { selectToday } from '../store/selectors';
import { SPACING } from '../theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

interface EmptyYearCardProps {
  reason: EmptyYearReason;
  year: number;
  onShowYear: (year: number) => void;
}

interface EmptyYearContent {
  icon: IconName;
  title: string;
  message: string;
  /** The nearest year that has content. */
  targetYear: number;
}

function useEmptyYearContent({ reason, year }: EmptyYearCardProps): EmptyYearContent {
  const { t, formatDate } = useTranslator();
  const { tables, records } = useLedger();
  const currentYear = getYear(useAppSelector(selectToday));
  const { employmentStart } = records.profile;
  const firstTableYear = getEarliestTableYear(tables);

  if (reason === 'future') {
    return {
      icon: 'hourglass',
      title: t('reports.emptyYear.future.title', { year }),
      message: t('reports.emptyYear.future.message'),
      targetYear: currentYear,
    };
  }
  if (reason === 'beforeEmployment') {
    return {
      icon: 'briefcase',
      title: t('reports.emptyYear.beforeEmployment'),
      message: t('month.beforeEmployment.message', { date: formatDate(employmentStart) }),
      targetYear: Math.min(currentYear, Math.max(firstTableYear, getYear(employmentStart))),
    };
  }
  if (year < firstTableYear) {
    return {
      icon: 'archive',
      title: t('reports.emptyYear.beforeTables.title', { year }),
      message: t('reports.emptyYear.beforeTables.message', { year: firstTableYear }),
      targetYear: firstTableYear,
    };
  }
  return {
    icon: 'cloud-download',
    title: t('common.refusals.missingTables', { year }),
    message: t('month.missingTablesHint'),
    targetYear: getLatestTableYear(tables),
  };
}

/** Explains why a year has nothing to show, and leads to one that has. */
export function EmptyYearCard(props: EmptyYearCardProps): ReactNode {
  const { t } = useTranslator();
  const { targetYear, ...content } = useEmptyYearContent(props);
  return (
    <Card style={styles.card}>
      <EmptyState {...content}>
        {targetYear !== props.year && (
          <Button
            label={t('reports.showYear', { year: targetYear })}
            onPress={() => props.onShowYear(targetYear)}
          />
        )}
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  // EmptyState has its own padding, of which large text leaves little at the sides.
  card: { paddingVertical: 0, paddingHorizontal: SPACING.sm },
});
