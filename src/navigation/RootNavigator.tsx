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
            <Stack.Screen name="Items" component={ItemsScreen} />
            <Stack.Screen name="ItemForm" component={ItemFormScreen} />
            <Stack.Screen name="DateRange" component={DateRangeScreen} />
            <Stack.Screen name="MonthResult" component={MonthResultScreen} />
            <Stack.Screen name="PayslipCheck" component={PayslipCheckScreen} />
            <Stack.Screen name="PayslipCamera" component={PayslipCameraScreen} />
            <Stack.Screen name="PayslipRead" component={PayslipReadScreen} />
            <Stack.Screen name="PayslipReview" component={PayslipReviewScreen} />
            <Stack.Screen name="PayslipResult" component={PayslipResultScreen} />
            <Stack.Screen name="PayslipSaved" component={PayslipSavedScreen} />
            <Stack.Screen name="Forecast" component={ForecastScreen} />
            <Stack.Screen name="Severance" component={SeveranceScreen} />
            <Stack.Screen name="Profile" component={ProfileScreen} />
            <Stack.Screen name="SalaryHistory" component={SalaryHistoryScreen} />
            <Stack.Screen name="SalaryForm" component={SalaryFormScreen} />
            <Stack.Screen name="OvertimeSettings" component={OvertimeSettingsScreen} />
            <Stack.Screen name="WorkplaceRules" component={WorkplaceRulesScreen} />
            <Stack.Screen name="WorkplaceRule" component={WorkplaceRuleScreen} />
            <Stack.Screen name="PensionRate" component={PensionRateScreen} />
            <Stack.Screen name="OpeningTaxBases" component={OpeningTaxBasesScreen} />
            <Stack.Screen name="OpeningTaxBaseForm" component={OpeningTaxBaseFormScreen} />
            <Stack.Group {...sheets}>
              <Stack.Screen name="DayEntry" component={DayEntryScreen} getId={({ params }) => params.date} />
              <Stack.Screen name="Export" component={ExportScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="BackupExport" component={BackupExportScreen} />
        <Stack.Screen name="BackupRestore" component={BackupRestoreScreen} />
        <Stack.Group {...sheets}>
          <Stack.Screen name="BackupConfirmation" component={BackupConfirmationScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
