import { unescape } from 'es-toolkit';
import removeMarkdown from 'remove-markdown';

// remove-markdown deletes prose that resembles markup: the tildes of ranges ("1395~1398") and titles in
// angle brackets ("<모나리자>"). Private-use characters replace them while it runs.
const TILDE_PLACEHOLDER = '\uE010';
const ANGLE_BRACKET_PLACEHOLDER = '\uE011';
const SINGLE_TILDE = /(?<!~)~(?!~)/g;
const NON_TAG_ANGLE_BRACKET = /<(?!\/?[a-z][a-z\d_]*(?:\s*\/?>|\s+[a-z-]+=)|https?:|!--)/g;

const HTML_LINE_BREAK = /<br\s*\/?>|<\/(?:p|li|div|h\d)>/g;
const LIST_BULLET = /^[ \t]*[-*+•][ \t]+/gm;
const CITATION = / ?\[\d{1,2}\]/g;
/** Markers that remove-markdown could not pair. It spares "(* 1781)" and "Besucher*innen". */
const UNPAIRED_EMPHASIS = /\*{2,}|(?<!\S)[*_]+(?=\S)|(?<=[^\s(])[*_]+(?![\p{L}\p{N}])/gu;

/** Removes Markdown and HTML, which a voice would read aloud, and puts one blank line between paragraphs. */
export function convertToPlainText(markup: string): string {
  const maskedMarkup = markup
    .replace(/\r\n?/g, '\n')
    .replace(HTML_LINE_BREAK, '\n')
    .replace(SINGLE_TILDE, TILDE_PLACEHOLDER)
    .replace(NON_TAG_ANGLE_BRACKET, ANGLE_BRACKET_PLACEHOLDER);

  // stripListLeaders would also delete the ordinal from a paragraph that starts with "3. Mai 1945".
  const text = removeMarkdown(maskedMarkup, { stripListLeaders: false, useImgAltText: false })
    .replace(LIST_BULLET, '')
    .replace(CITATION, '')
    .replace(UNPAIRED_EMPHASIS, '')
    .replaceAll(TILDE_PLACEHOLDER, '~')
    .replaceAll(ANGLE_BRACKET_PLACEHOLDER, '<');

  return unescape(text)
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .join('\n\n');
}
