import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { MonthField } from '../../../components/MonthField';
import { SalaryFields } from '../../../components/profile/SalaryFields';
import { RadioList } from '../../../components/RadioList';
import { createSalarySchema } from '../../../forms/profileSchemas';
import { useLedger } from '../../../hooks/useLedger';
import { useSaveAndClose } from '../../../hooks/useSaveAndClose';
import { useTranslator } from '../../../hooks/useTranslator';
import type { ScreenProps } from '../../../navigation/routes';
import { type MonthKey, shiftMonth } from '../../../payroll/dates';
import { getSalaryPeriod } from '../../../payroll/salaryHistory';
import type { Salary } from '../../../payroll/types';
import { deleteSalaryChange, saveSalaryChange, updateProfile } from '../../../records/profileChanges';
import type { RecordsChange } from '../../../records/records';
import { FormScreen } from '../FormScreen';
import { useEmployedMonth } from '../useEmployedMonth';
import { SalaryChangePreview } from './SalaryChangePreview';

const REASONS = [
  { value: 'raise', icon: 'trending-up' },
  { value: 'correction', icon: 'create' },
] as const;

/** Corrects the history entry in the route's `period`. Without one, it asks whether the current salary is raised or corrected. */
export function SalaryFormScreen({ route }: ScreenProps<'SalaryForm'>): ReactNode {
  const translator = useTranslator();
  const { t, formatAmountInput } = translator;
  const ledger = useLedger();
  const currentMonth = useEmployedMonth();
  const isHistoryEntry = route.params !== undefined;
  const [period] = useState(route.params?.period ?? getSalaryPeriod(ledger.records, currentMonth));
  const earliestMonth = shiftMonth(ledger.hireMonth, 1);
  const [reason, setReason] = useState(isHistoryEntry ? 'correction' : 'raise');
  const [chosenMonth, setChosenMonth] = useState<MonthKey>();
  const isRaise = reason === 'raise';
  const replacedMonth = isRaise ? null : period.effectiveMonth;
  const raiseMonth = currentMonth < earliestMonth ? earliestMonth : currentMonth;
  const defaultMonth = isRaise ? raiseMonth : period.effectiveMonth;
  const effectiveMonth = defaultMonth && (chosenMonth ?? defaultMonth);
  const replacesOtherEntry =
    effectiveMonth !== replacedMonth &&
    ledger.records.salaryChanges.some((row) => row.effectiveMonth === effectiveMonth);

  const schema = createSalarySchema(translator);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { salaryType: period.salaryType, monthlyAmount: formatAmountInput(period.monthlyAmount) },
  });
  const draftSalary = schema.safeParse(useWatch({ control: form.control })).data;
  const saveAndClose = useSaveAndClose(form.formState.isDirty);

  function createChange(salary: Salary): RecordsChange {
    return effectiveMonth === null
      ? updateProfile(salary)
      : saveSalaryChange({ ...salary, effectiveMonth }, replacedMonth);
  }

  function deleteEntry(month: MonthKey): void {
    const { salaryType, monthlyAmount } = period;
    void saveAndClose(deleteSalaryChange(month), {
      message: t('settings.salary.deleted'),
      undoChange: saveSalaryChange({ salaryType, monthlyAmount, effectiveMonth: month }),
    });
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(isHistoryEntry ? 'settings.salary.correct' : 'settings.salary.change')}
        actions={
          isHistoryEntry &&
          replacedMonth !== null && (
            <IconButton
              icon="trash-outline"
              hue="red"
              label={t('settings.salary.delete')}
              onPress={() => deleteEntry(replacedMonth)}
            />
          )
        }
        onSave={form.handleSubmit((salary) =>
          saveAndClose(createChange(salary), { message: t('settings.saved') }),
        )}
      >
        {!isHistoryEntry && (
          <RadioList
            label={t('settings.salary.reason')}
            options={REASONS.map(({ value, icon }) => ({
              value,
              icon,
              label: t(`settings.salary.reasons.${value}.label`),
              detail: t(`settings.salary.reasons.${value}.detail`),
            }))}
            value={reason}
            onChange={(nextReason) => {
              setReason(nextReason);
              setChosenMonth(undefined);
            }}
          />
        )}
        <Card>
          <SalaryFields />
          {effectiveMonth !== null && (
            <MonthField
              label={t('settings.salary.effectiveMonth')}
              hint={replacesOtherEntry ? t('settings.salary.replacesEntry') : undefined}
              value={effectiveMonth}
              onChange={setChosenMonth}
              minimumMonth={earliestMonth}
            />
          )}
        </Card>
        {draftSalary && (
          <SalaryChangePreview change={createChange(draftSalary)} effectiveMonth={effectiveMonth} />
        )}
      </FormScreen>
    </FormProvider>
  );
}
