import { memo, type ReactNode } from 'react';

import type { OvertimeUsage, YearSummary } from '../../payroll/yearSummary';
import { OvertimeLimitCard } from './OvertimeLimitCard';
import { ReportRows } from './ReportRows';
import { YearBreakdown } from './YearBreakdown';

interface YearDetailsProps {
  summary: YearSummary;
  overtimeUsage: OvertimeUsage;
}

/** The sections below the chart. Overtime needs no tax tables, so it also shows in a year without results. */
export const YearDetails = memo(function YearDetails({
  summary,
  overtimeUsage,
}: YearDetailsProps): ReactNode {
  const hasResults = summary.months.length > 0;
  return (
    <>
      {hasResults && <ReportRows summary={summary} />}
      {(hasResults || overtimeUsage.hours > 0) && <OvertimeLimitCard usage={overtimeUsage} />}
      {hasResults && <YearBreakdown totals={summary.totals} />}
    </>
  );
});
