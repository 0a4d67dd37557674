import { removePromptEchoes } from '../prompts/promptData';
import { splitSentences } from '../sentences';
import { convertFormulas } from './convertFormulas';
import { renderMarkdown } from './renderMarkdown';

/** Markdown would pair two of these: Besucher*innen, 20*30 m, l`église, 1395~1398. */
const LITERAL_SYMBOL = /(?<=[\p{Lu}\p{Ll}\d])[*`](?=[\p{Lu}\p{Ll}\d])|(?<![~\\])~(?!~)/gu;
const BULLET_CHARACTER = /^ *• */gm;
const BOLD_LINE = /^\*\*[^*\n]+\*\*:? *$/gm;
/** [1], [^1], [1-3], [1](https://example.org), 【1】 and 【1†source】. */
const CITATION = / ?[[【]\^?\d{1,2}(?:[,:–-] ?\d{1,2})*(?:†[^\s】\]]*)?[\]】](?:\(http\S*\))?/g;

const BARE_URL = / ?(?:https?:\/\/|\bwww\.)(?:[!#-'*-~À-ž]|\(\w*\))*(?:[\w/À-ž]|\(\w*\))/g;
const EMPTY_PARENTHESES = / ?[(（][)）]/g;
const EMOJI = /(?![©®™])\p{Extended_Pictographic}|\p{Emoji_Presentation}|\u200D|\uFE0F|\u20E3/gu;
/** Chinese and Japanese, with their punctuation, have no spaces. */
const UNSPACED_LINE_BREAK = /(?<=[、-ヿ一-鿿！-～])\n(?=[、-ヿ一-鿿！-～])/g;

/** Rewrites what models mean as markup, or as text, and a Markdown parser would take for the other. */
function normalizeMarkdown(modelText: string): string {
  return convertFormulas(removePromptEchoes(modelText))
    .replaceAll('\t', ' ')
    .replace(CITATION, '')
    .replace(BULLET_CHARACTER, '- ')
    .replace(BOLD_LINE, '# $&')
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
  return renderMarkdown(normalizeMarkdown(modelText))
    .replace(BARE_URL, '')
    .replace(EMOJI, '')
    .replace(EMPTY_PARENTHESES, '')
    .split(/\n\s*\n/)
    .flatMap((block) => splitBlock(block.trim().replace(/\s*\t\s*/g, ', ')))
    .map((paragraph) => paragraph.replace(/ {2,}/g, ' ').trim())
    .filter((paragraph) => paragraph !== '')
    .join('\n\n');
}
