import type { ReactNode } from 'react';

import { Text } from '../../components/Text';
import { useTranslator } from '../../hooks/useTranslator';
import { getYear } from '../../payroll/dates';
import { findNextHoliday, type HolidayPeriod, listHolidayPeriods } from '../../payroll/holidays';
import { useAppSelector } from '../../store/hooks';
import { selectTaxTables, selectToday } from '../../store/selectors';
import { describeHolidayDays, HolidayRow } from './HolidayRow';
import { ReferenceHero } from './ReferenceHero';
import { SourcedList } from './SourcedList';

function NextHolidayHero({
  period,
  daysUntilStart,
}: {
  period: HolidayPeriod;
  daysUntilStart: number;
}): ReactNode {
  const translator = useTranslator();
  const { t, formatHolidayName, formatDayAndMonth } = translator;
  const countdownKey = (['today', 'tomorrow'] as const)[daysUntilStart] ?? 'inDays';
  return (
    <ReferenceHero
      label={t('reference.holidays.next')}
      headline={t(`reference.holidays.${countdownKey}`, { count: daysUntilStart })}
      caption={`${formatDayAndMonth(period.date)} · ${describeHolidayDays(translator, period)}`}
    >
      <Text testID="next-holiday" weight="semibold" color="onPrimary" maxScale={1.5}>
        {formatHolidayName(period.name)}
      </Text>
    </ReferenceHero>
  );
}

export function HolidaysTopic({ year }: { year: number }): ReactNode {
  const { t } = useTranslator();
  const tables = useAppSelector(selectTaxTables);
  const today = useAppSelector(selectToday);
  const next = findNextHoliday(tables, today);

  function getTiming({ date, lastDate }: HolidayPeriod): 'past' | 'next' | 'later' {
    if (lastDate < today) {
      return 'past';
    }
    return date === next?.period.date ? 'next' : 'later';
  }

  return (
    <>
      {next && year === getYear(today) && <NextHolidayHero {...next} />}
      <SourcedList
        title={t('reference.holidays.list')}
        hint={t('reference.holidays.halfDayHint')}
        source={t('reference.holidays.source')}
      >
        {listHolidayPeriods(tables, year).map((period) => (
          <HolidayRow key={period.date + period.name} period={period} timing={getTiming(period)} />
        ))}
      </SourcedList>
    </>
  );
}
