import { PbfReader } from 'pbf';
import type { ElementGroup, ElementType, ElementVisitor } from './elementTypes';
import { type Block, readDenseNodes, readNode, readRelation, readWay } from './readElements';
import { readFieldEnd } from './readFieldEnd';
import { StringTable } from './StringTable';

// Field numbers of osmformat.proto.
const BLOCK_FIELDS = { stringTable: 1, group: 2, granularity: 17, latOffset: 19, lngOffset: 20 };
const GROUP_FIELDS = { node: 1, denseNodes: 2, way: 3, relation: 4 };

const DEFAULT_GRANULARITY = 100;

const TYPE_BY_GROUP_FIELD = new Map<number, ElementType>([
  [GROUP_FIELDS.node, 'node'],
  [GROUP_FIELDS.denseNodes, 'node'],
  [GROUP_FIELDS.way, 'way'],
  [GROUP_FIELDS.relation, 'relation'],
]);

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
  const type = TYPE_BY_GROUP_FIELD.get(reader.nextField(end));
  reader.pos = end;

  function visitElements(visitor: ElementVisitor): void {
    reader.pos = start;
    for (let field = reader.nextField(end); field; field = reader.nextField(end)) {
      if (field === GROUP_FIELDS.node) visitor.visitNodes(readNode(block));
      else if (field === GROUP_FIELDS.denseNodes) visitor.visitNodes(readDenseNodes(block));
      else if (field === GROUP_FIELDS.way) visitor.visitWay(readWay(block));
      else if (field === GROUP_FIELDS.relation) visitor.visitRelation(readRelation(block));
    }
  }
  return type ? { type, visitElements } : null;
}
