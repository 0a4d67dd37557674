import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';

export type TestTags = Record<string, string>;
type TestNode = { type: 'node'; id: number; tags: TestTags; lat: number; lng: number };
type TestWay = { type: 'way'; id: number; tags: TestTags; nodeIds: number[] };
export type TestMember = { type: 'node' | 'way' | 'relation'; id: number; role: string };
type TestRelation = { type: 'relation'; id: number; tags: TestTags; members: TestMember[] };
export type TestElement = TestNode | TestWay | TestRelation;

type Intern = (text: string) => number;

export function encodeMessage(writeFields: (writer: PbfWriter) => void): Buffer {
  const writer = new PbfWriter();
  writeFields(writer);
  return Buffer.from(writer.finish());
}

export function encodeBlob(block: Buffer, declaredSize = block.length): Buffer {
  return encodeMessage((writer) => {
    writer.writeVarintField(2, declaredSize);
    writer.writeBytesField(3, deflateSync(block));
  });
}

export function encodeFrame(type: string, blob: Buffer, declaredSize = blob.length): Buffer {
  const header = encodeMessage((writer) => {
    writer.writeStringField(1, type);
    writer.writeVarintField(3, declaredSize);
  });
  const lengthPrefix = Buffer.alloc(4);
  lengthPrefix.writeUInt32BE(header.length);
  return Buffer.concat([lengthPrefix, header, blob]);
}

export function encodeHeaderFrame(requiredFeatures = ['OsmSchema-V0.6', 'DenseNodes']): Buffer {
  const header = encodeMessage((writer) =>
    requiredFeatures.forEach((name) => writer.writeStringField(4, name)),
  );
  return encodeFrame('OSMHeader', encodeBlob(header));
}

export function encodeFile(blocks: Buffer[]): Buffer {
  return Buffer.concat([
    encodeHeaderFrame(),
    ...blocks.map((block) => encodeFrame('OSMData', encodeBlob(block))),
  ]);
}

/** Encodes a data block with one group for each element type. */
export function encodeBlock(elements: TestElement[], { isDense = true } = {}): Buffer {
  const indexesByText = new Map<string, number>();
  const intern: Intern = (text) => {
    if (!indexesByText.has(text)) indexesByText.set(text, indexesByText.size + 1);
    return indexesByText.get(text) ?? 0;
  };

  const nodes = elements.filter((element) => element.type === 'node');
  const groups = [
    isDense && nodes.length > 0
      ? encodeRepeatedField(2, [encodeDenseNodes(nodes, intern)])
      : encodeRepeatedField(
          1,
          nodes.map((node) => encodeNode(node, intern)),
        ),
    encodeRepeatedField(
      3,
      elements.filter((element) => element.type === 'way').map((way) => encodeWay(way, intern)),
    ),
    encodeRepeatedField(
      4,
      elements
        .filter((element) => element.type === 'relation')
        .map((relation) => encodeRelation(relation, intern)),
    ),
  ];
  const strings = ['', ...indexesByText.keys()].map((text) => Buffer.from(text));
  return Buffer.concat([
    encodeRepeatedField(1, [encodeRepeatedField(1, strings)]),
    encodeRepeatedField(2, groups),
  ]);
}

function encodeRepeatedField(field: number, values: Buffer[]): Buffer {
  return encodeMessage((writer) => values.forEach((value) => writer.writeBytesField(field, value)));
}

function encodeNode({ id, tags, lat, lng }: TestNode, intern: Intern): Buffer {
  return encodeMessage((writer) => {
    writer.writeSVarintField(1, id);
    writeTags(writer, tags, intern);
    writer.writeSVarintField(8, Math.round(lat * 1e7));
    writer.writeSVarintField(9, Math.round(lng * 1e7));
  });
}

function encodeDenseNodes(nodes: TestNode[], intern: Intern): Buffer {
  return encodeMessage((writer) => {
    writer.writePackedSVarint(1, encodeDeltas(nodes.map(({ id }) => id)));
    writer.writePackedSVarint(8, encodeDeltas(nodes.map(({ lat }) => Math.round(lat * 1e7))));
    writer.writePackedSVarint(9, encodeDeltas(nodes.map(({ lng }) => Math.round(lng * 1e7))));
    writer.writePackedVarint(
      10,
      nodes.flatMap(({ tags }) => [...Object.entries(tags).flat().map(intern), 0]),
    );
  });
}

function encodeWay({ id, tags, nodeIds }: TestWay, intern: Intern): Buffer {
  return encodeMessage((writer) => {
    writer.writeVarintField(1, id);
    writeTags(writer, tags, intern);
    writer.writePackedSVarint(8, encodeDeltas(nodeIds));
  });
}

function encodeRelation({ id, tags, members }: TestRelation, intern: Intern): Buffer {
  return encodeMessage((writer) => {
    writer.writeVarintField(1, id);
    writeTags(writer, tags, intern);
    writer.writePackedVarint(
      8,
      members.map(({ role }) => intern(role)),
    );
    writer.writePackedSVarint(9, encodeDeltas(members.map((member) => member.id)));
    writer.writePackedVarint(
      10,
      members.map(({ type }) => ['node', 'way', 'relation'].indexOf(type)),
    );
  });
}

function writeTags(writer: PbfWriter, tags: TestTags, intern: Intern): void {
  writer.writePackedVarint(2, Object.keys(tags).map(intern));
  writer.writePackedVarint(3, Object.values(tags).map(intern));
}

function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}
