import type { Category } from '@tour-guide/contracts';
import { type BoundingBox, normalizeName } from '@tour-guide/geo';
import { compact, uniq } from 'es-toolkit';
import { appendValue } from '../appendValue';
import { getBoundingBox, padBoundingBox } from '../geometry/measurements';
import { SpatialIndex } from '../geometry/SpatialIndex';
import { getFirstValue } from '../tags/tags';
import type { Sight } from './createSight';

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

/** Partitions `sights` into groups that each describe one real sight. */
export function groupDuplicates(sights: Sight[]): Sight[][] {
  const duplicatesBySight = findDuplicates(sights);
  const ungroupedSights = new Set(sights);
  const groups: Sight[][] = [];
  for (const sight of ungroupedSights) {
    groups.push(takeConnectedItems(sight, ungroupedSights, (member) => duplicatesBySight.get(member) ?? []));
  }
  return groups;
}

/** Returns an adjacency list that connects the sights that share an identifier and are close together. */
function findDuplicates(sights: Sight[]): Map<Sight, Sight[]> {
  const entriesByKey = new Map<string, { sight: Sight; box: BoundingBox }[]>();
  for (const sight of sights) {
    const box = getBoundingBox(sight.shape);
    for (const { key, maxGapMeters } of getIdentifiers(sight)) {
      appendValue(entriesByKey, key, { sight, box: padBoundingBox(box, maxGapMeters / 2) });
    }
  }

  const duplicatesBySight = new Map<Sight, Sight[]>();
  for (const entries of entriesByKey.values()) {
    if (entries.length === 1) continue;
    const index = new SpatialIndex(entries, ({ box }) => box);
    const unvisitedEntries = new Set(entries);
    for (const entry of unvisitedEntries) {
      for (const { sight } of takeConnectedItems(entry, unvisitedEntries, ({ box }) =>
        index.findInBox(box),
      )) {
        appendValue(duplicatesBySight, entry.sight, sight);
        appendValue(duplicatesBySight, sight, entry.sight);
      }
    }
  }
  return duplicatesBySight;
}

function getIdentifiers({ tags, rule: { category }, links: { wikidataId, article } }: Sight): Identifier[] {
  // A plaque often has the name of the building or the statue beside it.
  const namespace = category === 'plaque' ? 'plaque' : 'name';
  const names = compact([getFirstValue(tags, 'name'), getFirstValue(tags, 'name:en')]);
  const nameKeys = uniq(
    names.map((name) => `${namespace} ${normalizeName(name).replaceAll(' ', '') || name}`),
  );
  const linkKeys = compact([wikidataId, article && `${article.language}:${article.title}`]);
  return [
    ...nameKeys.map((key) => ({
      key,
      maxGapMeters: SAME_NAME_GAP_METERS_BY_CATEGORY[category] ?? SAME_NAME_GAP_METERS,
    })),
    ...linkKeys.map((key) => ({ key, maxGapMeters: SAME_LINK_GAP_METERS })),
  ];
}

/** Removes from `unvisitedItems`, and returns, the items that a breadth-first search reaches from `start`. */
function takeConnectedItems<Item>(
  start: Item,
  unvisitedItems: Set<Item>,
  findNeighbors: (item: Item) => Item[],
): Item[] {
  unvisitedItems.delete(start);
  const connectedItems = [start];
  for (const item of connectedItems) {
    if (unvisitedItems.size === 0) break;
    for (const neighbor of findNeighbors(item)) {
      if (unvisitedItems.delete(neighbor)) connectedItems.push(neighbor);
    }
  }
  return connectedItems;
}
