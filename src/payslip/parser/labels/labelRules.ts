import type { PayslipLineKey } from '../../types';
import type { Tag } from './keywords';

/** What an amount is, according to its label. */
export type Concept =
  | PayslipLineKey
  // Parts and subtotals
  | 'basePart'
  | 'overtimePart'
  | 'extraEarning'
  | 'deductionItem'
  | 'statutoryTotal'
  | 'deductionTotal'
  // Amounts that only derive or confirm a line
  | 'contractRate'
  | 'cumulativeBaseStart'
  | 'stampBase'
  | 'stampBeforeExemption'
  | 'stampExemption'
  | 'combinedExemption'
  | 'livingAllowance'
  | 'baseReduction'
  | 'rounding'
  // Labels with two meanings, which arithmetic separates
  | 'plainIncomeTax'
  | 'plainStampDuty'
  | 'plainGross'
  | 'plainNet'
  | 'plainBase'
  | 'plainShare'
  | 'plainTotal'
  | 'overtimeHoursOrPay'
  | 'ignored'
  | 'unknown';

/** A tag that the label must have, or several of which it must have one. */
type Requirement = Tag | Tag[];

export interface LabelRule {
  concept: Concept;
  all: Requirement[];
  none?: Tag[];
  /** True when the label alone is not enough, and arithmetic must agree. */
  isTentative?: boolean;
}

const CONTRIBUTION: Tag[] = ['sgk', 'unemployment'];
const EXEMPTION: Tag[] = ['exemption', 'minWage'];
const PAYABLE: Tag[] = ['after', 'paid', 'net'];
const EARNING: Tag[] = ['earning', 'income'];
export const SUBJECT_TAGS: Tag[] = [...CONTRIBUTION, 'tax', 'stamp'];

