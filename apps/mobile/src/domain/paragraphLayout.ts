import { sortBy } from 'es-toolkit/array/sortBy';
import type { Paragraph } from './splitParagraphs';

/** A vertical range of a scroll view's content. */
export interface VerticalRange {
  y: number;
  height: number;
}

/** Nested text has no layout of its own, so a character's offset is estimated from its index in the narration. */
export function estimateOffset(
  paragraph: Paragraph,
  { y, height }: VerticalRange,
  characterIndex: number,
): number {
  return y + (height * (characterIndex - paragraph.startIndex)) / paragraph.text.length;
}

/** Returns the sentences whose middle is inside `viewport`, or null when there is none. */
export function getVisibleText(
  layouts: ReadonlyMap<Paragraph, VerticalRange>,
  viewport: VerticalRange,
): string | null {
  const sentences = [...layouts].flatMap(([paragraph, layout]) =>
    paragraph.sentences.filter(({ startIndex, text }) => {
      const offset = estimateOffset(paragraph, layout, startIndex + text.length / 2);
      return offset >= viewport.y && offset < viewport.y + viewport.height;
    }),
  );
  if (sentences.length === 0) return null;
  return sortBy(sentences, ['startIndex'])
    .map(({ text }) => text.trim())
    .join(' ');
}
