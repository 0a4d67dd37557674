import type { Category } from '@tour-guide/contracts';
import { type BoundingBox, normalizeName } from '@tour-guide/geo';
import { compact, uniq } from 'es-toolkit';
import { appendValue } from '../../../catalog/appendValue';
import { findConnectedComponents } from '../../../catalog/findConnectedComponents';
import { getBoundingBox, padBoundingBox } from '../geometry/measurements';
import { SpatialIndex } from '../geometry/SpatialIndex';
import { getFirstValue, getValues } from '../tags/tags';
import type { Sight } from './createSight';
import { removeCopiedLinks } from './removeCopiedLinks';

// The largest gaps between the bounding boxes of two objects that are one sight.
const SAME_LINK_GAP_METERS = 1_000;
const SAME_NAME_GAP_METERS = 150;
const SAME_NAME_GAP_METERS_BY_CATEGORY: Partial<Record<Category, number>> = {
  plaque: 30,
  museum: 400,
  ruins: 1_000,
};

interface Identifier {
  key: string;
  maxGapMeters: number;
}

interface Entry {
  sight: Sight;
  /** Padded by half of the largest gap. */
  box: BoundingBox;
}

/** Partitions `sights` into groups that each describe one real sight. */
export function groupDuplicates(sights: Sight[]): Sight[][] {
  return groupByIdentifiers(sights).flatMap((duplicates) =>
    duplicates.length === 1 ? [duplicates] : groupByIdentifiers(removeCopiedLinks(duplicates)),
  );
}

function groupByIdentifiers(sights: Sight[]): Sight[][] {
  const duplicatesBySight = findDuplicates(sights);
  return findConnectedComponents(sights, (sight) => duplicatesBySight.get(sight) ?? []);
}

/** Returns an adjacency list that connects the sights that share an identifier and are close together. */
function findDuplicates(sights: Sight[]): Map<Sight, Sight[]> {
  const entriesByKey = new Map<string, Entry[]>();
  for (const sight of sights) {
    const box = getBoundingBox(sight.shape);
    for (const { key, maxGapMeters } of getIdentifiers(sight)) {
      appendValue(entriesByKey, key, { sight, box: padBoundingBox(box, maxGapMeters / 2) });
    }
  }

  const duplicatesBySight = new Map<Sight, Sight[]>();
  for (const entries of entriesByKey.values()) {
    if (entries.length === 1) continue;
    for (const [first, ...others] of groupOverlappingEntries(entries)) {
      for (const { sight } of others) {
        appendValue(duplicatesBySight, first.sight, sight);
        appendValue(duplicatesBySight, sight, first.sight);
      }
    }
  }
  return duplicatesBySight;
}

function groupOverlappingEntries(entries: Entry[]): Entry[][] {
  const index = new SpatialIndex(entries, ({ box }) => box);
  const searchedBoxKeys = new Set<string>();
  return findConnectedComponents(entries, ({ box }) => {
    // Boxes that agree to about 10 m have the same neighbors, and searching each would take quadratic time.
    const boxKey = [box.west, box.south, box.east, box.north].map((degrees) => degrees.toFixed(4)).join();
    if (searchedBoxKeys.has(boxKey)) return [];
    searchedBoxKeys.add(boxKey);
    return index.findInBox(box);
  });
}

function getIdentifiers({ tags, rule: { category }, links: { wikidataId, article } }: Sight): Identifier[] {
  // A plaque often has the name of the building or the statue beside it.
  const namespace = category === 'plaque' ? 'plaque' : 'name';
  const names = compact([getFirstValue(tags, 'name'), getFirstValue(tags, 'name:en')]);
  const nameKeys = uniq(
    names.map((name) => `${namespace} ${normalizeName(name).replaceAll(' ', '') || name}`),
  );
  // An object with a list of articles is more than the subject of the first.
  const hasOneArticle = article && getValues(tags, 'wikipedia').length === 1;
  const linkKeys = compact([wikidataId, hasOneArticle && `${article.language}:${article.title}`]);
  return [
    ...nameKeys.map((key) => ({
      key,
      maxGapMeters: SAME_NAME_GAP_METERS_BY_CATEGORY[category] ?? SAME_NAME_GAP_METERS,
    })),
    ...linkKeys.map((key) => ({ key, maxGapMeters: SAME_LINK_GAP_METERS })),
  ];
}
