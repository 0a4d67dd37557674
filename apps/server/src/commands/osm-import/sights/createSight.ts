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

/** Returns null when no rule matches. */
export function createSight({ type, id, tags, shape }: MapObject): Sight | null {
  const rule = findSightRule(tags);
  if (!rule) return null;

  const links = readWikimediaLinks(tags);
  return { type, id, tags, shape, rule, links, prominence: getProminence({ tags, shape, rule, links }) };
}
