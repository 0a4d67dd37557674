/** The patterns cover the app's ten languages and the larger local editions. */
export const HISTORY_HEADING =
  /hist[oóò]r|histoire|geschichte|geschiedenis|storia|istori|dějiny|dejiny|dzieje|történet|tarih|povijest|zgodovina|истори|історі|ιστορ|历史|歷史|歴史|沿革|역사|연혁/iu;

export const DESCRIPTION_HEADING =
  /ar[cqk][hu]?ite[ckt]{0,2}u|descri|beschreibung|beschrijving|design|exterior|^opis|^popis|архитектур|описание|建筑|建築|結構|结构|境内|伽藍|건축|구조/iu;

/** Words that make up the headings of reference and link sections, as in "Notes and references". */
const APPENDIX_TERMS = [
  'references, notes, footnotes, citations, sources, bibliography, further reading, external links, see also, gallery',
  'referencias, notas, fuentes, bibliografía, enlaces externos, véase también, galería',
  'références, bibliographie, liens externes, lien externe, voir aussi, annexes, articles connexes, galerie',
  'einzelnachweise, anmerkungen, fußnoten, belege, quellen, literatur, weblinks, siehe auch',
  "note, bibliografia, voci correlate, altri progetti, collegamenti esterni, galleria d'immagini",
  'referências, ligações externas, ver também, galeria',
  'referenties, noten, voetnoten, bronnen, literatuur, externe links, externe link, zie ook, afbeeldingen',
  '参考文献, 参考资料, 参考来源, 參考文獻, 參考資料, 注释, 註釋, 外部链接, 外部連結, 参见, 參見, 相关条目, 延伸阅读',
  '脚注, 注釈, 出典, 関連項目, 外部リンク, ギャラリー',
  '각주, 참고 문헌, 참고 자료, 외부 링크, 같이 보기',
  'referències, enllaços externs, vegeu també, przypisy, linki zewnętrzne, zobacz też, odkazy, reference, literatura',
  'referenser, källor, externa länkar, se även, kaynakça, dış bağlantılar, παραπομπές, πηγές, εξωτερικοί σύνδεσμοι',
  'примечания, литература, ссылки, см. также, примітки, джерела, посилання',
].flatMap((line) => line.split(', '));

export function isAppendixHeading(heading: string): boolean {
  const terms = heading.toLowerCase().split(/, | (?:and|y|et|und|e|en) |・/);
  return terms.every((term) => APPENDIX_TERMS.includes(term));
}
