import {
  describeCause,
  describeInconsistencies,
  describeLineKey,
  listDistinctAlternatives,
} from '../locales/describePayslipCheck';
import type { Translator } from '../locales/translator';
import type { MonthKey } from '../payroll/dates';
import type { Finding } from '../payslip/causes/findCauses';
import type { PayslipCheck } from '../payslip/checkPayslip';
import { exceedsTolerance, listPrintedLines, type PrintedLine } from '../payslip/comparison';
import { html, type Html } from './html';
import { renderDocument, renderNotice, renderSection, renderTable, renderTiles } from './htmlDocument';

function renderNetTiles({ t, formatMoney }: Translator, net: PrintedLine): Html {
  return renderTiles([
    { label: t('payslip.summary.netDifference'), value: formatMoney(net.diff, { showPlus: true }) },
    { label: t('payslip.summary.appNet'), value: formatMoney(net.appValue) },
    { label: t('payslip.summary.slipNet'), value: formatMoney(net.slipValue) },
  ]);
}

function renderFinding(translator: Translator, finding: Finding): Html {
  const { title, detail } = describeCause(translator, finding.cause);
  const causes = listDistinctAlternatives(translator, finding)
    .map(({ cause }) => describeCause(translator, cause).title)
    .join('; ');
  const alternatives = causes === '' ? [] : [translator.t('payslip.summary.alternatives', { causes })];
  return renderNotice([detail, ...alternatives].join(' '), title);
}

function renderLines(translator: Translator, lines: PrintedLine[], check: PayslipCheck): Html {
  const { t, formatMoney } = translator;
  return renderTable(
    [
      { heading: t('payslip.summary.line'), type: 'text' },
      { heading: t('payslip.summary.app'), type: 'number' },
      { heading: t('payslip.result.slip'), type: 'number' },
      { heading: t('payslip.summary.difference'), type: 'number' },
    ],
    lines.map(({ key, appValue, slipValue, diff }) => ({
      cells: [
        html`${describeLineKey(translator, key)}
        ${check.originKeys.includes(key) && html`<small>· ${t('payslip.result.origin')}</small>`}`,
        formatMoney(appValue),
        formatMoney(slipValue),
        formatMoney(diff, { showPlus: true }),
      ],
      emphasis: exceedsTolerance(diff) ? 'highlighted' : 'normal',
    })),
  );
}

/** Returns the HTML of a letter that asks the payroll office to look at the differences. It contains no personal data. */
export function renderPayslipSummary(translator: Translator, month: MonthKey, check: PayslipCheck): string {
  const { t, formatMonth } = translator;
  const { verdict, findings, inconsistencies } = check;
  const lines = listPrintedLines(check.lines);
  const net = lines.find((line) => line.key === 'net');
  const introKey = verdict.kind === 'matches' ? 'introMatches' : 'intro';
  return renderDocument(translator, {
    title: t('payslip.summary.title'),
    subtitle: formatMonth(month),
    body: [
      renderSection(
        t('payslip.summary.greeting'),
        html`<p>${t(`payslip.summary.${introKey}`, { month: formatMonth(month) })}</p>`,
      ),
      net && renderNetTiles(translator, net),
      findings.map((finding) => renderFinding(translator, finding)),
      inconsistencies.length > 0 &&
        renderNotice(
          describeInconsistencies(translator, inconsistencies),
          t('payslip.result.inconsistentTitle'),
        ),
      renderSection(t('payslip.result.lines'), renderLines(translator, lines, check)),
      html`<p><br />${t('payslip.summary.closing')}</p>`,
    ],
  });
}
