import { open } from 'node:fs/promises';
import { noop } from 'es-toolkit';
import type { ElementGroup, ElementType } from '../pbf/elementTypes';
import { PbfFile } from '../pbf/PbfFile';
import { readElementGroups } from '../pbf/readElementGroups';
import { MapObjectCollector } from './MapObjectCollector';
import type { MapObjects } from './mapObjectTypes';
import { isShapeMember, type SelectedRelation, selectElement } from './selectElement';

/** Receives the fraction of the current pass over the file that is done, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Relations name the ways that they need, and ways name the nodes. */
const VISIT_ORDER: ElementType[] = ['relation', 'way', 'node'];

export async function readMapObjects(path: string, onProgress?: ProgressListener): Promise<MapObjects> {
  const handle = await open(path);
  try {
    const file = await PbfFile.readIndex(handle);
    const collector = (await collectSorted(file, onProgress)) ?? (await collectUnsorted(file, onProgress));
    return collector.buildObjects();
  } finally {
    await handle.close();
  }
}

/**
 * Published extracts list nodes, then ways, then relations, so one pass in reverse suffices. Returns null for
 * a file in another order.
 */
async function collectSorted(
  file: PbfFile,
  onProgress?: ProgressListener,
): Promise<MapObjectCollector | null> {
  const relations: SelectedRelation[] = [];
  for await (const group of readGroups(file)) {
    if (group.type !== 'relation') break;
    selectRelations(group, relations);
  }

  const collector = new MapObjectCollector(relations);
  let previousType = VISIT_ORDER[0];
  for await (const group of readGroups(file, onProgress)) {
    if (VISIT_ORDER.indexOf(group.type) < VISIT_ORDER.indexOf(previousType)) return null;
    group.visitElements(collector);
    previousType = group.type;
  }
  return collector;
}

/** Makes one pass for each step. */
async function collectUnsorted(file: PbfFile, onProgress?: ProgressListener): Promise<MapObjectCollector> {
  const relations: SelectedRelation[] = [];
  for await (const group of readGroups(file, onProgress)) {
    if (group.type === 'relation') selectRelations(group, relations);
  }

  const collector = new MapObjectCollector(relations);
  for (const type of VISIT_ORDER) {
    for await (const group of readGroups(file, onProgress)) {
      if (group.type === type) group.visitElements(collector);
    }
  }
  return collector;
}

function selectRelations(group: ElementGroup, selectedRelations: SelectedRelation[]): void {
  group.visitElements({
    visitNodes: noop,
    visitWay: noop,
    visitRelation({ id, tags, decodeMembers }) {
      const selection = selectElement('relation', tags);
      if (selection)
        selectedRelations.push({ id, selection, members: decodeMembers().filter(isShapeMember) });
    },
  });
}

async function* readGroups(file: PbfFile, onProgress?: ProgressListener): AsyncGenerator<ElementGroup> {
  let readBlockCount = 0;
  for await (const block of file.readBlocksInReverse()) {
    yield* readElementGroups(block, 'name').toReversed();
    onProgress?.(++readBlockCount / file.blockCount);
  }
}
