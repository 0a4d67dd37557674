import { PbfReader } from 'pbf';
import {
  ELEMENT_TYPES,
  type ElementGroup,
  type ElementType,
  type ElementVisitor,
  type OsmNode,
  type OsmRelation,
  type OsmWay,
  type RelationMember,
} from './elementTypes';
import { EncodedTags } from './EncodedTags';
import { PackedField } from './PackedField';
import { PbfFormatError } from './PbfFormatError';
import { StringTable } from './StringTable';

// Field numbers of osmformat.proto.
const BLOCK_FIELDS = { stringTable: 1, group: 2, granularity: 17, latOffset: 19, lngOffset: 20 };
const GROUP_FIELDS = { node: 1, denseNodes: 2, way: 3, relation: 4 };
const ELEMENT_FIELDS = { id: 1, keys: 2, values: 3 };
const NODE_FIELDS = { lat: 8, lng: 9, denseTags: 10 };
const WAY_FIELDS = { nodeIds: 8 };
const RELATION_FIELDS = { roles: 8, memberIds: 9, memberTypes: 10 };

const TYPE_BY_GROUP_FIELD = new Map<number, ElementType>([
  [GROUP_FIELDS.node, 'node'],
  [GROUP_FIELDS.denseNodes, 'node'],
  [GROUP_FIELDS.way, 'way'],
  [GROUP_FIELDS.relation, 'relation'],
]);

const NANODEGREES_PER_DEGREE = 1e9;

/** Decodes one data block. `nextField` skips any field that is left unread. */
export class PrimitiveBlock {
  readonly groups: ElementGroup[] = [];
  private readonly reader: PbfReader;
  private readonly packedFieldReader: PbfReader;
  private readonly strings: StringTable;
  private readonly granularity: number = 100;
  private readonly latOffset: number = 0;
  private readonly lngOffset: number = 0;

  constructor(bytes: Buffer) {
    const reader = new PbfReader(bytes);
    this.reader = reader;
    this.packedFieldReader = new PbfReader(bytes);
    this.strings = new StringTable(bytes);
    for (let field; (field = reader.nextField());) {
      if (field === BLOCK_FIELDS.stringTable) this.readStringTable();
      else if (field === BLOCK_FIELDS.group) this.readGroup();
      else if (field === BLOCK_FIELDS.granularity) this.granularity = reader.readVarint();
      else if (field === BLOCK_FIELDS.latOffset) this.latOffset = reader.readVarint(true);
      else if (field === BLOCK_FIELDS.lngOffset) this.lngOffset = reader.readVarint(true);
    }
  }

  private readStringTable(): void {
    const { reader } = this;
    const tableEnd = this.readFieldEnd();
    while (reader.nextField(tableEnd)) {
      const end = this.readFieldEnd();
      this.strings.addRange(reader.pos, end);
      reader.pos = end;
    }
  }

  private readGroup(): void {
    const end = this.readFieldEnd();
    const start = this.reader.pos;
    const type = TYPE_BY_GROUP_FIELD.get(this.reader.nextField(end));
    if (type) this.groups.push({ type, visitElements: (visitor) => this.visitElements(start, end, visitor) });
    this.reader.pos = end;
  }

  private visitElements(start: number, end: number, visitor: ElementVisitor): void {
    this.reader.pos = start;
    for (let field; (field = this.reader.nextField(end));) {
      if (field === GROUP_FIELDS.node) visitor.visitNode(this.readNode());
      else if (field === GROUP_FIELDS.denseNodes) this.visitDenseNodes(visitor);
      else if (field === GROUP_FIELDS.way) visitor.visitWay(this.readWay());
      else if (field === GROUP_FIELDS.relation) visitor.visitRelation(this.readRelation());
    }
  }

  private readNode(): OsmNode {
    const { reader } = this;
    const end = this.readFieldEnd();
    const tags = new EncodedTags(this.strings);
    let [id, lat, lng] = [0, 0, 0];
    for (let field; (field = reader.nextField(end));) {
      if (field === ELEMENT_FIELDS.id) id = reader.readSVarint();
      else if (field === NODE_FIELDS.lat) lat = reader.readSVarint();
      else if (field === NODE_FIELDS.lng) lng = reader.readSVarint();
      else this.readTagField(field, tags);
    }
    return this.createNode(id, lat, lng, tags);
  }

