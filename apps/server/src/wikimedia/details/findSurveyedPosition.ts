import type { Coordinates } from '@tour-guide/geo';
import { getCoordinates } from '../Entity';
import type { Topics } from './topics';

/** Prefers the article's coordinates to the item's, as nearby and search do. */
export function findSurveyedPosition({ sight }: Topics): Coordinates | null {
  return sight?.article?.coordinates ?? (sight?.entity ? getCoordinates(sight.entity) : null);
}
