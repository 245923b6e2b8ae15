import type { LabelMapping, ParsedPayslip, PayslipLineKey, TextPage, UnmatchedLine } from '../types';
import type { Entry } from './entries/entry';
import { normalizeLabel } from './labels/foldText';
import type { Concept } from './labels/labelRules';
import { resolveLines } from './lines/resolveLines';
import { hasPersonalData } from './personalData';
import { splitPayslips } from './splitPayslips';

/** A label mapped to one of these lines adds to the line's other parts. */
const PART_CONCEPTS: Partial<Record<PayslipLineKey, Concept>> = {
  basePay: 'basePart',
  overtimeTotal: 'overtimePart',
  otherDeductions: 'deductionItem',
};
const UNMATCHED_CONCEPTS: Concept[] = ['unknown', 'plainBase', 'plainShare', 'plainTotal'];

function applyMappings(entries: Entry[], labelMappings: LabelMapping[]): Entry[] {
  const lineKeys = new Map(labelMappings.map(({ normalizedLabel, lineKey }) => [normalizedLabel, lineKey]));
  return entries.map((entry) => {
    const lineKey = lineKeys.get(normalizeLabel(entry.label));
    return lineKey && entry.concept !== 'overtimeHoursOrPay'
      ? { ...entry, concept: PART_CONCEPTS[lineKey] ?? lineKey, isTentative: false, isMapped: true }
      : entry;
  });
}

function listUnmatchedLines(
  entries: Entry[],
  lines: ParsedPayslip['lines'],
  personWords: string[],
): UnmatchedLine[] {
  const usedAmounts = Object.values(lines).map(({ amount }) => amount);
  const personWordSet = new Set(personWords);
  return entries
    .filter(
      ({ concept, amount, isTentative }) =>
        UNMATCHED_CONCEPTS.includes(concept) && !isTentative && amount > 0 && !usedAmounts.includes(amount),
    )
    .map(({ label, amount }) => ({
      label: label.replace(/:$/, ''),
      normalizedLabel: normalizeLabel(label),
      amount,
    }))
    .filter(({ label, normalizedLabel }) => normalizedLabel !== '' && !hasPersonalData(label, personWordSet));
}

/** Returns the distinct payslips on `pages`, in page order. The result is empty when no page holds an amount. */
export function parsePayslips(pages: TextPage[], labelMappings: LabelMapping[]): ParsedPayslip[] {
  return splitPayslips(pages).map(({ pageIndexes, month, entries, personWords }) => {
    const mappedEntries = applyMappings(entries, labelMappings);
    const { lines, isUnemploymentMerged } = resolveLines(mappedEntries, month);
    const unmatchedLines = listUnmatchedLines(mappedEntries, lines, personWords);
    return { pageIndexes, month, lines, unmatchedLines, isUnemploymentMerged };
  });
}
