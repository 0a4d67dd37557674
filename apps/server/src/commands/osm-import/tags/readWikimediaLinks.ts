import { unescape } from 'node:querystring';
import type { ArticleReference, WikimediaReference } from '../../../catalog/catalogTypes';
import { cleanText, getFirstValue, getValues, matchesPattern, type TagPattern, type Tags } from './tags';

export interface WikimediaLinks extends WikimediaReference {
  subject: WikimediaReference | null;
}

const NO_REFERENCE: WikimediaReference = { wikidataId: null, article: null };

/** The article of an exhibited vehicle describes its model. */
const VEHICLES: TagPattern = {
  historic: ['aircraft', 'cannon', 'locomotive', 'missile', 'railway_car', 'tank', 'vehicle'],
  memorial: ['vehicle'],
};

/** The article of a plaque, a bust or a grave describes a person. */
const PERSONAL_MEMORIALS: TagPattern = {
  memorial: ['blue_plaque', 'bust', 'plaque', 'stolperstein'],
  artwork_type: ['bust'],
  cemetery: ['grave'],
  historic: ['grave'],
  tomb: ['tombstone'],
};

/** On these, `memorial=plaque` means that the object has a plaque, not that it is one. */
export const PLAQUE_SITES: TagPattern = { area: '*', building: '*', leisure: '*', place: '*' };

/** A `wikidata` value that one of these repeats identifies a person or an organization. */
const RELATED_ENTITY_KEYS = [
  'architect',
  'artist',
  'brand',
  'model',
  'name:etymology',
  'species',
  'subject',
].map((prefix) => `${prefix}:wikidata`);

const LIST_ARTICLE_TITLE = /^(List of|Liste|Lista|Llista|Lijst van|Seznam) |^Anexo:|一覧$|列表$|목록$/;

/** Separates the links to an object's own article from links to what it depicts or commemorates. */
export function readWikimediaLinks(tags: Tags): WikimediaLinks {
  const link = readReference(tags, 'wikidata', 'wikipedia');
  const subject = readReference(tags, 'subject:wikidata', 'subject:wikipedia');
  if (!link || isRelatedEntity(tags, link)) return { ...NO_REFERENCE, subject };
  if (!subject && isLinkedToSubject(tags)) return { ...NO_REFERENCE, subject: link };

  const isSubjectArticle = tags.has('wikipedia') && tags.get('wikipedia') === tags.get('subject:wikipedia');
  return { wikidataId: link.wikidataId, article: isSubjectArticle ? null : link.article, subject };
}

function isLinkedToSubject(tags: Tags): boolean {
  if (matchesPattern(tags, VEHICLES)) return true;
  return matchesPattern(tags, PERSONAL_MEMORIALS) && !matchesPattern(tags, PLAQUE_SITES);
}

function isRelatedEntity(tags: Tags, { wikidataId }: WikimediaReference): boolean {
  return RELATED_ENTITY_KEYS.some((key) => tags.get(key) === wikidataId);
}

function readReference(tags: Tags, wikidataKey: string, wikipediaKey: string): WikimediaReference | null {
  const wikidataId = getValues(tags, wikidataKey).find((value) => /^Q\d+$/.test(value)) ?? null;
  const article = parseArticle(getFirstValue(tags, wikipediaKey) ?? '');
  if (article && LIST_ARTICLE_TITLE.test(article.title)) {
    return wikidataId ? { wikidataId, article: null } : null;
  }
  // A section is part of another thing's article, and editors fill in that article's Wikidata id.
  if (article?.title.includes('#')) return null;
  return wikidataId || article ? { wikidataId, article } : null;
}

/** Parses `de:Berliner Dom` or the article's URL. */
function parseArticle(value: string): ArticleReference | null {
  const urlMatch = /^https?:\/\/([a-z-]+)\.(?:m\.)?wikipedia\.org\/wiki\/(.+)/.exec(value);
  const match = urlMatch ?? /^([a-z]{2,3}(?:-[a-z]+)*|simple):(.+)/.exec(value);
  if (!match) return null;

  const title = urlMatch ? unescape(match[2]) : match[2];
  return { language: match[1], title: cleanText(title.replaceAll('_', ' ')) };
}
