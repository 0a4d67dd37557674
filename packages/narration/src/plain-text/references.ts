/** "1", "1-3", "4:0†source", "^note", "note 1" and "注1". */
const CITATION_LABEL =
  /(?:note |nota |Anm\. |注釈? ?|주 ?)?[\d０-９]{1,3}(?:[,;:，、–-] ?\d{1,3})*(?:†[^\s】\]]*)?|\^\w+|citation needed/;
/** [1], [[1]], \[1\], 【1】 and [1](https://example.org). */
const CITATION_MARK = String.raw`\\?[[［【〔]{1,2}(?:${CITATION_LABEL.source})\\?[\]］】〕]{1,2}(?:\(http\S*\))?`;
const CITATIONS = new RegExp(` ?${CITATION_MARK}(?:, ?${CITATION_MARK})*`, 'g');
const FOOTNOTE_LINE = new RegExp(`^${CITATION_MARK}:.*$`, 'gm');
/** Spares the exponent of "20 m<sup>2</sup>". */
const SUPERSCRIPT_CITATION = /(?<![\d\s][ck]?m)<sup>[\d, –-]+<\/sup>/g;
/** Inside a word, as in "M[a]rcus", the letter is an editor's addition. */
const LETTER_CITATION = /(?<=[.,。\d])\[[a-z]\]/g;

/** Only a path segment can start in another script, because Chinese and Japanese follow a URL without a space. */
const BARE_URL =
  / ?(?:https?:\/\/|\bwww\.)(?:(?<=\/)(?![a-zÀ-ž])\p{L}+|[!#-'*-~À-ž’]|\([\p{L}\d_]*\))+(?<![.,;:!?'’\]>])/giu;

export function removeCitations(markdown: string): string {
  return markdown
    .replace(FOOTNOTE_LINE, '')
    .replace(CITATIONS, '')
    .replace(SUPERSCRIPT_CITATION, '')
    .replace(LETTER_CITATION, '');
}

export function removeUrls(text: string): string {
  return text.replace(BARE_URL, '');
}
