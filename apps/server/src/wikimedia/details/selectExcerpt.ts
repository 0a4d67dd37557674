import { chunk, partition, sumBy } from 'es-toolkit';
import { DESCRIPTION_HEADING, HISTORY_HEADING, isAppendixHeading } from './sectionHeadings';

const PARAGRAPH_SEPARATOR = '\n\n';
const TOP_LEVEL_HEADING = /^==([^=\n].*)==$/m;
/** A narration says what to look at, so a long history leaves this share of the text to the description. */
const DESCRIPTION_SHARE = 0.25;

interface Section {
  heading: string;
  paragraphs: string[];
}

function splitParagraphs(text: string): string[] {
  const lines = text.split('\n').map((line) => line.trim());
  return lines.filter((line) => line !== '' && !line.startsWith('=='));
}

function measureLength(paragraphs: string[]): number {
  return sumBy(paragraphs, (paragraph) => paragraph.length + PARAGRAPH_SEPARATOR.length);
}

/** Returns the leading paragraphs that are at most `maxLength` long when joined. */
function takeParagraphs(paragraphs: string[], maxLength: number): string[] {
  let length = -PARAGRAPH_SEPARATOR.length;
  const endIndex = paragraphs.findIndex((paragraph) => {
    length += paragraph.length + PARAGRAPH_SEPARATOR.length;
    return length > maxLength;
  });
  return endIndex === -1 ? paragraphs : paragraphs.slice(0, endIndex);
}

function truncateAtSentenceEnd(paragraph: string, maxLength: number): string {
  return /^.*(?:[.!?](?= )|[。！？])/su.exec(paragraph.slice(0, maxLength))?.[0] ?? '';
}

/** Returns whole paragraphs of a plain-text extract: the lead, the history, the description, then the rest. */
export function selectExcerpt(extract: string, maxLength: number): string {
  const [leadText, ...headingsAndTexts] = extract.split(TOP_LEVEL_HEADING);
  const lead = splitParagraphs(leadText);
  if (lead.length > 0 && lead[0].length > maxLength) return truncateAtSentenceEnd(lead[0], maxLength);

  const sections = chunk(headingsAndTexts, 2)
    .map(([heading, text]): Section => ({ heading: heading.trim(), paragraphs: splitParagraphs(text) }))
    .filter(({ heading }) => !isAppendixHeading(heading));
  const [history, notHistory] = partition(sections, ({ heading }) => HISTORY_HEADING.test(heading));
  const [description, others] = partition(notHistory, ({ heading }) => DESCRIPTION_HEADING.test(heading));

  const excerpt = takeParagraphs(lead, maxLength);
  const appendSections = (nextSections: Section[], lengthLimit: number): void => {
    for (const { paragraphs } of nextSections) {
      excerpt.push(...takeParagraphs(paragraphs, lengthLimit - measureLength(excerpt)));
    }
  };
  const descriptionLimit = (maxLength - measureLength(excerpt)) * DESCRIPTION_SHARE;
  const reservedLength = measureLength(takeParagraphs(description.at(0)?.paragraphs ?? [], descriptionLimit));
  appendSections(history, maxLength - reservedLength);
  appendSections([...description, ...others], maxLength);
  return excerpt.join(PARAGRAPH_SEPARATOR);
}
