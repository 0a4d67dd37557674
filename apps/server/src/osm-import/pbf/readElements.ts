import type { PbfReader } from 'pbf';
import {
  ELEMENT_TYPES,
  type NodeBatch,
  type OsmRelation,
  type OsmWay,
  type RelationMember,
} from './elementTypes';
import { EncodedTags } from './EncodedTags';
import { PackedField } from './PackedField';
import { PbfFormatError } from './PbfFormatError';
import { readFieldEnd } from './readFieldEnd';
import type { StringTable } from './StringTable';

// Field numbers of osmformat.proto.
const ELEMENT_FIELDS = { id: 1, keys: 2, values: 3 };
const NODE_FIELDS = { lat: 8, lng: 9, denseTags: 10 };
const WAY_FIELDS = { nodeIds: 8 };
const RELATION_FIELDS = { roles: 8, memberIds: 9, memberTypes: 10 };

const NANODEGREES_PER_DEGREE = 1e9;
const { EMPTY } = PackedField;

export interface Block {
  /** Its `nextField` skips any field that is left unread. */
  reader: PbfReader;
  packedReader: PbfReader;
  strings: StringTable;
  /** The unit and the origin of coordinates, in nanodegrees. */
  granularity: number;
  latOffset: number;
  lngOffset: number;
}

export function readNode(block: Block): NodeBatch {
  const { reader, strings } = block;
  const end = readFieldEnd(reader);
  const node = { id: 0, lat: 0, lng: 0, keys: EMPTY, values: EMPTY };
  for (let field; (field = reader.nextField(end));) {
    if (field === ELEMENT_FIELDS.id) node.id = reader.readSVarint();
    else if (field === ELEMENT_FIELDS.keys) node.keys = PackedField.read(block);
    else if (field === ELEMENT_FIELDS.values) node.values = PackedField.read(block);
    else if (field === NODE_FIELDS.lat) node.lat = reader.readSVarint();
    else if (field === NODE_FIELDS.lng) node.lng = reader.readSVarint();
  }

  const tags = selectTags(strings, node.keys, node.values);
  return {
    ids: [node.id],
    lats: convertToDegrees([node.lat], block.granularity, block.latOffset, 90),
    lngs: convertToDegrees([node.lng], block.granularity, block.lngOffset, 180),
    taggedNodes: tags ? [{ index: 0, tags }] : [],
  };
}

export function readDenseNodes(block: Block): NodeBatch {
  const { reader } = block;
  const end = readFieldEnd(reader);
  const nodes: NodeBatch = { ids: [], lats: [], lngs: [], taggedNodes: [] };
  for (let field; (field = reader.nextField(end));) {
    if (field === ELEMENT_FIELDS.id) nodes.ids = PackedField.read(block).decodeDeltas();
    else if (field === NODE_FIELDS.lat) nodes.lats = PackedField.read(block).decodeDeltas();
    else if (field === NODE_FIELDS.lng) nodes.lngs = PackedField.read(block).decodeDeltas();
    else if (field === NODE_FIELDS.denseTags) nodes.taggedNodes = readDenseTags(block);
  }

  const { ids, lats, lngs, taggedNodes } = nodes;
  if (
    lats.length !== ids.length ||
    lngs.length !== ids.length ||
    taggedNodes.some(({ index }) => index >= ids.length)
  ) {
    throw new PbfFormatError(`the coordinates or tags of a block do not match its ${ids.length} node ids`);
  }
  convertToDegrees(lats, block.granularity, block.latOffset, 90);
  convertToDegrees(lngs, block.granularity, block.lngOffset, 180);
  return nodes;
}

export function readWay(block: Block): OsmWay {
  const { reader, strings } = block;
  const end = readFieldEnd(reader);
  const way = { id: 0, keys: EMPTY, values: EMPTY, nodeIds: EMPTY };
  for (let field; (field = reader.nextField(end));) {
    if (field === ELEMENT_FIELDS.id) way.id = reader.readVarint(true);
    else if (field === ELEMENT_FIELDS.keys) way.keys = PackedField.read(block);
    else if (field === ELEMENT_FIELDS.values) way.values = PackedField.read(block);
    else if (field === WAY_FIELDS.nodeIds) way.nodeIds = PackedField.read(block);
  }
  return { id: way.id, tags: selectTags(strings, way.keys, way.values), nodeIds: way.nodeIds };
}

export function readRelation(block: Block): OsmRelation {
  const { reader, strings } = block;
  const end = readFieldEnd(reader);
  const relation = { id: 0, keys: EMPTY, values: EMPTY, ids: EMPTY, types: EMPTY, roles: EMPTY };
  for (let field; (field = reader.nextField(end));) {
    if (field === ELEMENT_FIELDS.id) relation.id = reader.readVarint(true);
    else if (field === ELEMENT_FIELDS.keys) relation.keys = PackedField.read(block);
    else if (field === ELEMENT_FIELDS.values) relation.values = PackedField.read(block);
    else if (field === RELATION_FIELDS.memberIds) relation.ids = PackedField.read(block);
    else if (field === RELATION_FIELDS.memberTypes) relation.types = PackedField.read(block);
    else if (field === RELATION_FIELDS.roles) relation.roles = PackedField.read(block);
  }

  function decodeMembers(): RelationMember[] {
    const types = relation.types.decode();
    const roles = relation.roles.decode();
    return relation.ids
      .decodeDeltas()
      .map((id, index) => ({ type: ELEMENT_TYPES[types[index]], id, role: strings.get(roles[index]) }));
  }
  return { id: relation.id, tags: selectTags(strings, relation.keys, relation.values), decodeMembers };
}

function selectTags(strings: StringTable, keys: PackedField, values: PackedField): EncodedTags | null {
  if (!keys.hasFlaggedValue(strings.requiredKeyFlags)) return null;
  return new EncodedTags(strings, keys.decode(), values.decode());
}

/** The field has each node's key and value pairs, followed by 0. */
function readDenseTags({ reader, strings }: Block): NodeBatch['taggedNodes'] {
  const end = readFieldEnd(reader);
  const taggedNodes: NodeBatch['taggedNodes'] = [];
  for (let index = 0; reader.pos < end; index++) {
    const start = reader.pos;
    let hasRequiredKey = false;
    for (let keyIndex; (keyIndex = reader.readVarint());) {
      hasRequiredKey ||= strings.requiredKeyFlags[keyIndex];
      reader.readVarint();
    }
    if (!hasRequiredKey) continue;

    const keyIndexes: number[] = [];
    const valueIndexes: number[] = [];
    reader.pos = start;
    for (let keyIndex; (keyIndex = reader.readVarint());) {
      keyIndexes.push(keyIndex);
      valueIndexes.push(reader.readVarint());
    }
    taggedNodes.push({ index, tags: new EncodedTags(strings, keyIndexes, valueIndexes) });
  }
  return taggedNodes;
}

/** Converts `values` in place. */
function convertToDegrees(
  values: number[],
  granularity: number,
  offset: number,
  maxDegrees: number,
): number[] {
  for (let index = 0; index < values.length; index++) {
    values[index] = (offset + granularity * values[index]) / NANODEGREES_PER_DEGREE;
    if (Math.abs(values[index]) > maxDegrees) {
      throw new PbfFormatError(
        `a coordinate must be between -${maxDegrees} and ${maxDegrees}, received ${values[index]}`,
      );
    }
  }
  return values;
}
