import type { Kurus } from '../../../payroll/money';
import type { Reading } from './readings';
import type { Contributions } from './resolveContributions';
import type { TaxOption } from './taxOptions';

const MAX_OPTION_COUNT = 8;

/** One choice for each statutory deduction. An absent line counts as zero. */
export interface Withholding {
  incomeTax?: TaxOption;
  stampDuty?: TaxOption;
  total: Kurus;
}

export interface NetPay extends Omit<Withholding, 'total'> {
  grossTotal?: Reading;
  otherDeductions?: Reading;
  net?: Reading;
  /** True when the contributions and taxes add up to a printed result. */
  isWithholdingConfirmed: boolean;
}

export interface NetPayEvidence {
  contributions: Contributions;
  incomeTaxOptions: TaxOption[];
  stampDutyOptions: TaxOption[];
}

/** Without options, the only choice is undefined: the line is absent. */
function listChoices<Option>(options: Option[]): (Option | undefined)[] {
  return options.length > 0 ? options.slice(0, MAX_OPTION_COUNT) : [undefined];
}

export function listWithholdings({
  contributions,
  incomeTaxOptions,
  stampDutyOptions,
}: NetPayEvidence): Withholding[] {
  return contributions.unemploymentAmounts.flatMap((unemployment) =>
    listChoices(incomeTaxOptions).flatMap((incomeTax) =>
      listChoices(stampDutyOptions).map((stampDuty) => ({
        incomeTax,
        stampDuty,
        total:
          (contributions.sgkWorker?.amount ?? 0) +
          unemployment +
          (incomeTax?.amount ?? 0) +
          (stampDuty?.amount ?? 0),
      })),
    ),
  );
}
