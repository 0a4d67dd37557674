/** As in Pandoc, no space follows the opening $ or precedes the closing one, which spares "$5 and $10". */
const DOLLAR_FORMULA = /(?<![\w$])\$\$?([^\s$](?:[^$\n]{0,100}[^\s$])?)\$\$?(?!\d)/g;
const PARENTHESIS_FORMULA = /\\\((.{1,100}?)\\\)/g;

const SYMBOLS_BY_COMMAND: Partial<Record<string, string>> = {
  approx: '≈',
  circ: '°',
  pi: 'π',
  pm: '±',
  sim: '≈',
  times: '×',
};

function convertFormula(_match: string, formula: string): string {
  return formula
    .replace(/\\frac\{(\w+)\}\{(\w+)\}/g, '$1/$2')
    .replace(/\^\{?2(?!\d)/g, '²')
    .replace(/\^\{?3(?!\d)/g, '³')
    .replace(/\\[,;: ]|~/g, ' ')
    .replace(/\\([a-z]+)/gi, (_command, name: string) => SYMBOLS_BY_COMMAND[name] ?? '')
    .replace(/[\\{}]|\^(?!\{?\d)/g, '')
    .trim();
}

/** Rewrites the LaTeX in which models give measurements: `$43.3\,\text{m}$` becomes "43.3 m". */
export function convertFormulas(text: string): string {
  return text.replace(DOLLAR_FORMULA, convertFormula).replace(PARENTHESIS_FORMULA, convertFormula);
}
