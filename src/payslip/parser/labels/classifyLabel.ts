import { findTags } from './findTags';
import type { Tag } from './keywords';
import { LABEL_RULES, SUBJECT_TAGS, type LabelRule } from './labelRules';

export type Tags = ReadonlySet<Tag>;
export type Classification = Pick<LabelRule, 'concept' | 'isTentative'>;

export function hasAnyTag(tags: Tags, candidates: Tag[]): boolean {
  return candidates.some((tag) => tags.has(tag));
}

/** Returns whether `tags` is not empty and has no tag outside `allowedTags`. */
export function hasOnlyTags(tags: Tags, allowedTags: Tag[]): boolean {
  return tags.size > 0 && [...tags].every((tag) => allowedTags.includes(tag));
}

export function joinTags(...tagLists: Iterable<Tag>[]): Tags {
  return new Set(tagLists.flatMap((tags) => [...tags]));
}

export function classifyTags(tags: Tags): Classification {
  const rule = LABEL_RULES.find(
    ({ all, none = [] }) =>
      all.every((required) =>
        typeof required === 'string' ? tags.has(required) : hasAnyTag(tags, required),
      ) && !hasAnyTag(tags, none),
  );
  return rule ?? { concept: 'unknown' };
}

/**
 * Returns the tags of `label`. Text in parentheses counts in `GV (İstisna öncesi)`, where it qualifies a tax or
 * a contribution, but not in `Net Ödenen (GV istisnası dahil)`, where it is a remark.
 */
export function readLabelTags(label: string, isOcr: boolean): Tags {
  const mainTags = findTags(label.replace(/\([^)]*\)?/g, ' '), isOcr);
  const isQualifiable =
    hasAnyTag(mainTags, [...SUBJECT_TAGS, 'base', 'cumulative']) ||
    classifyTags(mainTags).concept === 'unknown';
  return label.includes('(') && isQualifiable ? findTags(label, isOcr) : mainTags;
}
