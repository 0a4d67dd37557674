import type { MapObject } from '../map-objects/mapObjectTypes';
import { readWikimediaLinks, type WikimediaLinks } from '../tags/readWikimediaLinks';
import { findSightRule } from './findSightRule';
import { getProminence } from './getProminence';
import type { SightRule } from './sightRules';

export interface Sight extends MapObject {
  rule: SightRule;
  links: WikimediaLinks;
  prominence: number;
}

/** Returns null when the object is not a sight. */
export function createSight(object: MapObject): Sight | null {
  const rule = findSightRule(object.tags);
  if (!rule) return null;

  const sight = { ...object, rule, links: readWikimediaLinks(object.tags) };
  return { ...sight, prominence: getProminence(sight) };
}
