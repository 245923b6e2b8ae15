/** `Ý`, `Þ` and `Ð` are `İ`, `Ş` and `Ğ` decoded with the wrong code page. */
const ACCENTED_LETTERS = 'İIıÝýîŞşÞþĞğÐðÇçÖöÜüûÂâ';
const PLAIN_LETTERS = 'iiiiiissssggggccoouuuaa';
const ACCENTED_PATTERN = new RegExp(`[${ACCENTED_LETTERS}]`, 'g');

/** Returns `text` in lower case and without Turkish diacritics, which OCR often drops. */
export function foldText(text: string): string {
  return text
    .replace(ACCENTED_PATTERN, (letter) => PLAIN_LETTERS.charAt(ACCENTED_LETTERS.indexOf(letter)))
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '');
}

export function listFoldedWords(text: string): string[] {
  return foldText(text).match(/[a-z]+/g) ?? [];
}

/** Drops digits and punctuation, since hours and rates in a label change from month to month. */
export function normalizeLabel(label: string): string {
  return listFoldedWords(label).join(' ');
}