  private visitDenseNodes(visitor: ElementVisitor): void {
    const { reader } = this;
    const end = this.readFieldEnd();
    const columns = new Map<number, Uint8Array>();
    for (let field; (field = reader.nextField(end));) columns.set(field, reader.readBytes());
    const [ids, lats, lngs, tags] = [
      ELEMENT_FIELDS.id,
      NODE_FIELDS.lat,
      NODE_FIELDS.lng,
      NODE_FIELDS.denseTags,
    ].map((field) => new PbfReader(columns.get(field) ?? new Uint8Array()));

    let [id, lat, lng] = [0, 0, 0];
    while (ids.pos < ids.length) {
      id += ids.readSVarint();
      lat += lats.readSVarint();
      lng += lngs.readSVarint();
      visitor.visitNode(this.createNode(id, lat, lng, this.readDenseTags(tags)));
    }
  }

  /** Reads one node's key and value pairs, which end with 0. The column is empty when no node has tags. */
  private readDenseTags(column: PbfReader): EncodedTags | null {
    let tags: EncodedTags | null = null;
    for (let keyIndex; column.pos < column.length && (keyIndex = column.readVarint());) {
      tags ??= new EncodedTags(this.strings);
      tags.keyIndexes.push(keyIndex);
      tags.valueIndexes.push(column.readVarint());
    }
    return tags;
  }

  private createNode(id: number, encodedLat: number, encodedLng: number, tags: EncodedTags | null): OsmNode {
    const lat = (this.latOffset + this.granularity * encodedLat) / NANODEGREES_PER_DEGREE;
    const lng = (this.lngOffset + this.granularity * encodedLng) / NANODEGREES_PER_DEGREE;
    if (Math.abs(lat) > 90 || Math.abs(lng) > 180) {
      throw new PbfFormatError(`node ${id} has coordinates out of range: lat ${lat}, lng ${lng}`);
    }
    return { id, lat, lng, tags };
  }

  private readWay(): OsmWay {
    const end = this.readFieldEnd();
    const way = { id: 0, tags: new EncodedTags(this.strings), nodeIds: PackedField.EMPTY };
    for (let field; (field = this.reader.nextField(end));) {
      if (field === ELEMENT_FIELDS.id) way.id = this.reader.readVarint(true);
      else if (field === WAY_FIELDS.nodeIds) way.nodeIds = this.readPackedField();
      else this.readTagField(field, way.tags);
    }
    return way;
  }

  private readRelation(): OsmRelation {
    const end = this.readFieldEnd();
    const tags = new EncodedTags(this.strings);
    let [id, ids, types, roles] = [0, PackedField.EMPTY, PackedField.EMPTY, PackedField.EMPTY];
    for (let field; (field = this.reader.nextField(end));) {
      if (field === ELEMENT_FIELDS.id) id = this.reader.readVarint(true);
      else if (field === RELATION_FIELDS.memberIds) ids = this.readPackedField();
      else if (field === RELATION_FIELDS.memberTypes) types = this.readPackedField();
      else if (field === RELATION_FIELDS.roles) roles = this.readPackedField();
      else this.readTagField(field, tags);
    }
    return { id, tags, decodeMembers: this.decodeMembers.bind(this, ids, types, roles) };
  }

  private decodeMembers(ids: PackedField, types: PackedField, roles: PackedField): RelationMember[] {
    const typeIndexes = types.decode();
    const roleIndexes = roles.decode();
    return ids
      .decodeDeltas()
      .map((id, index) => ({
        type: ELEMENT_TYPES[typeIndexes[index]],
        id,
        role: this.strings.get(roleIndexes[index]),
      }));
  }

  private readTagField(field: number, tags: EncodedTags): void {
    if (field === ELEMENT_FIELDS.keys) this.reader.readPackedVarint(tags.keyIndexes);
    else if (field === ELEMENT_FIELDS.values) this.reader.readPackedVarint(tags.valueIndexes);
  }

  private readPackedField(): PackedField {
    const end = this.readFieldEnd();
    const packedField = new PackedField(this.packedFieldReader, this.reader.pos, end);
    this.reader.pos = end;
    return packedField;
  }

  /** Reads a field's length prefix and returns the position after the field. */
  private readFieldEnd(): number {
    const end = this.reader.readVarint() + this.reader.pos;
    if (end > this.reader.length) {
      throw new PbfFormatError(`a field ends at byte ${end} of a ${this.reader.length}-byte block`);
    }
    return end;
  }
}
