import type { Language } from '@tour-guide/contracts';
import { splitSentences } from '@tour-guide/narration';

interface ParagraphSentence {
  /** Includes the space before the next sentence, so a paragraph's sentences concatenate to its text. */
  text: string;
  /** Offsets into the whole narration, in the unit of `lastPlayedPositionChar`. `endIndex` is exclusive. */
  startIndex: number;
  endIndex: number;
}

export interface Paragraph {
  text: string;
  startIndex: number;
  sentences: ParagraphSentence[];
}

/** Groups the sentences that the player speaks into paragraphs for display. */
export function splitParagraphs(narration: string, language: Language): Paragraph[] {
  const startIndexes = splitSentences(narration, language).map((sentence) => sentence.startIndex);
  const paragraphs: Paragraph[] = [];
  let sentences: ParagraphSentence[] = [];

  for (const [sentenceIndex, startIndex] of startIndexes.entries()) {
    const endIndex = startIndexes.at(sentenceIndex + 1) ?? narration.length;
    const text = narration.slice(startIndex, endIndex);
    const endsParagraph = endIndex === narration.length || /\n\s*$/.test(text);
    sentences.push({ text: endsParagraph ? text.trimEnd() : text, startIndex, endIndex });
    if (!endsParagraph) continue;

    const paragraphText = sentences.map((sentence) => sentence.text).join('');
    paragraphs.push({ text: paragraphText, startIndex: sentences[0].startIndex, sentences });
    sentences = [];
  }
  return paragraphs;
}
