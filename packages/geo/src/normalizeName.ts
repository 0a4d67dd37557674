/** Letters that Unicode does not decompose, with what people type for them. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

// Latin, Greek and Cyrillic accents only: kana voicing marks and Indic vowel signs distinguish words.
const ACCENTS = /[\u0300-\u036f]/g;
// Apostrophes, the Catalan middle dot and invisible characters join the letters around them.
const WORD_JOINERS = /['’‘ʼʻ`´＇]|(?<=l)·(?=l)|\p{Default_Ignorable_Code_Point}/giu;
const SEPARATORS = /[^\p{L}\p{N}\p{M}]+/gu;

/**
 * Returns the form in which names and queries are compared: lowercase words separated by single spaces,
 * without accents, width variants or punctuation.
 */
export function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .replace(WORD_JOINERS, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(SEPARATORS, ' ')
    .trim()
    .normalize('NFC');
}
