import { type BoundingBox, normalizeName } from '@tour-guide/geo';
import { appendValue } from '../appendValue';
import { getBoundingBox, padBoundingBox } from '../geometry/measurements';
import { SpatialIndex } from '../geometry/SpatialIndex';
import { readLocalName } from '../tags/names';
import type { Sight } from './createSight';

/** The largest gap between the bounding boxes of two objects that are one sight. */
const MAX_GAP_METERS = { sameLink: 1_000, sameName: 150, samePlaqueName: 10 };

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

function getIdentifiers({ tags, rule, links: { wikidataId, article } }: Sight): Identifier[] {
  const localName = readLocalName(tags);
  const name = normalizeName(localName).replaceAll(' ', '') || localName;
  // A plaque often has the name of the building or the statue beside it.
  const identifiers = [
    rule.category === 'plaque'
      ? { key: `plaque:${name}`, maxGapMeters: MAX_GAP_METERS.samePlaqueName }
      : { key: `name:${name}`, maxGapMeters: MAX_GAP_METERS.sameName },
  ];
  if (wikidataId) identifiers.push({ key: `wikidata:${wikidataId}`, maxGapMeters: MAX_GAP_METERS.sameLink });
  if (article) {
    identifiers.push({
      key: `article:${article.language}:${article.title}`,
      maxGapMeters: MAX_GAP_METERS.sameLink,
    });
  }
  return identifiers;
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
