import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { OvertimeFields } from '../../components/profile/OvertimeFields';
import { createOvertimeSchema, formatOvertimeValues } from '../../forms/profileSchemas';
import { useLedger } from '../../hooks/useLedger';
import { useSaveAndClose } from '../../hooks/useSaveAndClose';
import { useTranslator } from '../../hooks/useTranslator';
import { updateProfile } from '../../records/profileChanges';
import { ClosedMonthsNotice } from './ClosedMonthsNotice';
import { FormScreen } from './FormScreen';

export function OvertimeSettingsScreen(): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const ledger = useLedger();
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(createOvertimeSchema(translator)),
    defaultValues: formatOvertimeValues(translator, ledger.records.profile),
  });
  const saveAndClose = useSaveAndClose(form.formState.isDirty);
  const save = form.handleSubmit((settings) =>
    saveAndClose(updateProfile(settings), { message: t('settings.saved') }),
  );
  return (
    <FormProvider {...form}>
      <FormScreen title={t('settings.overtime.title')} onSave={save}>
        <OvertimeFields ledger={ledger} />
        <ClosedMonthsNotice />
      </FormScreen>
    </FormProvider>
  );
}
