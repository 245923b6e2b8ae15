import { zodResolver } from '@hookform/resolvers/zod';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { useTranslator } from '../../hooks/useTranslator';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { DetailsStep } from './DetailsStep';
import { createDefaultValues, createOnboardingSchema } from './onboardingForm';
import { OvertimeStep } from './OvertimeStep';
import { SalaryStep } from './SalaryStep';
import type { OnboardingParamList } from './steps';
import { WelcomeStep } from './WelcomeStep';

const Stack = createNativeStackNavigator<OnboardingParamList>();

/** One form spans a stack of steps, so the system's back button and swipe go back a step and keep the answers. */
export function OnboardingScreen(): ReactNode {
  const translator = useTranslator();
  const today = useAppSelector(selectToday);
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(createOnboardingSchema(translator, today)),
    defaultValues: createDefaultValues(translator, today),
  });
  return (
    <FormProvider {...form}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeStep} />
        <Stack.Screen name="SalaryStep" component={SalaryStep} />
        <Stack.Screen name="OvertimeStep" component={OvertimeStep} />
        <Stack.Screen name="DetailsStep" component={DetailsStep} />
      </Stack.Navigator>
    </FormProvider>
  );
}
