import { type ReactNode, useState } from 'react';

import { EmptyYearCard } from '../../components/EmptyYearCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { YearArrows } from '../../components/YearArrows';
import { useLedger } from '../../hooks/useLedger';
import { useSelectedYear } from '../../hooks/useSelectedYear';
import { useTranslator } from '../../hooks/useTranslator';
import { DisclaimerCard } from './DisclaimerCard';
import { HolidaysTopic } from './HolidaysTopic';
import { LeaveTopic } from './LeaveTopic';
import { TaxTopic } from './TaxTopic';
import { WagesTopic } from './WagesTopic';

const TOPICS = ['leave', 'tax', 'wages', 'holidays'] as const;

export function ReferenceScreen(): ReactNode {
  const { t } = useTranslator();
  const [year, selectYear] = useSelectedYear();
  const [topic, setTopic] = useState<(typeof TOPICS)[number]>('leave');
  const params = useLedger().tables[year];

  function renderTopic(): ReactNode {
    if (topic === 'leave') {
      return <LeaveTopic year={year} onShowYear={selectYear} />;
    }
    if (params === undefined) {
      return <EmptyYearCard reason="missingTables" year={year} onShowYear={selectYear} />;
    }
    switch (topic) {
      case 'tax':
        return <TaxTopic year={year} params={params} />;
      case 'wages':
        return <WagesTopic params={params} />;
      case 'holidays':
        return <HolidaysTopic year={year} />;
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          icon="book"
          hue="teal"
          title={t('reference.title', { year })}
          actions={<YearArrows year={year} onChange={selectYear} />}
        />
      }
    >
      <SegmentedControl
        label={t('reference.topic')}
        options={TOPICS.map((value) => ({ value, label: t(`reference.topics.${value}`) }))}
        value={topic}
        onChange={setTopic}
      />
      {renderTopic()}
      <DisclaimerCard />
    </Screen>
  );
}
