import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { CumulativeBaseFields } from '../../../components/profile/CumulativeBaseFields';
import { createAmountField } from '../../../forms/fields';
import { useLedger } from '../../../hooks/useLedger';
import { useSaveAndClose } from '../../../hooks/useSaveAndClose';
import { useTranslator } from '../../../hooks/useTranslator';
import { shiftMonth } from '../../../payroll/dates';
import { givesOpeningBase } from '../../../payroll/payslipMonths';
import { saveCumulativeBase } from '../../../records/profileChanges';
import { FormScreen } from '../FormScreen';
import { useEmployedMonth } from '../useEmployedMonth';

export function OpeningTaxBaseFormScreen(): ReactNode {
  const translator = useTranslator();
  const { t, formatMoney } = translator;
  const ledger = useLedger();
  const lastMonth = useEmployedMonth();
  const previousMonth = shiftMonth(lastMonth, -1);
  const schema = z.object({
    payslipMonth: z.string().refine(givesOpeningBase, t('settings.taxBases.december')),
    cumulativeBase: createAmountField(translator),
  });
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(schema),
    defaultValues: {
      payslipMonth: givesOpeningBase(previousMonth) ? previousMonth : lastMonth,
      cumulativeBase: '',
    },
  });
  const openingMonth = shiftMonth(useWatch({ control: form.control, name: 'payslipMonth' }), 1);
  const replacedBase = ledger.records.openingTaxBases.find(({ month }) => month === openingMonth);
  const saveAndClose = useSaveAndClose(form.formState.dirtyFields.cumulativeBase === true);
  const save = form.handleSubmit(({ payslipMonth, cumulativeBase }) =>
    saveAndClose(saveCumulativeBase(payslipMonth, cumulativeBase), { message: t('settings.saved') }),
  );
  return (
    <FormProvider {...form}>
      <FormScreen title={t('settings.taxBases.add')} onSave={save}>
        <Card>
          <CumulativeBaseFields
            ledger={ledger}
            range={{ firstMonth: shiftMonth(ledger.hireMonth, -1), lastMonth }}
          />
        </Card>
        {replacedBase && (
          <Notice message={t('settings.taxBases.replaces', { amount: formatMoney(replacedBase.amount) })} />
        )}
        <Notice hue="blue" message={t('settings.taxBases.effect')} />
      </FormScreen>
    </FormProvider>
  );
}
