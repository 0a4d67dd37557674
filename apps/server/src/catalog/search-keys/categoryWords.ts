import { CATEGORIES, type Category } from '@tour-guide/contracts';
import { memoize, once } from 'es-toolkit';
import { normalizeSearchNames, type SearchName } from './searchNames';

/** What visitors call each kind of sight in the ten languages, as in "vaduz castle" for Schloss Vaduz. */
const CATEGORY_WORDS: Partial<Record<Category, string>> = {
  museum: 'museum museo musée museu gallery galerie galleria 博物馆 美术馆 박물관 미술관',
  worship:
    'church cathedral temple shrine mosque iglesia catedral templo église cathédrale kirche tempel chiesa ' +
    'tempio igreja kerk 教堂 教会 寺院 神社 성당 교회 사원',
  castle:
    'castle palace castillo palacio château palais schloss burg castello palazzo castelo kasteel paleis ' +
    '城堡 宫殿 성 궁전',
  ruins: 'ruins ruinas ruines ruinen rovine 遗址 遺跡 유적',
  monument: 'monument memorial statue monumento denkmal 纪念碑 記念碑 기념비',
  artwork: 'statue sculpture estatua escultura skulptur statua standbeeld 雕像 銅像 동상',
  theater: 'theater theatre opera teatro 剧院 劇場 극장',
  square: 'square plaza place platz piazza praça plein 广场 광장',
  market: 'market mercado marché markt mercato 市场 시장',
  bridge: 'bridge puente pont brücke ponte brug 桥 다리',
  park: 'park gardens parque parc parco jardin garten giardino jardim tuin 公园 庭園 공원',
};

export const getCategoryWords = memoize((category: Category): SearchName[] =>
  normalizeSearchNames(CATEGORY_WORDS[category]?.split(' ') ?? []),
);

const getAllCategoryTexts = once(
  () => new Set(CATEGORIES.flatMap((category) => getCategoryWords(category)).map(({ text }) => text)),
);

export function isCategoryWord(text: string): boolean {
  return getAllCategoryTexts().has(text);
}
