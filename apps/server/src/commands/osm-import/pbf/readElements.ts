import type { Coordinates } from '@tour-guide/geo';
import type { PbfReader } from 'pbf';
import type { NodeBatch, OsmRelation, OsmWay } from './elementTypes';
import { EncodedMembers } from './EncodedMembers';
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
  for (let field = reader.nextField(end); field; field = reader.nextField(end)) {
    if (field === ELEMENT_FIELDS.id) node.id = reader.readSVarint();
    else if (field === ELEMENT_FIELDS.keys) node.keys = PackedField.readField(block);
    else if (field === ELEMENT_FIELDS.values) node.values = PackedField.readField(block);
    else if (field === NODE_FIELDS.lat) node.lat = reader.readSVarint();
    else if (field === NODE_FIELDS.lng) node.lng = reader.readSVarint();
  }

  const tags = selectTags(strings, node.keys, node.values);
  return {
    ids: [node.id],
    getPoint: () => convertToPoint(block, node.lat, node.lng),
    taggedNodes: tags ? [{ index: 0, tags }] : [],
  };
}

export function readDenseNodes(block: Block): NodeBatch {
  const { reader } = block;
  const end = readFieldEnd(reader);
  const columns = { ids: EMPTY, lats: EMPTY, lngs: EMPTY };
  let taggedNodes: NodeBatch['taggedNodes'] = [];
  for (let field = reader.nextField(end); field; field = reader.nextField(end)) {
    if (field === ELEMENT_FIELDS.id) columns.ids = PackedField.readField(block);
    else if (field === NODE_FIELDS.lat) columns.lats = PackedField.readField(block);
    else if (field === NODE_FIELDS.lng) columns.lngs = PackedField.readField(block);
    else if (field === NODE_FIELDS.denseTags) taggedNodes = readDenseTags(block);
  }

  const ids = columns.ids.decodeDeltas();
  const lats = columns.lats.decodeDeltas();
  const lngs = columns.lngs.decodeDeltas();
  if (
    lats.length !== ids.length ||
    lngs.length !== ids.length ||
    taggedNodes.some(({ index }) => index >= ids.length)
  ) {
    throw new PbfFormatError(`the coordinates or tags of a block do not match its ${ids.length} node ids`);
  }
  return { ids, taggedNodes, getPoint: (index) => convertToPoint(block, lats[index], lngs[index]) };
}

export function readWay(block: Block): OsmWay {
  const { reader, strings } = block;
  const end = readFieldEnd(reader);
  const way = { id: 0, keys: EMPTY, values: EMPTY, nodeIds: EMPTY };
  for (let field = reader.nextField(end); field; field = reader.nextField(end)) {
    if (field === ELEMENT_FIELDS.id) way.id = reader.readVarint(true);
    else if (field === ELEMENT_FIELDS.keys) way.keys = PackedField.readField(block);
    else if (field === ELEMENT_FIELDS.values) way.values = PackedField.readField(block);
    else if (field === WAY_FIELDS.nodeIds) way.nodeIds = PackedField.readField(block);
  }
  return { id: way.id, tags: selectTags(strings, way.keys, way.values), nodeIds: way.nodeIds };
}

export function readRelation(block: Block): OsmRelation {
  const { reader, strings } = block;
  const end = readFieldEnd(reader);
  const relation = { id: 0, keys: EMPTY, values: EMPTY, ids: EMPTY, types: EMPTY, roles: EMPTY };
  for (let field = reader.nextField(end); field; field = reader.nextField(end)) {
    if (field === ELEMENT_FIELDS.id) relation.id = reader.readVarint(true);
    else if (field === ELEMENT_FIELDS.keys) relation.keys = PackedField.readField(block);
    else if (field === ELEMENT_FIELDS.values) relation.values = PackedField.readField(block);
    else if (field === RELATION_FIELDS.memberIds) relation.ids = PackedField.readField(block);
    else if (field === RELATION_FIELDS.memberTypes) relation.types = PackedField.readField(block);
    else if (field === RELATION_FIELDS.roles) relation.roles = PackedField.readField(block);
  }
  const tags = selectTags(strings, relation.keys, relation.values);
  return { id: relation.id, tags, members: new EncodedMembers(strings, relation) };
}

function selectTags(strings: StringTable, keys: PackedField, values: PackedField): EncodedTags | null {
  if (!keys.hasFlaggedValue(strings.requiredKeyFlags)) return null;
  return new EncodedTags(strings, keys.decodeValues(), values.decodeValues());
}

/** The field has each node's key and value pairs, followed by 0. */
function readDenseTags({ reader, strings }: Block): NodeBatch['taggedNodes'] {
  const end = readFieldEnd(reader);
  const taggedNodes: NodeBatch['taggedNodes'] = [];
  for (let index = 0; reader.pos < end; index++) {
    const start = reader.pos;
    let hasRequiredKey = false;
    for (let keyIndex = reader.readVarint(); keyIndex; keyIndex = reader.readVarint()) {
      hasRequiredKey ||= strings.requiredKeyFlags[keyIndex];
      reader.readVarint();
    }
    if (!hasRequiredKey) continue;

    const keyIndexes: number[] = [];
    const valueIndexes: number[] = [];
    reader.pos = start;
    for (let keyIndex = reader.readVarint(); keyIndex; keyIndex = reader.readVarint()) {
      keyIndexes.push(keyIndex);
      valueIndexes.push(reader.readVarint());
    }
    taggedNodes.push({ index, tags: new EncodedTags(strings, keyIndexes, valueIndexes) });
  }
  return taggedNodes;
}

function convertToPoint(
  { granularity, latOffset, lngOffset }: Block,
  latUnits: number,
  lngUnits: number,
): Coordinates {
  const lat = (latOffset + granularity * latUnits) / NANODEGREES_PER_DEGREE;
  const lng = (lngOffset + granularity * lngUnits) / NANODEGREES_PER_DEGREE;
  if (Math.abs(lat) > 90 || Math.abs(lng) > 180) {
    throw new PbfFormatError(`lat must be within ±90 and lng within ±180, received ${lat}, ${lng}`);
  }
  return { lat, lng };
}
