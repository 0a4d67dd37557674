const FORMULA_PATTERNS = [
  /\$\$([^$]{1,100})\$\$/g,
  // As in Pandoc, no space follows the opening $ or precedes the closing one, which spares "$5 and $10".
  /(?<![\w$])\$([^\s$](?:[^$\n]{0,100}[^\s$])?)\$(?!\d)/g,
  /\\\((.{1,100}?)\\\)/gs,
  // Without a command inside, these are two prices and two escaped brackets.
  /\$ ([^$\n\\]{0,20}\\[^$\n]{1,100}) \$/g,
  /\\\[([^\\]{0,20}\\[^\]]{1,100})\\\]/g,
];

const SYMBOLS_BY_COMMAND: Partial<Record<string, string>> = {
  approx: '≈',
  cdot: '×',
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
    .replaceAll('--', '–')
    .replace(/\\([a-z]+)/gi, (_command, name: string) => SYMBOLS_BY_COMMAND[name] ?? '')
    .replace(/[\\{}]|\^(?!\{?\d)/g, '')
    .trim();
}

/** Rewrites the LaTeX in which models give measurements: `$43.3\,\text{m}$` becomes "43.3 m". */
export function convertFormulas(text: string): string {
  return FORMULA_PATTERNS.reduce((result, pattern) => result.replace(pattern, convertFormula), text);
}
