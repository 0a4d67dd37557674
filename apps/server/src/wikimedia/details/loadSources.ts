import { type Language, LANGUAGES, MAX_SOURCE_TEXT_LENGTH, type Source } from '@tour-guide/contracts';
import { hasCjkCharacter } from '@tour-guide/search';
import { compact, uniq } from 'es-toolkit';
import type { ArticleReference } from '../../catalog/catalogTypes';
import type { Article, WikipediaApi } from '../WikipediaApi';
import { selectExcerpt } from './selectExcerpt';
import type { Topic, Topics } from './topics';

const TEXT_LICENSE = 'CC BY-SA 4.0';
const MAX_STUB_SIZE = 1_000;
/** How many times larger than a stub an article in a less preferred language must be to replace it. */
const MIN_REPLACEMENT_RATIO = 1.5;
/** The subject's part of the text when the sight has an article of its own. */
const MAX_SUBJECT_TEXT_LENGTH = 2_000;

/** Counts a Chinese, Japanese or Korean character as three, since it says about as much as three letters. */
function measureSize(article: Article): number {
  const text = selectExcerpt(article.extract, MAX_SOURCE_TEXT_LENGTH);
  return text.length + 2 * Array.from(text).filter(hasCjkCharacter).length;
}

/** Returns the topic's articles in the preferred editions, or else one in any other edition. */
function listArticles({ entity, article }: Topic, preferredEditions: string[]): ArticleReference[] {
  const titles = { ...entity?.articleTitles, ...(article && { [article.language]: article.title }) };
  const listReferences = (editions: readonly string[]): ArticleReference[] =>
    editions.flatMap((language) => {
      const title = titles[language];
      return title === undefined ? [] : [{ language, title }];
    });

  const references = listReferences(preferredEditions);
  return references.length > 0
    ? references
    : listReferences([...LANGUAGES, ...Object.keys(titles)]).slice(0, 1);
}

/** Requests one edition at a time, because the first article is usually the last one needed. */
async function selectArticle(
  wikipedia: WikipediaApi,
  topic: Topic,
  editions: string[],
): Promise<Article | null> {
  let bestArticle: Article | null = null;
  let bestSize = 0;
  for (const reference of listArticles(topic, editions)) {
    const isLoaded = reference.language === topic.article?.language;
    const article = isLoaded ? topic.article : await wikipedia.findArticle(reference);
    // A sitelink can be a redirect to the article of another item.
    if (!article || (topic.entity && article.wikidataId && article.wikidataId !== topic.entity.id)) continue;

    const size = measureSize(article);
    if (size > bestSize * MIN_REPLACEMENT_RATIO) [bestArticle, bestSize] = [article, size];
    if (size > MAX_STUB_SIZE) break;
  }
  return bestArticle;
}

function buildSource({ title, url, language, extract }: Article, maxLength: number): Source | null {
  const text = selectExcerpt(extract, maxLength);
  return text === '' ? null : { title, url, language, license: TEXT_LICENSE, text };
}

/** Returns the sight's own article, then its subject's, within MAX_SOURCE_TEXT_LENGTH in all. */
export async function loadSources(
  wikipedia: WikipediaApi,
  topics: Topics,
  language: Language,
): Promise<Source[]> {
  const editions = uniq([language, topics.localEdition, 'en']);
  const [sightArticle, subjectArticle] = await Promise.all([
    topics.sight && selectArticle(wikipedia, topics.sight, editions),
    topics.subject && selectArticle(wikipedia, topics.subject, editions),
  ]);

  const subjectLength = sightArticle ? MAX_SUBJECT_TEXT_LENGTH : MAX_SOURCE_TEXT_LENGTH;
  const hasSubjectArticle = subjectArticle !== null && subjectArticle.url !== sightArticle?.url;
  const subjectSource = hasSubjectArticle ? buildSource(subjectArticle, subjectLength) : null;
  const sightLength = MAX_SOURCE_TEXT_LENGTH - (subjectSource?.text.length ?? 0);
  return compact([
    sightArticle && buildSource(sightArticle, sightLength),
    subjectSource && { ...subjectSource, isAboutSubject: true },
  ]);
}
