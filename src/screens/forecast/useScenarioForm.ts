import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { createDecimalField, createOptionalField } from '../../forms/fields';
import { useTranslator } from '../../hooks/useTranslator';
import type { Translator } from '../../locales/translator';
import type { MonthKey } from '../../payroll/dates';
import type { Scenario } from '../../payroll/forecast';
import type { OvertimeType } from '../../payroll/types';
import type { NumberLimits } from '../../records/fieldSchemas';

const RAISE_PERCENT_LIMITS = { min: 0, max: 500 };

/** Every hour of a 31-day month. */
const MONTHLY_HOURS_LIMITS = { min: 0, max: 744 };

interface FormValues {
  raisePercent: string;
  raiseMonth: MonthKey;
  overtimeHours: Record<OvertimeType, string>;
}

export interface ScenarioForm {
  control: Control<FormValues, unknown, Scenario>;
  /** Undefined while a field is invalid. */
  scenario: Scenario | undefined;
  isEdited: boolean;
  reset: () => void;
}

function createFormSchema(translator: Translator): z.ZodType<Scenario, FormValues> {
  const createField = (limits: NumberLimits): z.ZodType<number, string> =>
    createOptionalField(createDecimalField(translator, limits)).transform((value) => value ?? 0);
  const hoursField = createField(MONTHLY_HOURS_LIMITS);
  return z.object({
    raisePercent: createField(RAISE_PERCENT_LIMITS),
    raiseMonth: z.string(),
    overtimeHours: z.object({ weekday: hoursField, rest: hoursField, holiday: hoursField }),
  });
}

/** Starts with no raise and the average hours. */
export function useScenarioForm(firstMonth: MonthKey, averageHours: Scenario['overtimeHours']): ScenarioForm {
  const translator = useTranslator();
  const { formatNumber } = translator;
  const schema = useMemo(() => createFormSchema(translator), [translator]);
  const { control, formState, reset } = useForm({
    resolver: zodResolver(schema),
    mode: 'onChange',
    defaultValues: {
      raisePercent: '',
      raiseMonth: firstMonth,
      overtimeHours: {
        weekday: formatNumber(averageHours.weekday),
        rest: formatNumber(averageHours.rest),
        holiday: formatNumber(averageHours.holiday),
      },
    },
  });
  const values = useWatch({ control });
  const scenario = useMemo(() => schema.safeParse(values).data, [schema, values]);
  return { control, scenario, isEdited: formState.isDirty, reset: () => reset() };
}
