import type { Category } from '@tour-guide/contracts';
import { getDistanceMeters, normalizeName } from '@tour-guide/geo';
import { compact } from 'es-toolkit';
import type { CatalogPlace, WikimediaReference } from '../../catalog/catalogTypes';
import { isExtensive } from '../../catalog/isExtensive';
import { listNames } from '../../catalog/search-keys/normalizeNames';
import { classifyEntity } from '../classifyEntity';
import { findLocalEdition } from '../editions';
import { type Entity, getCoordinates, hasClaim } from '../Entity';
import type { Wikimedia } from '../Wikimedia';
import type { Article, WikipediaApi } from '../WikipediaApi';
import { findUnlinkedPage } from './findUnlinkedPage';

/** A title can belong to another place of the same name, so its article must be close. */
const TITLE_TOLERANCE_METERS = 2_000;
/** For a Wikidata id, and for sights so extensive that two sources can mark distant points of them. */
const WIDE_TOLERANCE_METERS = 25_000;
/** A sight of these categories can be a whole district or village. */
const DISTRICT_CATEGORIES: Category[] = ['settlement', 'landmark', 'square', 'market', 'nature', 'other'];

/** What Wikimedia has about one thing. `article` is set when the thing was found by its title. */
export interface Topic {
  entity: Entity | null;
  article: Article | null;
}

export interface Topics {
  sight: Topic | null;
  /** What the sight commemorates or exhibits. */
  subject: Topic | null;
  localEdition: string;
}

async function loadTopic(
  { wikipedia, wikidata }: Wikimedia,
  reference: WikimediaReference | null,
): Promise<Topic | null> {
  const entity = reference?.wikidataId ? await wikidata.findEntity(reference.wikidataId) : null;
  if (entity) return { entity, article: null };

  const article = reference?.article ? await wikipedia.findArticle(reference.article) : null;
  if (!article) return null;
  return { entity: article.wikidataId ? await wikidata.findEntity(article.wikidataId) : null, article };
}

/** Returns the record's own links, or for a sight without any the page that its position and name lead to. */
async function findReference(wikimedia: Wikimedia, record: CatalogPlace): Promise<WikimediaReference | null> {
  // A plaque has the name of what it commemorates, and no article of its own.
  if (record.wikidataId || record.article || record.subject || record.category === 'plaque') return record;
  const page = await findUnlinkedPage(wikimedia, record);
  return page && { wikidataId: page.wikidataId, article: page };
}

/** True for a person, an event, and a class of things such as an aircraft type. */
function isSubjectEntity(entity: Entity): boolean {
  const kind = classifyEntity(entity);
  const isClass = hasClaim(entity, 'subclassOf') && !hasClaim(entity, 'coordinates');
  return kind === 'person' || kind === 'event' || isClass;
}

function isSurroundingSettlement(entity: Entity, record: CatalogPlace): boolean {
  if (classifyEntity(entity) !== 'settlement' || DISTRICT_CATEGORIES.includes(record.category)) return false;
  // An inhabited fortress is a settlement too, but one that has the sight's name.
  const sightNames = Object.values(record.names).map(normalizeName);
  return !compact(Object.values(entity.labels)).some((label) => sightNames.includes(normalizeName(label)));
}

function isAboutSight({ entity, article }: Topic, record: CatalogPlace): boolean {
  if (entity && isSurroundingSettlement(entity, record)) return false;

  const isFoundById = article === null;
  const points = compact([article?.coordinates, entity && getCoordinates(entity)]);
  if (points.length === 0) return isFoundById;

  const hasWideTolerance = isFoundById || isExtensive(record);
  const toleranceMeters = hasWideTolerance ? WIDE_TOLERANCE_METERS : TITLE_TOLERANCE_METERS;
  return points.some((point) => getDistanceMeters(point, record) <= toleranceMeters);
}

/** Tells whether the item that a record links to is that place itself. */
export function isOwnEntity(entity: Entity, record: CatalogPlace): boolean {
  return !isSubjectEntity(entity) && isAboutSight({ entity, article: null }, record);
}

/** Follows the record's Wikidata ids and article titles, and drops a link that leads to another place. */
export async function findRecordTopics(wikimedia: Wikimedia, record: CatalogPlace): Promise<Topics> {
  const [topic, subject] = await Promise.all([
    findReference(wikimedia, record).then((reference) => loadTopic(wikimedia, reference)),
    loadTopic(wikimedia, record.subject),
  ]);
  // A map tag names the region's language, such as Catalan; the bundled sights always name English.
  const taggedEdition = record.article?.language ?? 'en';
  const localEdition = taggedEdition === 'en' ? findLocalEdition(record) : taggedEdition;

  // Mappers often link a statue to its person as if that were the statue's own article.
  if (topic?.entity && isSubjectEntity(topic.entity)) {
    return { sight: null, subject: subject ?? topic, localEdition };
  }
  return { sight: topic && isAboutSight(topic, record) ? topic : null, subject, localEdition };
}

/** Only its item would reveal an article on the surrounding town, so the title must hold the sight's name. */
function isConfirmedWithoutWikidata(article: Article, record: CatalogPlace): boolean {
  if (article.wikidataId && record.wikidataId && article.wikidataId !== record.wikidataId) return false;
  const title = normalizeName(article.title);
  const hasSightName = listNames(record).some((name) => title.includes(normalizeName(name)));
  return hasSightName && isAboutSight({ entity: null, article }, record);
}

/** Follows only the record's article titles, for when Wikidata does not answer. */
export async function findTopicsWithoutWikidata(
  wikipedia: WikipediaApi,
  record: CatalogPlace,
): Promise<Topics> {
  const [article, subjectArticle] = await Promise.all([
    record.article && wikipedia.findArticle(record.article),
    record.subject?.article && wikipedia.findArticle(record.subject.article),
  ]);
  return {
    sight: article && isConfirmedWithoutWikidata(article, record) ? { entity: null, article } : null,
    subject: subjectArticle ? { entity: null, article: subjectArticle } : null,
    localEdition: findLocalEdition(record),
  };
}

/** Returns null when the item does not exist or is not a place. */
export async function findItemTopics({ wikidata }: Wikimedia, wikidataId: string): Promise<Topics | null> {
  const entity = await wikidata.findEntity(wikidataId);
  if (!entity) return null;
  const point = getCoordinates(entity);
  if (!point && isSubjectEntity(entity)) return null;
  return {
    sight: { entity, article: null },
    subject: null,
    localEdition: point ? findLocalEdition(point) : 'en',
  };
}
