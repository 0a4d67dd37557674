import type { Coordinates } from '@tour-guide/geo';
import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import type { ArticleReference } from '../catalog/catalogTypes';
import { callActionApi } from './callActionApi';
import { createCachedLoader } from './createCachedLoader';
import { buildEditionEndpoint, isEditionCode } from './editions';
import type { WikimediaClient } from './WikimediaClient';

export const MAX_GEOSEARCH_RESULTS = 500;
const MAX_SEARCH_RESULTS = 20;
const ARTICLE_CACHE_BYTES = 32_000_000;
const PAGE_LIST_CACHE_BYTES = 16_000_000;
/** In `titles`, `#` starts a section name, and `|` and U+001F separate several titles. */
const TITLE_PATTERN = /^[^#|\p{Cc}]+$/u;

export interface Page extends ArticleReference {
  wikidataId: string | null;
  coordinates: Coordinates | null;
  /** The size of the page's wikitext. */
  byteLength: number;
}

export interface Article extends Page {
  url: string;
  /** Plain text with `== headings ==`. */
  extract: string;
  imageFileName: string | null;
}

const pageSchema = z.object({
  title: z.string(),
  index: z.number().default(0),
  length: z.number().default(0),
  extract: z.string().optional(),
  pageimage: z.string().optional(),
  pageprops: z
    .object({ wikibase_item: z.string().optional(), disambiguation: z.unknown().optional() })
    .default({}),
  coordinates: z
    .array(z.object({ lat: z.number(), lon: z.number(), globe: z.string().default('earth') }))
    .default([]),
});

const responseSchema = z.object({
  query: z
    .object({
      pages: z.array(pageSchema).default([]),
      redirects: z.array(z.object({ tofragment: z.string().optional() })).default([]),
    })
    .prefault({}),
});

function convertPage(page: z.infer<typeof pageSchema>, language: string): Page {
  const point = page.coordinates.find(({ globe }) => globe === 'earth');
  return {
    language,
    title: page.title,
    wikidataId: page.pageprops.wikibase_item ?? null,
    coordinates: point ? { lat: point.lat, lng: point.lon } : null,
    byteLength: page.length,
  };
}

function buildArticleUrl(language: string, title: string): string {
  const path = encodeURI(title.replaceAll(' ', '_')).replaceAll('?', '%3F');
  return `https://${language}.wikipedia.org/wiki/${path}`;
}

/** Keeps only words, so that nothing a user types acts as a search operator, keyword or wildcard. */
function removeSearchSyntax(query: string): string {
  const words = query.normalize('NFKC').match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*/gu) ?? [];
  return words.map((word) => (/^(AND|OR|NOT)$/.test(word) ? word.toLowerCase() : word)).join(' ');
}

export class WikipediaApi {
  private readonly loadArticle = createCachedLoader<Article | null>(ARTICLE_CACHE_BYTES);
  private readonly loadPageList = createCachedLoader<Page[]>(PAGE_LIST_CACHE_BYTES);

  constructor(
    private readonly client: WikimediaClient,
    private readonly urlTemplate: string,
  ) {}

  /** Returns null for a missing page, a disambiguation page, and a section of another article. */
  async findArticle({ language, title }: ArticleReference): Promise<Article | null> {
    if (!isEditionCode(language) || !TITLE_PATTERN.test(title)) return null;
    return this.loadArticle(`${language}:${title}`, () => this.requestArticle(language, title));
  }

  /** Returns the MAX_GEOSEARCH_RESULTS pages nearest to `center`, in no order. */
  findNearbyPages(language: string, center: Coordinates, radiusMeters: number): Promise<Page[]> {
    const parameters = {
      generator: 'geosearch',
      ggscoord: `${center.lat}|${center.lng}`,
      ggsradius: String(radiusMeters),
      ggslimit: String(MAX_GEOSEARCH_RESULTS),
    };
    return this.listPages(language, parameters);
  }

  /** Returns the results of a full-text search, best first. */
  async searchPages(language: string, query: string): Promise<Page[]> {
    const words = removeSearchSyntax(query);
    if (words === '') return [];
    return this.listPages(language, {
      generator: 'search',
      gsrsearch: words,
      gsrlimit: String(MAX_SEARCH_RESULTS),
      // Searches for the spelling suggestion when the query has no results.
      gsrenablerewrites: '1',
      redirects: '1',
    });
  }

  private async requestArticle(language: string, title: string): Promise<Article | null> {
    const { pages, redirects } = await this.runQuery(language, {
      titles: title,
      redirects: '1',
      prop: 'coordinates|pageprops|info|extracts|pageimages',
      explaintext: '1',
      piprop: 'name',
      ...(language === 'zh' && { variant: 'zh-cn', converttitles: '1' }),
    });
    const page = pages.at(0);
    const isSection = redirects.some(({ tofragment }) => tofragment);
    if (!page?.extract || page.pageprops.disambiguation !== undefined || isSection) return null;
    return {
      ...convertPage(page, language),
      url: buildArticleUrl(language, page.title),
      extract: page.extract,
      imageFileName: page.pageimage ?? null,
    };
  }

  private listPages(language: string, generator: Record<string, string>): Promise<Page[]> {
    return this.loadPageList(JSON.stringify([language, generator]), async () => {
      const parameters = { ...generator, prop: 'coordinates|pageprops|info', colimit: 'max' };
      const { pages } = await this.runQuery(language, parameters);
      return sortBy(pages, ['index']).map((page) => convertPage(page, language));
    });
  }

  private async runQuery(
    language: string,
    parameters: Record<string, string>,
  ): Promise<z.infer<typeof responseSchema>['query']> {
    const { query } = await callActionApi(this.client, {
      endpoint: buildEditionEndpoint(this.urlTemplate, language),
      parameters: { action: 'query', ppprop: 'wikibase_item|disambiguation', ...parameters },
      schema: responseSchema,
    });
    return query;
  }
}
