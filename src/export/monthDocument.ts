import { describeBreakdownLine } from '../locales/describeBreakdownLine';
import type { Translator } from '../locales/translator';
import { getTotalOvertimeHours } from '../payroll/attendance';
import { BREAKDOWN_SECTIONS, createBreakdown } from '../payroll/breakdown';
import type { MonthKey } from '../payroll/dates';
import type { CalculatedMonth } from '../payroll/ledger';
import { sumPayTotals } from '../payroll/yearSummary';
import type { ExportContext } from './exportContext';
import { html, type HtmlContent } from './html';
import { renderDocument, renderSection, renderTable, type TableColumn, type TableRow } from './htmlDocument';
import { listTimesheetRows } from './timesheet';
import { renderTotalsTiles } from './totalsTiles';

const BREAKDOWN_COLUMNS: TableColumn[] = [{ type: 'text' }, { type: 'number' }];

function renderBreakdown(translator: Translator, calculation: CalculatedMonth): HtmlContent {
  const breakdown = createBreakdown(calculation);
  const sections = BREAKDOWN_SECTIONS.map((section) => {
    const rows = breakdown[section].map((line): TableRow => {
      const { label, detail } = describeBreakdownLine(translator, line);
      return {
        cells: [html`${label}&ensp;<small>${detail}</small>`, translator.formatMoney(line.amount)],
        emphasis: line.emphasis,
      };
    });
    return renderSection(translator.t(`payroll.sections.${section}`), renderTable(BREAKDOWN_COLUMNS, rows));
  });
  return [renderTotalsTiles(translator, sumPayTotals([calculation])), sections];
}

function renderTimesheet({ translator, ledger, today }: ExportContext, month: MonthKey): HtmlContent {
  const { t, formatDayAndMonth, formatNumber } = translator;
  const attendance = ledger.getAttendance(month);
  const columns: TableColumn[] = [
    { heading: t('export.columns.date'), type: 'label' },
    { heading: t('export.columns.state'), type: 'label' },
    { heading: t('export.columns.overtimeHours'), type: 'number' },
    { heading: t('export.columns.overtimeType'), type: 'label' },
    { heading: t('export.columns.note'), type: 'text' },
  ];
  const dayRows = listTimesheetRows(translator, ledger, month, today).map((row): TableRow => ({
    cells: [
      html`${formatDayAndMonth(row.date)} <small>${row.weekday}</small>`,
      row.state,
      row.overtimeHours !== null && formatNumber(row.overtimeHours),
      row.overtimeType,
      html`<small>${row.holiday}</small> ${row.note}`,
    ],
    emphasis: row.isDayOff ? 'muted' : 'normal',
  }));
  const dayCounts = (['leave', 'sick', 'missing'] as const)
    .map(
      (status) =>
        `${t(`month.counts.${status}`)}: ${translator.formatDayCount(attendance[`${status}DayCount`])}`,
    )
    .join(' · ');
  const totalCells = [t('export.total'), '', formatNumber(getTotalOvertimeHours(attendance)), '', dayCounts];
  return renderTable(columns, [...dayRows, { cells: totalCells, emphasis: 'total' }]);
}

/** A month without a result has only its timesheet. */
export function createMonthDocument(context: ExportContext, month: MonthKey): string {
  const { translator, ledger, today } = context;
  const { t, formatMonth, formatDate } = translator;
  const calculation = ledger.findCalculation(month);
  const createdOn = t('export.createdOn', { date: formatDate(today) });
  return renderDocument(translator, {
    title: t('export.monthTitle', { month: formatMonth(month) }),
    subtitle: calculation ? `${t(`export.monthStates.${calculation.state}`)} · ${createdOn}` : createdOn,
    body: [
      calculation && renderBreakdown(translator, calculation),
      renderSection(`${t('export.timesheet')} · ${formatMonth(month)}`, renderTimesheet(context, month), {
        startsPage: calculation !== undefined,
      }),
    ],
  });
}
