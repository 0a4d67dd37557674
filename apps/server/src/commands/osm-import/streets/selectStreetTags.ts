import type { EncodedTags } from '../pbf/EncodedTags';
import { NAME_KEYS } from '../tags/names';
import type { Tags } from '../tags/tags';

/** Addresses do not name motorways, paths or tunnels. */
const STREET_HIGHWAYS = new Set([
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'unclassified',
  'residential',
  'living_street',
  'pedestrian',
]);
const STREET_KEYS = new Set(NAME_KEYS);

/** Returns the name tags of a way that is a street, or null for any other way. */
export function selectStreetTags(tags: EncodedTags): Tags | null {
  const isStreet = STREET_HIGHWAYS.has(tags.getValue('highway') ?? '') && tags.getValue('tunnel') !== 'yes';
  return isStreet ? tags.decodeTags(STREET_KEYS) : null;
}
