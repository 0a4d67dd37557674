import type { EncodedTags } from './EncodedTags';
import type { PackedField } from './PackedField';

/** In the order of a sorted file, which is also the order of the format's MemberType enum. */
export const ELEMENT_TYPES = ['node', 'way', 'relation'] as const;
export type ElementType = (typeof ELEMENT_TYPES)[number];

/** Nodes as columns, because most only give a way its shape and are not worth an object each. */
export interface NodeBatch {
  ids: number[];
  lats: number[];
  lngs: number[];
  /** The nodes that have the required key, with their index in the columns. */
  taggedNodes: { index: number; tags: EncodedTags }[];
}

export interface OsmWay {
  id: number;
  /** Null without the required key. */
  tags: EncodedTags | null;
  nodeIds: PackedField;
}

export interface RelationMember {
  type: ElementType;
  id: number;
  role: string;
}

export interface OsmRelation {
  id: number;
  /** Null without the required key. */
  tags: EncodedTags | null;
  decodeMembers: () => RelationMember[];
}

export interface ElementVisitor {
  visitNodes(nodes: NodeBatch): void;
  visitWay(way: OsmWay): void;
  visitRelation(relation: OsmRelation): void;
}

/** Consecutive elements of one type. */
export interface ElementGroup {
  type: ElementType;
  visitElements: (visitor: ElementVisitor) => void;
}
