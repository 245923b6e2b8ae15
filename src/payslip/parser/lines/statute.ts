import type { MonthKey } from '../../../payroll/dates';
import { calculateBracketTax, calculateMinWageBase } from '../../../payroll/incomeTax';
import { applyRate, sumBy, type Kurus } from '../../../payroll/money';
import { BUNDLED_TAX_TABLES, findStatutoryFigures, listTableYears } from '../../../payroll/taxTables';
import type { StatutoryFigures } from '../../../payroll/types';

/** The public figures that relate a payslip's amounts to each other. Nothing here depends on the user. */
export interface Statute {
  figures: StatutoryFigures;
  /** The minimum wage exemption for each possible month of hire, from January. */
  taxExemptions: Kurus[];
  stampExemption: Kurus;
}

function listTaxExemptions(figures: StatutoryFigures): Kurus[] {
  const { brackets, earlierMinWages, minWageGross } = figures;
  const exemptions = Array.from({ length: earlierMinWages.length + 1 }, (_, hireMonthIndex) => {
    const baseStart = sumBy(earlierMinWages.slice(hireMonthIndex), (wage) =>
      calculateMinWageBase(figures, wage),
    );
    return calculateBracketTax(brackets, baseStart, baseStart + calculateMinWageBase(figures, minWageGross));
  });
  return [...new Set(exemptions)];
}

/** Uses the latest table for an unknown month: its rates still apply, and its amounts then match nothing. */
export function findStatute(month: MonthKey | null): Statute {
  const latestMonth = `${Math.max(...listTableYears(BUNDLED_TAX_TABLES))}-12`;
  const figures =
    findStatutoryFigures(BUNDLED_TAX_TABLES, month ?? latestMonth) ??
    findStatutoryFigures(BUNDLED_TAX_TABLES, latestMonth)!;
  return {
    figures,
    taxExemptions: listTaxExemptions(figures),
    stampExemption: applyRate(figures.minWageGross, figures.stampRate),
  };
}

/** Returns the tax on `taxBase` within each single bracket. */
export function listFlatTaxes({ figures }: Statute, taxBase: Kurus): Kurus[] {
  return figures.brackets.map(({ ratePercent }) => applyRate(taxBase, ratePercent / 100));
}

export function calculateTaxAfter({ figures }: Statute, baseStart: Kurus, taxBase: Kurus): Kurus {
  return calculateBracketTax(figures.brackets, baseStart, baseStart + taxBase);
}
