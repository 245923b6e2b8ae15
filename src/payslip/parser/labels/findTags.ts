import { listFoldedWords } from './foldText';
import { KEYWORDS, type Tag } from './keywords';

/** Shorter keywords would match unrelated words when they lose a letter or have one misread. */
const MIN_BLANKED_LENGTH = 4;
const MIN_APPROXIMATE_LENGTH = 5;
const MIN_TWO_EDIT_LENGTH = 8;

interface Keyword {
  letters: string;
  isStem: boolean;
  tags: Tag[];
}

/** Merges the letters that OCR confuses: `ı` is read as `l`, and `Ý` as `Y`. */
function listWords(text: string): string[] {
  return listFoldedWords(text).map((word) => word.replace(/[ly]/g, 'i'));
}

/** Returns a keyword's letters, also as printed by a font that leaves `İ`, `Ş` and `Ğ` blank. */
function listSpellings(keyword: string): string[] {
  const blankedSpellings = [keyword.replace(/(^| )i|[şğ]/g, ''), keyword.replace(/[işğ]/g, '')]
    .map((spelling) => listWords(spelling).join(''))
    .filter((letters) => letters.length >= MIN_BLANKED_LENGTH);
  return [listWords(keyword).join(''), ...blankedSpellings];
}

function listKeywordsLongestFirst(): Keyword[] {
  const keywords = new Map<string, Keyword>();
  for (const [tag, list] of Object.entries(KEYWORDS)) {
    for (const text of list.split(', ')) {
      const isStem = text.endsWith('*');
      for (const letters of listSpellings(text)) {
        const key = `${letters} ${isStem}`;
        keywords.set(key, { letters, isStem, tags: [...(keywords.get(key)?.tags ?? []), tag as Tag] });
      }
    }
  }
  return [...keywords.values()].sort((a, b) => b.letters.length - a.letters.length);
}

const keywordsByInitial = new Map<string, Keyword[]>();
const longStems: Keyword[] = [];

/** The index is built on first use, which keeps it out of the app's start-up time. */
function getKeywordsStartingWith(initial: string): Keyword[] {
  if (keywordsByInitial.size === 0) {
    for (const keyword of listKeywordsLongestFirst()) {
      const key = keyword.letters.charAt(0);
      keywordsByInitial.set(key, [...(keywordsByInitial.get(key) ?? []), keyword]);
      if (keyword.isStem && keyword.letters.length >= MIN_APPROXIMATE_LENGTH) {
        longStems.push(keyword);
      }
    }
  }
  return keywordsByInitial.get(initial) ?? [];
}

/** Returns whether at most `editCount` edits turn `stem` into a prefix of `word`. */
function isApproximatePrefix(stem: string, word: string, editCount: number): boolean {
  let index = 0;
  while (index < stem.length && stem[index] === word[index]) {
    index++;
  }
  if (index === stem.length || editCount === 0) {
    return index === stem.length;
  }
  return (
    isApproximatePrefix(stem.slice(index + 1), word.slice(index + 1), editCount - 1) ||
    isApproximatePrefix(stem.slice(index + 1), word.slice(index), editCount - 1) ||
    isApproximatePrefix(stem.slice(index), word.slice(index + 1), editCount - 1)
  );
}

function findMisreadTags(word: string): Tag[] {
  if (word.length < MIN_APPROXIMATE_LENGTH) {
    return [];
  }
  const findStem = (editCount: number, minLength: number): Keyword | undefined =>
    longStems.find(
      ({ letters }) => letters.length >= minLength && isApproximatePrefix(letters, word, editCount),
    );
  return (findStem(1, MIN_APPROXIMATE_LENGTH) ?? findStem(2, MIN_TWO_EDIT_LENGTH))?.tags ?? [];
}

/** Returns the tags of the words of `label`. `isOcr` also accepts words with a misread letter. */
export function findTags(label: string, isOcr: boolean): Set<Tag> {
  const words = listWords(label);
  const letters = words.join('');
  let letterCount = 0;
  const wordEnds = words.map((word) => (letterCount += word.length));
  const getWordEnd = (index: number): number => wordEnds.find((end) => end >= index) ?? letters.length;

  const tags: Tag[] = [];
  let start = 0;
  while (start < letters.length) {
    const keyword = getKeywordsStartingWith(letters.charAt(start)).find(
      (candidate) =>
        letters.startsWith(candidate.letters, start) &&
        (candidate.isStem || wordEnds.includes(start + candidate.letters.length)),
    );
    const keywordEnd = start + (keyword?.letters.length ?? 1);
    const end = getWordEnd(keywordEnd);
    const remainder = letters.slice(keyword ? keywordEnd : start, end);
    // Words that are printed without a space between them, as in `GELİRVERGİSİ`.
    const joinedTags =
      remainder.length < MIN_APPROXIMATE_LENGTH
        ? []
        : longStems
            .filter((stem) => keyword && remainder.includes(stem.letters))
            .flatMap((stem) => stem.tags);
    const wordTags = keyword ? [...keyword.tags, ...joinedTags] : isOcr ? findMisreadTags(remainder) : [];
    tags.push(...wordTags);
    if (wordTags.length === 0 && remainder.length >= 3) {
      tags.push('unknownWord');
    }
    start = end;
  }
  return new Set(tags);
}
