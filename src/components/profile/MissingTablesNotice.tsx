import type { ReactNode } from 'react';

import { useTranslator } from '../../hooks/useTranslator';
import { describeRefusal } from '../../locales/describeRefusal';
import type { MonthKey } from '../../payroll/dates';
import { Notice } from '../Notice';

/** Replaces a preview or an example in a year without tables. */
export function MissingTablesNotice({ month }: { month: MonthKey }): ReactNode {
  const translator = useTranslator();
  return (
    <Notice
      icon="cloud-download"
      title={describeRefusal(translator, 'missingTables', month)}
      message={translator.t('profile.preview.unavailable')}
    />
  );
}
