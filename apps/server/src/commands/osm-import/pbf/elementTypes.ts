import type { Coordinates } from '@tour-guide/geo';
import type { EncodedMembers, RelationMember } from './EncodedMembers';
import type { EncodedTags } from './EncodedTags';
import type { PackedField } from './PackedField';

export type ElementType = RelationMember['type'];

/** Nodes as columns, because most only give a way its shape and are not worth an object each. */
export interface NodeBatch {
  ids: number[];
  getPoint: (index: number) => Coordinates;
  /** The nodes that have the required key, with their index in the columns. */
  taggedNodes: { index: number; tags: EncodedTags }[];
}

export interface OsmWay {
  id: number;
  /** Null without the required key. */
  tags: EncodedTags | null;
  nodeIds: PackedField;
}

export interface OsmRelation {
  id: number;
  /** Null without the required key. */
  tags: EncodedTags | null;
  members: EncodedMembers;
}

export interface ElementVisitor {
  visitNodes(nodes: NodeBatch): void;
  visitWay(way: OsmWay): void;
  visitRelation(relation: OsmRelation): void;
}

/** Consecutive elements of one type. */
export interface ElementGroup {
  type: ElementType;
  /** Visits the last element first. */
  visitElements: (visitor: ElementVisitor) => void;
}
