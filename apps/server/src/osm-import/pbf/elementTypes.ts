import type { EncodedTags } from './EncodedTags';
import type { PackedField } from './PackedField';

/** In the order of a sorted file, which is also the order of the format's MemberType enum. */
export const ELEMENT_TYPES = ['node', 'way', 'relation'] as const;
export type ElementType = (typeof ELEMENT_TYPES)[number];

export interface OsmNode {
  id: number;
  lat: number;
  lng: number;
  /** Null for the many nodes that only give a way its shape. */
  tags: EncodedTags | null;
}

export interface OsmWay {
  id: number;
  tags: EncodedTags;
  nodeIds: PackedField;
}

export interface RelationMember {
  type: ElementType;
  id: number;
  role: string;
}

export interface OsmRelation {
  id: number;
  tags: EncodedTags;
  decodeMembers: () => RelationMember[];
}

export interface ElementVisitor {
  visitNode(node: OsmNode): void;
  visitWay(way: OsmWay): void;
  visitRelation(relation: OsmRelation): void;
}

/** Consecutive elements of one type. */
export interface ElementGroup {
  type: ElementType;
  visitElements: (visitor: ElementVisitor) => void;
}
