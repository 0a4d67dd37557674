// A Korean keyboard composes a syllable from an initial consonant, a vowel and an optional final consonant.
// Unicode orders the syllables by these three parts.
const FIRST_SYLLABLE_CODE = 0xac00;
const INITIALS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ'.normalize('NFKD');
const VOWELS = 'ㅏㅐㅑㅒㅓㅔㅕㅖㅗㅘㅙㅚㅛㅜㅝㅞㅟㅠㅡㅢㅣ';
/** The keystrokes of each final. The first is that of a syllable without one. */
const FINALS =
  ',ㄱ,ㄲ,ㄱㅅ,ㄴ,ㄴㅈ,ㄴㅎ,ㄷ,ㄹ,ㄹㄱ,ㄹㅁ,ㄹㅂ,ㄹㅅ,ㄹㅌ,ㄹㅍ,ㄹㅎ,ㅁ,ㅂ,ㅂㅅ,ㅅ,ㅆ,ㅇ,ㅈ,ㅊ,ㅋ,ㅌ,ㅍ,ㅎ'
    .normalize('NFKD')
    .split(',');
/** A second keystroke can turn each of these vowels into those that follow it, up to this one. */
const LAST_COMPOUND_VOWELS: Partial<Record<string, string>> = { ㅗ: 'ㅚ', ㅜ: 'ㅟ', ㅡ: 'ㅢ' };

interface Syllable {
  initial: string;
  vowel: string;
  final: string;
}

function parseSyllable(character: string): Syllable | null {
  if (character < '가' || character > '힣') return null;
  const index = character.charCodeAt(0) - FIRST_SYLLABLE_CODE;
  return {
    initial: INITIALS[Math.floor(index / FINALS.length / VOWELS.length)],
    vowel: VOWELS[Math.floor(index / FINALS.length) % VOWELS.length],
    final: FINALS[index % FINALS.length],
  };
}

function composeSyllable({ initial, vowel, final }: Syllable): string {
  const rowIndex = INITIALS.indexOf(initial) * VOWELS.length + VOWELS.indexOf(vowel);
  return String.fromCharCode(FIRST_SYLLABLE_CODE + rowIndex * FINALS.length + FINALS.indexOf(final));
}

function buildSyllableRange(initial: string, firstVowel: string, lastVowel: string): [string, string] {
  return [
    composeSyllable({ initial, vowel: firstVowel, final: '' }),
    composeSyllable({ initial, vowel: lastVowel, final: FINALS[FINALS.length - 1] }),
  ];
}

/** Returns the first and last syllable that further keystrokes can make of `character`, as 복 of ㅂ or 보. */
export function findSyllableRange(character: string): [first: string, last: string] | null {
  if (INITIALS.includes(character)) return buildSyllableRange(character, 'ㅏ', 'ㅣ');
  const syllable = parseSyllable(character);
  if (syllable?.final !== '') return null;
  const { initial, vowel } = syllable;
  return buildSyllableRange(initial, vowel, LAST_COMPOUND_VOWELS[vowel] ?? vowel);
}

/** The consonant that was typed last can start the next syllable: 광홤 is 광화ㅁ on the way to 광화문. */
export function detachLastConsonant(words: string[]): string[] {
  const syllable = parseSyllable(words.at(-1) ?? '');
  if (!syllable?.final) return words;
  const shorterSyllable = composeSyllable({ ...syllable, final: syllable.final.slice(0, -1) });
  return [...words.slice(0, -1), shorterSyllable, syllable.final.slice(-1)];
}
