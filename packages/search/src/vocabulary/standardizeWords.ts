/** The first word of each group stands for the others. A word that is only cut short matches without an entry. */
const CONTRACTIONS = [
  'mount mt mont monte',
  'mountain mtn',
  'fort ft',
  'point pt',
  'park pk',
  'gardens gdns',
  'square sq',
  'road rd',
  'boulevard blvd bd',
  'avenida avda',
  'building bldg',
  'center centre ctr',
  'station stn',
  'market mkt',
  'heights hts',
  'great gt',
  'national natl',
  'international intl',
  'worldwar1 ww1 wwi',
  'worldwar2 ww2 wwii',
  'doctor dr',
  'junior jr',
  'hauptbahnhof hbf',
  'bahnhof bhf bf',
  'plaza piazza pza plza pzza',
  'praca pca',
  'puerta pta',
  'nuestra ntra',
  'senora senhora sra',
  'general gral',
  'notredame nd',
  'onzelievevrouwe olv',
  'saint st sankt sint',
  'sainte ste',
  'santa sta',
  'santo sto',
];

const NUMBER_WORDS = [
  '1 one first primero premier primo primeiro 一',
  '2 two second dos segundo deux zwei due secondo dois twee 二',
  '3 three third tres tercero trois drei tre terzo terceiro drie 三',
  '4 four fourth cuatro quatre vier quattro quatro 四',
  '5 five fifth cinco cinq funf cinque vijf 五',
  '6 six sixth seis sechs sei zes 六',
  '7 seven seventh siete sept sieben sette sete zeven 七',
  '8 eight eighth ocho huit acht oito 八',
  '9 nine ninth nueve neun nove negen 九',
  '10 ten tenth diez dix zehn dieci dez tien',
];

const ROMAN_UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];
/** Enough for rulers, centuries and the days of a month. */
const MAX_ROMAN_NUMERAL = 31;
const ROMAN_NUMERALS = Array.from({ length: MAX_ROMAN_NUMERAL }, (_, index) => {
  const value = index + 1;
  return `${value} ${'x'.repeat(Math.floor(value / 10))}${ROMAN_UNITS[value % 10]}`;
});

const ORDINAL_SUFFIX = /(?<=^\d+)(?:st|nd|rd|th|er|eme|[aeo])$/;
/** The second letter of ä, ö or ü written as two. The "ue" of "Mauer", "neue" and "queen" is no umlaut. */
const UMLAUT_SECOND_LETTERS = /(?<=[ao]|(?<![aeq])u)e(?=.)/g;

function mapToFirstWords(groups: string[]): Map<string, string> {
  const wordLists = groups.map((group) => group.split(' '));
  return new Map(wordLists.flatMap((words) => words.map((word) => [word, words[0]])));
}

const FULL_WORDS = mapToFirstWords(CONTRACTIONS);
const DIGITS = mapToFirstWords([...NUMBER_WORDS, ...ROMAN_NUMERALS]);

function standardizeWord(word: string): string {
  return FULL_WORDS.get(word) ?? word.replace(ORDINAL_SUFFIX, '').replace(UMLAUT_SECOND_LETTERS, '');
}

/** Gives one spelling to words that have several: "Mt" and "Mount", "II" and "2", "Bruecke" and "Brücke". */
export function standardizeWords(words: string[]): string[] {
  // On its own, "vi" or "tre" is the start of a name and not a number.
  if (words.length === 1) return words.map(standardizeWord);
  return words.map((word) => DIGITS.get(word) ?? standardizeWord(word));
}
