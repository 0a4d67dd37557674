import { type FileHandle, open } from 'node:fs/promises';
import { noop } from 'es-toolkit';
import { StartupError } from '../../../StartupError';
import type { ElementGroup, ElementType, ElementVisitor } from '../pbf/elementTypes';
import { PbfFile } from '../pbf/PbfFile';
import { PbfFormatError } from '../pbf/PbfFormatError';
import { readElementGroups } from '../pbf/readElementGroups';
import type { ProgressListener } from '../runWithProgressBar';
import { MapObjectCollector } from './MapObjectCollector';
import type { MapObjects } from './mapObjectTypes';
import { NewestVersionFilter } from './NewestVersionFilter';
import { isShapeMember, selectElement, type SelectedRelation } from './selectElement';

/** Starts a pass over the file, from its last group to its first. */
type GroupReader = () => AsyncGenerator<ElementGroup>;

/** Relations name the ways that they need, and ways name the nodes. */
const VISIT_ORDER: ElementType[] = ['relation', 'way', 'node'];

/** Reads the named sights, territories and streets. The order of the file has no effect on the result. */
export async function readMapObjects(path: string, onProgress?: ProgressListener): Promise<MapObjects> {
  let handle: FileHandle | undefined;
  try {
    handle = await open(path);
    const file = await PbfFile.readIndex(handle);
    const readGroups: GroupReader = () => readGroupsInReverse(file, onProgress);
    const collector = (await collectSorted(readGroups)) ?? (await collectUnsorted(readGroups));
    return collector.buildObjects();
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    throw new StartupError(`Cannot import ${path}: ${describeReadError(error)}`, { cause: error });
  } finally {
    await handle?.close();
  }
}

/** zlib and pbf report damaged bytes with plain errors, whose messages need the context. */
function describeReadError(error: Error): string {
  if ('code' in error && error.code === 'ENOENT') return 'no such file';
  return error instanceof PbfFormatError || 'syscall' in error
    ? error.message
    : `a block cannot be decoded (${error.message})`;
}

/**
 * Published extracts list nodes, then ways, then relations, so one pass in reverse suffices. Returns null for
 * a file in another order.
 */
async function collectSorted(readGroups: GroupReader): Promise<MapObjectCollector | null> {
  const relations: SelectedRelation[] = [];
  const relationSelector = createRelationSelector(relations);
  for await (const group of readGroups()) {
    if (group.type !== 'relation') break;
    group.visitElements(relationSelector);
  }

  const collector = new MapObjectCollector(relations);
  const visitor = new NewestVersionFilter(collector);
  let previousType = VISIT_ORDER[0];
  for await (const group of readGroups()) {
    if (VISIT_ORDER.indexOf(group.type) < VISIT_ORDER.indexOf(previousType)) return null;
    group.visitElements(visitor);
    previousType = group.type;
  }
  return collector;
}

/** Makes one pass for each step. */
async function collectUnsorted(readGroups: GroupReader): Promise<MapObjectCollector> {
  const relations: SelectedRelation[] = [];
  const relationSelector = createRelationSelector(relations);
  for await (const group of readGroups()) {
    if (group.type === 'relation') group.visitElements(relationSelector);
  }

  const collector = new MapObjectCollector(relations);
  const visitor = new NewestVersionFilter(collector);
  for (const type of VISIT_ORDER) {
    for await (const group of readGroups()) {
      if (group.type === type) group.visitElements(visitor);
    }
  }
  return collector;
}

/** Returns a visitor that appends to `relations`. */
function createRelationSelector(relations: SelectedRelation[]): ElementVisitor {
  return new NewestVersionFilter({
    visitNodes: noop,
    visitWay: noop,
    visitRelation({ id, tags, members }) {
      const selection = tags && selectElement('relation', tags);
      if (selection)
        relations.push({ id, selection, members: members.decodeMembers().filter(isShapeMember) });
    },
  });
}

async function* readGroupsInReverse(
  file: PbfFile,
  onProgress?: ProgressListener,
): AsyncGenerator<ElementGroup> {
  let readBlockCount = 0;
  for await (const block of file.readBlocksInReverse()) {
    yield* readElementGroups(block, 'name').toReversed();
    readBlockCount += 1;
    onProgress?.(readBlockCount / file.blockCount);
  }
}
