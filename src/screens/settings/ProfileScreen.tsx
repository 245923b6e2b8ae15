import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormFields';
import { ProfileDateField } from '../../components/profile/ProfileDateField';
import { createIntegerField, createOptionalField } from '../../forms/fields';
import { createDatesSchema } from '../../forms/profileSchemas';
import { useConfirm } from '../../hooks/useConfirm';
import { useLedger } from '../../hooks/useLedger';
import { useSaveAndClose } from '../../hooks/useSaveAndClose';
import { useTranslator } from '../../hooks/useTranslator';
import type { DateKey } from '../../payroll/dates';
import { getStartDateImpact } from '../../payroll/startDateImpact';
import { LIMITS } from '../../records/fieldSchemas';
import { updateProfile } from '../../records/profileChanges';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { formatMonthList } from './formatMonthList';
import { FormScreen } from './FormScreen';

const IMPACT_KEYS = ['affectedMonths', 'excludedClosedMonths', 'recalculatedMonths'] as const;

export function ProfileScreen(): ReactNode {
  const translator = useTranslator();
  const { t, formatDate } = translator;
  const confirm = useConfirm();
  const ledger = useLedger();
  const { profile } = ledger.records;
  const schema = createDatesSchema(translator, useAppSelector(selectToday)).safeExtend({
    carriedOverLeaveDayCount: createOptionalField(
      createIntegerField(translator, LIMITS.leaveDayCount),
    ).transform((dayCount) => dayCount ?? 0),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      employmentStart: profile.employmentStart,
      birthDate: profile.birthDate,
      carriedOverLeaveDayCount: String(profile.carriedOverLeaveDayCount),
    },
  });
  const saveAndClose = useSaveAndClose(form.formState.isDirty);

  function confirmStartDate(employmentStart: DateKey): Promise<boolean> {
    const impact = getStartDateImpact(ledger, employmentStart);
    const paragraphs = IMPACT_KEYS.filter((key) => impact[key].length > 0).map((key) =>
      t(`settings.profile.impact.${key}`, { months: formatMonthList(translator, impact[key]) }),
    );
    return confirm({
      title: t('settings.profile.confirmTitle', { date: formatDate(employmentStart) }),
      message: paragraphs.join('\n\n'),
      confirmLabel: t('settings.profile.confirm'),
    });
  }

  const save = form.handleSubmit(async (fields) => {
    if (
      fields.employmentStart === profile.employmentStart ||
      (await confirmStartDate(fields.employmentStart))
    ) {
      await saveAndClose(updateProfile(fields), { message: t('settings.saved') });
    }
  });

  return (
    <FormProvider {...form}>
      <FormScreen title={t('settings.profile.title')} onSave={save}>
        <Card>
          <ProfileDateField name="employmentStart" />
          <ProfileDateField name="birthDate" />
        </Card>
        <Card>
          <FormTextField
            control={form.control}
            name="carriedOverLeaveDayCount"
            label={t('settings.profile.carriedOverLeave')}
            hint={t('settings.profile.carriedOverLeaveHint')}
            format="integer"
            suffix={t('settings.profile.daysUnit')}
          />
        </Card>
      </FormScreen>
    </FormProvider>
  );
}