/** The first rule that a label satisfies gives its concept. */
export const LABEL_RULES: LabelRule[] = [
  { concept: 'ignored', all: [['identifier', 'employer', 'person']] },
  { concept: 'ignored', all: ['incentive', SUBJECT_TAGS] },
  { concept: 'rounding', all: ['rounding'] },

  // Bases
  { concept: 'ignored', all: [EXEMPTION, ['base', 'cumulative', 'previous']], none: ['before', 'after'] },
  { concept: 'ignored', all: ['carryOver'], none: ['tax'] },
  {
    concept: 'baseReduction',
    all: [
      ['exemption', 'allowance'],
      ['extra', 'deductionItem', 'base', 'sgk'],
    ],
  },
  {
    concept: 'ignored',
    all: [
      ['cumulative', 'previous'],
      [...CONTRIBUTION, 'stamp', 'gross', 'net', 'wage'],
    ],
  },
  { concept: 'cumulativeBaseStart', all: ['previous', ['base', 'cumulative']] },
  { concept: 'cumulativeBaseEnd', all: ['cumulative', 'base'] },
  { concept: 'cumulativeBaseEnd', all: ['cumulative', 'tax'], isTentative: true },
  {
    concept: 'cumulativeBaseEnd',
    all: ['cumulative'],
    none: [...EARNING, 'unknownWord', 'extra', 'deduction'],
  },
  { concept: 'ignored', all: [['cumulative', 'previous', 'bracket']] },
  { concept: 'stampBase', all: ['stamp', 'base'] },
  { concept: 'sgkBase', all: ['unemployment', 'base'], isTentative: true },
  { concept: 'sgkBase', all: ['sgk', ['base', 'earning', 'gross']] },
  { concept: 'cumulativeBaseEnd', all: ['tax', 'base', 'total'] },
  { concept: 'taxBase', all: [['tax', 'income'], 'base'] },
  { concept: 'sgkBase', all: ['premium', 'base'] },
  { concept: 'plainBase', all: ['base'], none: ['overtime', 'shift'] },

  // Taxes
  { concept: 'stampBeforeExemption', all: ['stamp', ['before', 'gross']] },
  { concept: 'taxBeforeExemption', all: ['tax', ['before', 'gross']] },
  { concept: 'stampDuty', all: ['stamp', PAYABLE] },
  { concept: 'incomeTax', all: ['tax', PAYABLE], none: ['wage', 'earning'] },
  { concept: 'incomeTax', all: ['tax', 'after', EXEMPTION] },
  { concept: 'combinedExemption', all: [EXEMPTION, 'stamp', 'income'] },
  { concept: 'stampExemption', all: [[...EXEMPTION, 'allowance'], 'stamp'] },
  { concept: 'minWageTaxExemption', all: [EXEMPTION, ['tax', 'allowance']] },
  { concept: 'minWageTaxExemption', all: ['exemption', 'minWage'], none: PAYABLE },
  { concept: 'minWageTaxExemption', all: ['exemption'], none: PAYABLE, isTentative: true },
  { concept: 'livingAllowance', all: ['livingAllowance'], none: PAYABLE },
  { concept: 'baseReduction', all: ['allowance'], none: PAYABLE },
  { concept: 'ignored', all: ['minWage'], none: PAYABLE },
  { concept: 'ignored', all: ['stamp', 'income'] },
  { concept: 'plainStampDuty', all: ['stamp'] },
  { concept: 'plainIncomeTax', all: ['tax', 'income', 'total'], isTentative: true },
  { concept: 'ignored', all: ['tax', ['total', 'sgk']] },
  { concept: 'plainIncomeTax', all: ['tax'], none: ['wage', 'earning'] },

  // Contributions and deductions
  { concept: 'ignored', all: ['deductionItem', 'outstanding'] },
  { concept: 'deductionItem', all: ['deductionItem'], none: ['net', 'after'] },
  { concept: 'ignored', all: [CONTRIBUTION, 'quantity'], none: ['premium', 'worker'] },
  { concept: 'unemployment', all: ['unemployment'] },
  { concept: 'sgkWorker', all: ['sgk', 'total'], isTentative: true },
  { concept: 'sgkWorker', all: ['sgk'] },
  { concept: 'absenceCut', all: ['absence'] },
  { concept: 'statutoryTotal', all: ['deduction', 'legal'], none: ['net'] },
  { concept: 'otherDeductions', all: ['deduction', 'other'], none: ['net'] },
  { concept: 'plainShare', all: ['worker', ['premium', 'share', 'deduction']], none: ['total'] },
  { concept: 'deductionItem', all: ['deduction', ['unknownWord', 'extra']], none: ['total', 'net'] },
  { concept: 'deductionTotal', all: ['deduction'], none: ['net'] },

  // Net pay
  { concept: 'ignored', all: ['net', ['overtime', 'shift', 'normal', 'paidLeave']] },
  { concept: 'extraEarning', all: [['extra', 'premium']] },
  { concept: 'net', all: ['paid'], none: ['gross', 'overtime', 'shift', 'quantity', 'other'] },
  { concept: 'contractRate', all: ['unitRate'] },
  { concept: 'plainNet', all: ['net'] },

  // Earnings
  { concept: 'overtimeTotal', all: [['overtime', 'shift'], 'total'], none: ['normal', 'paidLeave'] },
  { concept: 'overtimePart', all: ['overtime'] },
  { concept: 'overtimePart', all: ['shift'], none: ['normal'] },
  { concept: 'overtimePart', all: ['paidLeave', 'work'], none: ['normal'] },
  { concept: 'extraEarning', all: ['other', EARNING] },
  {
    concept: 'basePay',
    all: [
      ['normal', 'work'],
      ['total', 'earning'],
    ],
  },
  { concept: 'basePart', all: [['normal', 'paidLeave']] },
  { concept: 'basePart', all: ['work'], none: ['unknownWord'] },
  { concept: 'grossTotal', all: [[...EARNING, 'gross'], 'total'] },
  { concept: 'grossTotal', all: [EARNING, 'gross'] },
  { concept: 'contractRate', all: ['wage', 'monthly'] },
  { concept: 'plainGross', all: [['gross', ...EARNING]], none: ['unknownWord'] },
  { concept: 'plainGross', all: ['wage', 'total'] },
  { concept: 'basePart', all: ['wage', 'amount'], none: ['unknownWord'] },
  { concept: 'contractRate', all: ['wage'], none: ['unknownWord'] },
  { concept: 'plainTotal', all: ['total'] },
];
