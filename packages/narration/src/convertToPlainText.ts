import { unescape } from 'es-toolkit/string/unescape';
import removeMarkdown from 'remove-markdown';

/** Each matches one ASCII symbol that remove-markdown would mistake for markup, often deleting words too. */
const LITERAL_SYMBOLS = [
  /(?<!~)~(?!~)/u, // 1395~1398
  /<(?!\/?[a-z][a-z\d_]*(?:\s*\/?>|\s+[a-z-]+=)|https?:|!--)/u, // <모나리자>
  /\[(?![^[\]\n]*\]\(|\^)/u, // [sic], CO[N]S[UL]
  /(?<=[\p{Lu}\p{Ll}\d])[*`](?=[\p{Lu}\p{Ll}\d])/u, // Besucher*innen, 20*30 m, l`église
  /(?<=\()\*(?=\d[^*)]*\))/u, // (*1749, †1832)
  /\)(?<=_\([^\s()]*\))/u, // /wiki/Pantheon_(Rome)
];
const LITERAL_SYMBOL = new RegExp(LITERAL_SYMBOLS.map(({ source }) => source).join('|'), 'gu');
const ESCAPED_SYMBOL = /\\([!#()*+\-.<>[\]_`|~])/g;

/** A masked symbol is moved into the Private Use Area, where no markup rule matches it. */
const MASK_OFFSET = 0xe100;
const MASKED_SYMBOL = /[\uE121-\uE17E]/g;

const HTML_LINE_BREAK = /<br\s*\/?>|<\/(?:p|li|div|h\d)>/g;
const CITATION = / ?\[\d{1,2}(?:, ?\d{1,2})*\](?!\()/g;
const TABLE_ROW = /^\|(.*)\|[ \t]*$/gm;
const LIST_BULLET = /^[ \t]*[-*+•][ \t]+/gm;
/** Markers that remove-markdown could not pair. It spares "(* 1781)". */
const UNPAIRED_EMPHASIS = /\*{2,}|(?<!\S)[*_]+(?=\S)|(?<=[^\s(])[*_]+(?![\p{L}\p{N}])/gu;
const EMOJI = /(?:\p{Extended_Pictographic}\uFE0F|\p{Emoji_Presentation})\u200D?/gu;

function maskSymbol(symbol: string): string {
  return String.fromCharCode(symbol.charCodeAt(0) + MASK_OFFSET);
}

function unmaskSymbol(maskedSymbol: string): string {
  return String.fromCharCode(maskedSymbol.charCodeAt(0) - MASK_OFFSET);
}

/** Returns an empty string for the row of hyphens under a table's header. */
function formatTableRow(row: string): string {
  const cells = row.split('|').map((cell) => cell.trim());
  return cells.filter((cell) => /[^:-]/.test(cell)).join(', ');
}

/** Removes Markdown, HTML and emoji, which a voice would read aloud, and puts a blank line between paragraphs. */
export function convertToPlainText(markup: string): string {
  const maskedMarkup = markup
    .replace(/\r\n?/g, '\n')
    .replace(HTML_LINE_BREAK, '\n')
    .replace(CITATION, '')
    .replace(ESCAPED_SYMBOL, (_match, symbol: string) => maskSymbol(symbol))
    .replace(LITERAL_SYMBOL, maskSymbol);

  // stripListLeaders would also delete the ordinal from a paragraph that starts with "3. Mai 1945".
  const text = removeMarkdown(maskedMarkup, { stripListLeaders: false, useImgAltText: false })
    .replace(TABLE_ROW, (_match, row: string) => formatTableRow(row))
    .replace(LIST_BULLET, '')
    .replace(UNPAIRED_EMPHASIS, '')
    .replace(EMOJI, '')
    .replace(MASKED_SYMBOL, unmaskSymbol);

  return unescape(text)
    .split('\n')
    .map((line) => line.replace(/ {2,}/g, ' ').trim())
    .filter((line) => line !== '')
    .join('\n\n');
}
