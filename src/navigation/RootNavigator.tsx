import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useMemo } from 'react';

import { useServices } from '../hooks/useServices';
import { BackupConfirmationScreen } from '../screens/backup/BackupConfirmationScreen';
import { BackupExportScreen } from '../screens/backup/BackupExportScreen';
import { BackupRestoreScreen } from '../screens/backup/BackupRestoreScreen';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { DateRangeScreen } from '../screens/dateRange/DateRangeScreen';
import { DayEntryScreen } from '../screens/dayEntry/DayEntryScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { ForecastScreen } from '../screens/forecast/ForecastScreen';
import { ItemFormScreen } from '../screens/items/ItemFormScreen';
import { ItemsScreen } from '../screens/items/ItemsScreen';
import { LegalScreen } from '../screens/legal/LegalScreen';
import { MonthResultScreen } from '../screens/monthResult/MonthResultScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PayslipCameraScreen } from '../screens/payslip/camera/PayslipCameraScreen';
import { PayslipCheckScreen } from '../screens/payslip/PayslipCheckScreen';
import { PayslipReadScreen } from '../screens/payslip/read/PayslipReadScreen';
import { PayslipResultScreen } from '../screens/payslip/result/PayslipResultScreen';
import { PayslipSavedScreen } from '../screens/payslip/result/PayslipSavedScreen';
import { PayslipReviewScreen } from '../screens/payslip/review/PayslipReviewScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { OvertimeSettingsScreen } from '../screens/settings/OvertimeSettingsScreen';
import { ProfileScreen } from '../screens/settings/ProfileScreen';
import { PensionRateScreen } from '../screens/settings/rules/PensionRateScreen';
import { WorkplaceRuleScreen } from '../screens/settings/rules/WorkplaceRuleScreen';
import { WorkplaceRulesScreen } from '../screens/settings/rules/WorkplaceRulesScreen';
import { SalaryFormScreen } from '../screens/settings/salary/SalaryFormScreen';
import { SalaryHistoryScreen } from '../screens/settings/salary/SalaryHistoryScreen';
import { OpeningTaxBaseFormScreen } from '../screens/settings/taxBases/OpeningTaxBaseFormScreen';
import { OpeningTaxBasesScreen } from '../screens/settings/taxBases/OpeningTaxBasesScreen';
import { SeveranceScreen } from '../screens/severance/SeveranceScreen';
import { useAppSelector } from '../store/hooks';
import { selectHasProfile } from '../store/selectors';
import { useTheme } from '../theme/theme';
import { renderWithProGate } from './ProGate';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const DOCUMENT_TITLE = { enabled: false };

/** With inline requires, `getComponent` defers loading a screen's modules until it is opened. */
export function RootNavigator(): ReactNode {
  const hasProfile = useAppSelector(selectHasProfile);
  const { sheets } = useServices();
  const { isDark, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [isDark, colors]);

  // The key discards the whole history when the profile is created or deleted.
  return (
    <NavigationContainer key={String(hasProfile)} theme={navigationTheme} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderWithProGate}>
        {hasProfile ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Items" getComponent={() => ItemsScreen} />
            <Stack.Screen name="ItemForm" getComponent={() => ItemFormScreen} />
            <Stack.Screen name="DateRange" getComponent={() => DateRangeScreen} />
            <Stack.Screen name="MonthResult" getComponent={() => MonthResultScreen} />
            <Stack.Screen name="PayslipCheck" getComponent={() => PayslipCheckScreen} />
            <Stack.Screen name="PayslipCamera" getComponent={() => PayslipCameraScreen} />
            <Stack.Screen name="PayslipRead" getComponent={() => PayslipReadScreen} />
            <Stack.Screen name="PayslipReview" getComponent={() => PayslipReviewScreen} />
            <Stack.Screen name="PayslipResult" getComponent={() => PayslipResultScreen} />
            <Stack.Screen name="PayslipSaved" getComponent={() => PayslipSavedScreen} />
            <Stack.Screen name="Forecast" getComponent={() => ForecastScreen} />
            <Stack.Screen name="Severance" getComponent={() => SeveranceScreen} />
            <Stack.Screen name="Profile" getComponent={() => ProfileScreen} />
            <Stack.Screen name="SalaryHistory" getComponent={() => SalaryHistoryScreen} />
            <Stack.Screen name="SalaryForm" getComponent={() => SalaryFormScreen} />
            <Stack.Screen name="OvertimeSettings" getComponent={() => OvertimeSettingsScreen} />
            <Stack.Screen name="WorkplaceRules" getComponent={() => WorkplaceRulesScreen} />
            <Stack.Screen name="WorkplaceRule" getComponent={() => WorkplaceRuleScreen} />
            <Stack.Screen name="PensionRate" getComponent={() => PensionRateScreen} />
            <Stack.Screen name="OpeningTaxBases" getComponent={() => OpeningTaxBasesScreen} />
            <Stack.Screen name="OpeningTaxBaseForm" getComponent={() => OpeningTaxBaseFormScreen} />
            <Stack.Group {...sheets}>
              <Stack.Screen
                name="DayEntry"
                getComponent={() => DayEntryScreen}
                getId={({ params }) => params.date}
              />
              <Stack.Screen name="Export" getComponent={() => ExportScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
        )}
        <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
        <Stack.Screen name="Legal" getComponent={() => LegalScreen} />
        <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
        <Stack.Screen name="BackupExport" getComponent={() => BackupExportScreen} />
        <Stack.Screen name="BackupRestore" getComponent={() => BackupRestoreScreen} />
        <Stack.Group {...sheets}>
          <Stack.Screen name="BackupConfirmation" getComponent={() => BackupConfirmationScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
