import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Backup } from '../backup/payload';
import type { DateKey, MonthKey } from '../payroll/dates';
import type { ItemKey } from '../payroll/items';
import type { SalaryPeriod } from '../payroll/salaryHistory';
import type { ItemKind } from '../payroll/types';
import type { PayslipComparison, PayslipSource } from '../payslip/comparisonRecord';
import type { ParsedPayslip } from '../payslip/types';
import type { DayDraft } from '../screens/dayEntry/dayDraft';
import type { RuleName } from '../screens/settings/rules/ruleDefinitions';
import type { PayslipFile } from '../services/payslipFile/readPayslipFile';

export type TabParamList = {
  Month: undefined;
  Reports: undefined;
  Reference: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  DayEntry: { date: DateKey; draft?: DayDraft };
  DateRange: { firstDate: DateKey; status?: 'leave' | 'sick' | 'missing' };
  Items: { month: MonthKey };
  ItemForm: { month: MonthKey; kind: ItemKind; editedItem?: ItemKey };
  MonthResult: { month: MonthKey };
  Export: { month: MonthKey } | { year: number };
  Forecast: undefined;
  Severance: undefined;
  PayslipCheck: { month: MonthKey };
  PayslipCamera: { month: MonthKey };
  /** The screen deletes `file`. */
  PayslipRead: { month: MonthKey; file: PayslipFile };
  PayslipReview: { month: MonthKey; source: PayslipSource; payslip: ParsedPayslip };
  PayslipResult: Pick<PayslipComparison, 'month' | 'source' | 'lines'>;
  PayslipSaved: { comparison: PayslipComparison };
  Backup: undefined;
  BackupExport: undefined;
  BackupRestore: undefined;
  BackupConfirmation: { backup: Backup };
  Profile: undefined;
  SalaryHistory: undefined;
  SalaryForm: { period: SalaryPeriod } | undefined;
  OvertimeSettings: undefined;
  WorkplaceRules: undefined;
  WorkplaceRule: { name: RuleName };
  PensionRate: undefined;
  OpeningTaxBases: undefined;
  OpeningTaxBaseForm: undefined;
  Paywall: undefined;
  Legal: { document: 'disclaimer' | 'privacy' | 'terms' };
};

export type ScreenProps<Route extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Route
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation reads this interface by declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}
