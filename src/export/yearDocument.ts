import type { TranslationKey, Translator } from '../locales/translator';
import { type PayTotals, summarizeYear, type YearSummary } from '../payroll/yearSummary';
import type { ExportContext } from './exportContext';
import { html, type Html } from './html';
import {
  renderDocument,
  renderNotice,
  renderSection,
  renderTable,
  type TableColumn,
  type TableRow,
} from './htmlDocument';
import { renderTotalsTiles } from './totalsTiles';
import { ATTENDANCE_COLUMNS, DEDUCTION_COLUMNS, EARNING_COLUMNS, type YearColumn } from './yearColumns';

const TABLES: { headingKey: TranslationKey; columns: YearColumn[] }[] = [
  { headingKey: 'export.earningsTable', columns: [...ATTENDANCE_COLUMNS, ...EARNING_COLUMNS] },
  { headingKey: 'export.deductionsTable', columns: DEDUCTION_COLUMNS },
];

function renderYearTable(translator: Translator, summary: YearSummary, columns: YearColumn[]): Html {
  const { t, formatMoney, formatNumber, formatMonthName } = translator;
  const formatTotals = (totals: PayTotals): string[] =>
    columns.map(({ key, isAmount }) => (isAmount ? formatMoney(totals[key]) : formatNumber(totals[key])));
  const monthRows = summary.months.map(({ month, state, totals }): TableRow => ({
    cells: [
      html`${formatMonthName(month)} <small>· ${t(`payroll.monthStates.${state}`)}</small>`,
      ...formatTotals(totals),
    ],
    emphasis: state === 'estimated' ? 'muted' : 'normal',
  }));
  return renderTable(
    [
      { heading: t('export.columns.month'), type: 'label' },
      ...columns.map(({ headingKey }): TableColumn => ({ heading: t(headingKey), type: 'number' })),
    ],
    [...monthRows, { cells: [t('export.total'), ...formatTotals(summary.totals)], emphasis: 'total' }],
    { isDense: true },
  );
}

export function createYearDocument({ translator, ledger, today }: ExportContext, year: number): string {
  const { t, formatDate } = translator;
  const summary = summarizeYear(ledger, year, today);
  return renderDocument(translator, {
    title: t('export.yearTitle', { year }),
    subtitle: t('export.createdOn', { date: formatDate(today) }),
    body: [
      renderTotalsTiles(translator, summary.totals),
      summary.months.some(({ state }) => state === 'estimated') && renderNotice(t('reports.estimateNote')),
      TABLES.map(({ headingKey, columns }) =>
        renderSection(t(headingKey), renderYearTable(translator, summary, columns)),
      ),
    ],
  });
}
