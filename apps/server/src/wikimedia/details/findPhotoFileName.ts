import { getClaims } from '../Entity';
import type { Article, WikipediaApi } from '../WikipediaApi';
import type { Topic, Topics } from './topics';

/** Vector files are maps, logos and coats of arms. */
const RASTER_FILE_NAME = /^[^|]+\.(jpe?g|png|webp|tiff?)$/i;

async function findLocalArticle(
  wikipedia: WikipediaApi,
  { entity, article }: Topic,
  localEdition: string,
): Promise<Article | null> {
  if (article) return article;
  for (const language of [localEdition, 'en']) {
    const title = entity?.articleTitles[language];
    if (title) return wikipedia.findArticle({ language, title });
  }
  return null;
}

/**
 * Returns the Wikidata item's image, or else the lead image of its article. The choice must not depend on the
 * user's language: /places/photo has none, and serves the image that /places/details credits.
 */
export async function findPhotoFileName(wikipedia: WikipediaApi, topics: Topics): Promise<string | null> {
  const { sight, localEdition } = topics;
  if (!sight) return null;

  const imageClaims = sight.entity ? getClaims(sight.entity, 'image') : [];
  for (const { value } of imageClaims) {
    if (value.type === 'text' && RASTER_FILE_NAME.test(value.text)) return value.text;
  }

  const article = await findLocalArticle(wikipedia, sight, localEdition);
  const fileName = article?.imageFileName;
  return fileName && RASTER_FILE_NAME.test(fileName) ? fileName : null;
}
