import type { Translator } from '../locales/translator';
import type { DateKey } from '../payroll/dates';
import type { Ledger } from '../payroll/ledger';

export interface ExportContext {
  translator: Translator;
  ledger: Ledger;
  today: DateKey;
}
