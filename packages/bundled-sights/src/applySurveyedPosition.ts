import type { Coordinates } from '@tour-guide/geo';
import { getBundledRecords } from './records';

/** Moves a place that still has its bundled position, which is model-written. Other places stay where they are. */
export function applySurveyedPosition<Item extends Coordinates & { id: string }>(
  place: Item,
  position?: Coordinates | null,
): Item {
  if (!position) return place;
  const record = getBundledRecords().find(({ id }) => id === place.id);
  const hasBundledPosition = record?.lat === place.lat && record.lng === place.lng;
  return hasBundledPosition ? { ...place, lat: position.lat, lng: position.lng } : place;
}
