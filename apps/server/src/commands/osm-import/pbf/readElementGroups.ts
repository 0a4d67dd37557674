import { PbfReader } from 'pbf';
import type { ElementGroup } from './elementTypes';
import { PbfFormatError } from './PbfFormatError';
import { type Block, readDenseNodes, readNode, readRelation, readWay } from './readElements';
import { readFieldEnd } from './readFieldEnd';
import { StringTable } from './StringTable';

// Field numbers of osmformat.proto.
const BLOCK_FIELDS = { stringTable: 1, group: 2, granularity: 17, latOffset: 19, lngOffset: 20 };
const GROUP_FIELDS = { node: 1, denseNodes: 2, way: 3, relation: 4 };

const DEFAULT_GRANULARITY = 100;

/** Returns the groups of a data block. Only elements with `requiredKey` are visited with their tags. */
export function readElementGroups(bytes: Buffer, requiredKey: string): ElementGroup[] {
  const reader = new PbfReader(bytes);
  const strings = new StringTable(bytes, requiredKey);
  const packedReader = new PbfReader(bytes);
  const block = {
    reader,
    packedReader,
    strings,
    granularity: DEFAULT_GRANULARITY,
    latOffset: 0,
    lngOffset: 0,
  };
  const groups: (ElementGroup | null)[] = [];
  for (let field = reader.nextField(); field; field = reader.nextField()) {
    if (field === BLOCK_FIELDS.stringTable) readStringTable(block);
    else if (field === BLOCK_FIELDS.group) groups.push(readGroup(block));
    else if (field === BLOCK_FIELDS.granularity) block.granularity = reader.readVarint();
    else if (field === BLOCK_FIELDS.latOffset) block.latOffset = reader.readVarint(true);
    else if (field === BLOCK_FIELDS.lngOffset) block.lngOffset = reader.readVarint(true);
  }
  return groups.filter((group) => group !== null);
}

function readStringTable({ reader, strings }: Block): void {
  const tableEnd = readFieldEnd(reader);
  while (reader.nextField(tableEnd)) {
    const end = readFieldEnd(reader);
    strings.addRange(reader.pos, end);
    reader.pos = end;
  }
}

/** Returns null for a group that is empty or holds changesets. */
function readGroup(block: Block): ElementGroup | null {
  const { reader } = block;
  const end = readFieldEnd(reader);
  const start = reader.pos;
  const groupField = reader.nextField(end);
  reader.pos = end;

  function readInReverse<Element>(readElement: (block: Block) => Element): Element[] {
    const elements: Element[] = [];
    reader.pos = start;
    for (let field = reader.nextField(end); field; field = reader.nextField(end)) {
      if (field !== groupField) throw new PbfFormatError('a group holds elements of several types');
      elements.push(readElement(block));
    }
    return elements.reverse();
  }

  switch (groupField) {
    case GROUP_FIELDS.node:
    case GROUP_FIELDS.denseNodes: {
      const readNodes = groupField === GROUP_FIELDS.node ? readNode : readDenseNodes;
      return {
        type: 'node',
        visitElements: (visitor) => readInReverse(readNodes).forEach((nodes) => visitor.visitNodes(nodes)),
      };
    }
    case GROUP_FIELDS.way:
      return {
        type: 'way',
        visitElements: (visitor) => readInReverse(readWay).forEach((way) => visitor.visitWay(way)),
      };
    case GROUP_FIELDS.relation:
      return {
        type: 'relation',
        visitElements: (visitor) =>
          readInReverse(readRelation).forEach((relation) => visitor.visitRelation(relation)),
      };
    default:
      return null;
  }
}
