import {
  classifyTags,
  hasAnyTag,
  hasOnlyTags,
  joinTags,
  type Classification,
  type Tags,
} from '../labels/classifyLabel';
import type { Tag } from '../labels/keywords';
import { SUBJECT_TAGS, type Concept } from '../labels/labelRules';

/** The words of labels that mean nothing without a subject, such as `Matrah` and `İşçi Prim Tutarı`. */
const GENERIC_TAGS: Tag[] = [
  'employer',
  'cumulative',
  'previous',
  'paid',
  'base',
  'worker',
  'share',
  'premium',
  'amount',
  'exemption',
  'minWage',
  'deduction',
  'before',
  'after',
  'monthly',
];
/** The header words that change the meaning of a tax or a contribution. */
const ROLE_TAGS: Tag[] = ['base', 'employer', 'exemption', 'before', 'after', 'paid', 'previous'];
const EARNING_CONCEPTS: Concept[] = ['basePay', 'basePart', 'overtimeTotal', 'overtimePart', 'grossTotal'];

export interface LabelContext {
  /** The header of the amount's column. */
  column?: Tags;
  /** The merged cell beside the label. */
  group?: Tags;
  /** The heading above the label. */
  section?: Tags;
}

export function isGenericLabel(tags: Tags): boolean {
  return hasOnlyTags(tags, GENERIC_TAGS);
}

function addSubject(tags: Tags, { column, group, section }: LabelContext): Tags {
  const context = column && hasAnyTag(column, SUBJECT_TAGS) ? column : (group ?? section);
  const subjectTags = SUBJECT_TAGS.filter((tag) => context?.has(tag));
  // `SGK VE VERGİ` names two subjects, but `İŞSİZLİK SİGORTASI` and `DAMGA VERGİSİ` name one.
  const isOneSubject = !(context?.has('sgk') && context.has('tax'));
  // `Ödenecek Tutar` is the net pay under any heading, and `Yıl İçi Toplam` needs no subject.
  const isComplete = context === section && hasAnyTag(tags, ['paid', 'cumulative']);
  return isGenericLabel(tags) && isOneSubject && !isComplete ? joinTags(tags, subjectTags) : tags;
}

function classifyInSection(classification: Classification, tags: Tags, section: Tags): Classification {
  const { concept } = classification;
  const isDeductionSection = section.has('deduction') && !hasAnyTag(section, ['earning', ...SUBJECT_TAGS]);
  const isEarningSection =
    hasAnyTag(section, ['earning', 'income']) && !hasAnyTag(section, ['deduction', 'tax']);
  if (section.has('employer') && ['sgkWorker', 'unemployment'].includes(concept) && !tags.has('worker')) {
    return { concept, isTentative: true };
  }
  if (concept === 'plainTotal' && hasOnlyTags(tags, ['total', 'amount'])) {
    return hasAnyTag(section, SUBJECT_TAGS) ? { concept: 'ignored' } : classifyTags(joinTags(tags, section));
  }
  if (isDeductionSection && (concept === 'extraEarning' || (concept === 'unknown' && section.has('other')))) {
    return { concept: 'deductionItem' };
  }
  const isOvertimeSection =
    hasAnyTag(section, ['overtime', 'shift']) && !hasAnyTag(section, ['normal', 'wage']);
  if (isOvertimeSection && (concept === 'basePart' || concept === 'unknown')) {
    return { concept: 'overtimePart' };
  }
  if (isEarningSection && concept === 'contractRate' && !tags.has('unitRate')) {
    return { concept: 'basePart', isTentative: true };
  }
  return classification;
}

/** Returns the concept of an amount from its row label and the text around it. */
export function classifyInContext(labelTags: Tags, context: LabelContext): Classification {
  const { column = new Set<Tag>(), group, section } = context;
  let tags = addSubject(labelTags, context);
  if (hasAnyTag(tags, SUBJECT_TAGS)) {
    const isOwnRole = (tag: Tag): boolean => tag === 'employer' && tags.has('worker');
    tags = joinTags(
      tags,
      ROLE_TAGS.filter((tag) => column.has(tag) && !isOwnRole(tag)),
    );
  }
  if (column.has('cumulative')) {
    return hasAnyTag(tags, ['base']) ? classifyTags(joinTags(tags, ['cumulative'])) : { concept: 'ignored' };
  }
  const classification = classifyTags(tags);
  if (column.has('net') && EARNING_CONCEPTS.includes(classification.concept)) {
    return { concept: 'ignored' };
  }
  // A table with one column for earnings and one for deductions.
  const enclosingTags = hasAnyTag(column, ['earning', 'deduction']) ? column : (group ?? section);
  return enclosingTags ? classifyInSection(classification, tags, enclosingTags) : classification;
}
