import type { Language } from '@tour-guide/contracts';

export interface Sentence {
  text: string;
  startIndex: number;
}

const BOUNDARY = /[\n\r]|[。！？]+[」』”）]*|(?<!\b(?:St|Dr|\p{L}))[.!?]+["”»)]*(?=\s+\P{Ll})/gu;

/** Splits `text` into trimmed sentences, each equal to the slice of `text` at its `startIndex`. */
export function splitSentences(text: string, language: Language): Sentence[] {
  const endIndexes = [...text.matchAll(BOUNDARY)]
    .filter((match) => language !== 'de' || !/\b\d\d?\.$/.test(text.slice(match.index - 3, match.index + 1)))
    .map((match) => match.index + match[0].length);
  return [0, ...endIndexes].flatMap((startIndex, index) => {
    const slice = text.slice(startIndex, endIndexes.at(index));
    const sentence = slice.trim();
    return sentence === '' ? [] : [{ text: sentence, startIndex: startIndex + slice.indexOf(sentence) }];
  });
}
