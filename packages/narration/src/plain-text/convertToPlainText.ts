import { removePromptEchoes } from '../prompts/promptData';
import { splitSentences } from '../sentences';
import { convertFormulas } from './convertFormulas';
import { removeCitations, removeUrls } from './references';
import { renderMarkdown } from './renderMarkdown';

/** Markdown would take these for markup: Besucher*innen, 20*30 m, l`église, 5*ホテル, 1395~1398, >>Friede<<. */
const LITERAL_SYMBOL =
  /(?<=[\p{Lu}\p{Ll}\d])[*`](?=[\p{Lu}\p{Ll}\d])|(?<=(?<![\d*])\d)\*(?=\p{L})|(?<![~\\])~(?!~)|(?<=<)<|^>(?=>.+<<)/gmu;
const BULLET_CHARACTER = /^ *[•●・] */gm;
const BOLD_LINE = /^\*\*[^*\n]+\*\*:? *$/gm;
/** A line that is followed by one twice as long is not wrapped. */
const UNMARKED_HEADING = /^\p{L}.{0,49}(?=\n[\p{Lu}\p{Lo}\d].{100})/gmu;
/** The parser finds a table only below a header. */
const TABLE_ROW = /^\|(.+)\| *$/gm;

const EMOJI =
  /(?:(?![©®™])\p{Extended_Pictographic}|\p{Emoji_Presentation}|\u200D|\uFE0F|\u20E3|[\u{E0020}-\u{E007F}])+/u;
const EMOJI_WITH_SPACE = new RegExp(` ?${EMOJI.source}(?=[.,])|${EMOJI.source}`, 'gu');
/** A Wikipedia extract has "(, )" in place of pronunciations, and a model can copy it. */
const EMPTY_PARENTHESES = / ?[(（][ ,;，、；]*[)）]/g;
/** After the hyphen of "Notre-Dame", and beside Chinese and Japanese, which have no spaces. */
const UNSPACED_LINE_BREAK = /(?<=\p{L}-|[、-ヿ一-鿿！-～])\n|\n(?=[、-ヿ一-鿿！-～])/gu;

/** Rewrites what models mean as markup, or as text, and a Markdown parser would take for the other. */
function normalizeMarkdown(modelText: string): string {
  return convertFormulas(removeCitations(removePromptEchoes(modelText)))
    .replaceAll('\t', ' ')
    .replace(BULLET_CHARACTER, '- ')
    .replace(BOLD_LINE, '# $&')
    .replace(UNMARKED_HEADING, '# $&')
    .replace(LITERAL_SYMBOL, '\\$&');
}

/** Single line breaks separate paragraphs, unless one of them is inside a sentence: then the block is wrapped. */
function splitBlock(block: string): string[] {
  const unwrappedBlock = block.replace(UNSPACED_LINE_BREAK, '').replaceAll('\n', ' ');
  if (unwrappedBlock === block) return [block];
  // The English rules know the terminators of all ten languages.
  const isWrapped = splitSentences(unwrappedBlock, 'en').length < splitSentences(block, 'en').length;
  return isWrapped ? [unwrappedBlock] : block.split('\n');
}

/** Removes the markup, links and emoji that a voice would read aloud, and puts a blank line between paragraphs. */
export function convertToPlainText(modelText: string): string {
  return removeUrls(renderMarkdown(normalizeMarkdown(modelText)))
    .replace(TABLE_ROW, (_row, cells: string) => `\n${cells.replaceAll('|', '\t')}\n`)
    .replace(EMOJI_WITH_SPACE, '')
    .replace(EMPTY_PARENTHESES, '')
    .split(/\n\s*\n/)
    .flatMap((block) => splitBlock(block.trim().replace(/\s*\t\s*/g, ', ')))
    .map((paragraph) => paragraph.replace(/ {2,}/g, ' ').trim())
    .filter((paragraph) => paragraph !== '')
    .join('\n\n');
}
