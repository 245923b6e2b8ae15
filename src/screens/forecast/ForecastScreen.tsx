import { type ReactNode, useMemo, useState } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLedger } from '../../hooks/useLedger';
import { useTranslator } from '../../hooks/useTranslator';
import { getYear } from '../../payroll/dates';
import {
  calculateForecast,
  getTotalNetDifference,
  listForecastMonths,
  MAX_FORECAST_MONTH_COUNT,
} from '../../payroll/forecast';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { AveragesSection } from './AveragesSection';
import { ForecastCard } from './ForecastCard';
import { ForecastTable } from './ForecastTable';
import { MonthCountStepper } from './MonthCountStepper';
import { ScenarioCard } from './ScenarioCard';
import { ScenarioDifference } from './ScenarioDifference';
import { useScenarioForm } from './useScenarioForm';

export function ForecastScreen(): ReactNode {
  const { t } = useTranslator();
  const ledger = useLedger();
  const today = useAppSelector(selectToday);
  const [monthCount, setMonthCount] = useState(MAX_FORECAST_MONTH_COUNT);
  const [isScenarioOpen, setIsScenarioOpen] = useState(false);

  const months = useMemo(() => listForecastMonths(ledger, today, monthCount), [ledger, today, monthCount]);
  const baseline = useMemo(() => calculateForecast(ledger, months), [ledger, months]);
  const form = useScenarioForm(months[0]!, baseline.pattern.overtimeHours);
  const scenario = form.isEdited ? form.scenario : undefined;
  const forecast = useMemo(
    () => (scenario ? calculateForecast(ledger, months, scenario) : baseline),
    [ledger, months, scenario, baseline],
  );

  function closeScenario(): void {
    form.reset();
    setIsScenarioOpen(false);
  }

  const header = (
    <ScreenHeader
      title={t('forecast.title')}
      actions={<MonthCountStepper value={monthCount} onChange={setMonthCount} />}
    />
  );
  if (forecast.months.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="trending-up"
          title={t('common.refusals.missingTables', { year: getYear(months[0]!) })}
        />
      </Screen>
    );
  }
  const footer = isScenarioOpen && (
    <ScenarioDifference
      monthCount={forecast.months.length}
      difference={form.scenario && getTotalNetDifference(forecast, baseline)}
    />
  );
  return (
    <Screen isForm header={header} footer={footer}>
      <ForecastCard forecast={forecast} baseline={scenario && baseline} />
      {isScenarioOpen ? (
        <ScenarioCard form={form} months={forecast.months} onClose={closeScenario} />
      ) : (
        <Button
          variant="tinted"
          hue="indigo"
          icon="flask"
          label={t('forecast.scenario.open')}
          onPress={() => setIsScenarioOpen(true)}
        />
      )}
      <ForecastTable months={forecast.months} />
      <AveragesSection pattern={baseline.pattern} />
    </Screen>
  );
}
