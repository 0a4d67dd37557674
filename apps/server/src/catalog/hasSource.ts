import type { PlaceRecord } from './catalogTypes';

/** True when the place's links should lead to an article, on itself or on what it commemorates. */
export function hasSource({ article, wikidataId, articleCount, hasSubject = false }: PlaceRecord): boolean {
  return article !== null || (wikidataId !== null && articleCount !== 0) || hasSubject;
}
