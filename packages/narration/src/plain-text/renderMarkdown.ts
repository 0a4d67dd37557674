import { decodeHTMLStrict } from 'entities/decode';
import { Marked, type MarkedToken, type Token, type Tokens } from 'marked';

const PROSE_FENCE_LANGUAGE = /^(?:te?xt|plain(?:text)?|markdown|md|html|xml)?$/i;

/** `rt` and `rp` hold the reading of a Japanese word, which would be spoken twice. */
const UNSPOKEN_ELEMENT = /<(head|script|style|rt|rp)>.*?<\/\1>/gis;
const BLOCK_TAG = /^<\/?(?:p|br|hr|div|section|h\d|[uod]l|li|d[td]|table|caption|tr|blockquote)\b/i;
const CELL_TAG = /^<\/?t[dh]\b/i;
/** A tag that HTML, or a careless model, leaves unclosed. */
const UNPAIRED_TAG = /^<(?:p|br|hr|li|t[rdh]|b|i|em|strong) ?>$/i;
const OPENING_TAG_WITHOUT_VALUES = /^<([a-z][\w-]*)[^=/]*>$/i;

/**
 * Markers that the parser could not pair. It spares "5* hotel", "Grade II*" and "(* 1781)", and captures the
 * asterisks of "hôtel *** à Nice", which are kept too.
 */
const UNPAIRED_EMPHASIS = /( \*| \*{3,})(?=[ ,.])|\*{2,}|_{2,}|(?<![\p{Lu}\p{Ll}\d(])\*(?! ?\d)/gu;

// Disabled rules: an HTML block hides the Markdown inside it, indented prose is not code, and a bare URL would
// extend over the Chinese or Japanese that follows it.
const parser = new Marked({
  tokenizer: { html: () => undefined, code: () => undefined, url: () => undefined },
});

/** Only an extension adds other tokens, and `parser` has none. */
function isBuiltInToken(token: Token): token is MarkedToken {
  return 'type' in token;
}

/** What is never closed is a title in angle brackets, as in "<Mona Lisa>". */
function isQuotation(tag: string, markdown: string): boolean {
  const tagName = OPENING_TAG_WITHOUT_VALUES.exec(tag)?.[1];
  return tagName !== undefined && !UNPAIRED_TAG.test(tag) && !markdown.includes(`</${tagName}>`);
}

function renderTag(tag: string, markdown: string): string {
  if (isQuotation(tag, markdown)) return tag;
  if (BLOCK_TAG.test(tag)) return '\n\n';
  return CELL_TAG.test(tag) ? '\t' : '';
}

function renderList({ ordered, start, items }: Tokens.List, markdown: string): string {
  // A paragraph that starts with "3. Mai 1945" parses as a list too.
  const hasMeaningfulNumbers = ordered && (start !== 1 || items.length === 1);
  const paragraphs = items.map(({ raw, tokens }) => {
    const [marker] = raw.trimStart().split(/\s/, 1);
    return `${hasMeaningfulNumbers ? marker : ''} ${renderTokens(tokens, markdown)}\n\n`;
  });
  return `\n\n${paragraphs.join('')}`;
}

function renderTable({ header, rows }: Tokens.Table, markdown: string): string {
  return [header, ...rows]
    .map((cells) => `${cells.map(({ tokens }) => renderTokens(tokens, markdown)).join('\t')}\n\n`)
    .join('');
}

function renderToken(token: MarkedToken, markdown: string): string {
  switch (token.type) {
    case 'text':
      return token.tokens
        ? renderTokens(token.tokens, markdown)
        : decodeHTMLStrict(token.raw.replace(UNPAIRED_EMPHASIS, '$1'));
    case 'escape':
      return token.text;
    case 'codespan':
      return renderMarkdown(token.text).trim();
    case 'strong':
    case 'em':
    case 'del':
    case 'link':
      return renderTokens(token.tokens, markdown);
    case 'paragraph':
    case 'heading':
    case 'blockquote':
      return `${renderTokens(token.tokens, markdown)}\n\n`;
    case 'code':
      return PROSE_FENCE_LANGUAGE.test(token.lang ?? '') ? renderMarkdown(token.text) : '';
    case 'list':
      return renderList(token, markdown);
    case 'table':
      return renderTable(token, markdown);
    case 'html':
      return renderTag(token.raw, markdown);
    case 'br':
      return '\n';
    case 'space':
      return '\n\n';
    default:
      return '';
  }
}

function renderTokens(tokens: Token[], markdown: string): string {
  return tokens
    .filter(isBuiltInToken)
    .map((token) => renderToken(token, markdown))
    .join('');
}

/** Returns the text of `markdown` and of its HTML, with a blank line after a block and a tab between cells. */
export function renderMarkdown(markdown: string): string {
  return renderTokens(parser.lexer(markdown.replace(UNSPOKEN_ELEMENT, '')), markdown);
}
