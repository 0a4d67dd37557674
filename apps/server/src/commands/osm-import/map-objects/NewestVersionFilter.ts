import type { ElementVisitor, NodeBatch, OsmRelation, OsmWay } from '../pbf/elementTypes';

/**
 * `osmium merge` keeps every version of an object, in a row with the newest last. Elements are visited in
 * reverse, so this passes on only the first of consecutive elements with one id.
 */
export class NewestVersionFilter implements ElementVisitor {
  private previousNodeId = NaN;
  private previousWayId = NaN;
  private previousRelationId = NaN;

  constructor(private readonly visitor: ElementVisitor) {}

  /** A batch is in the order of the file. Its older positions stay in it, and NodePositions ignores them. */
  visitNodes(nodes: NodeBatch): void {
    const { ids } = nodes;
    const taggedNodes = nodes.taggedNodes.filter(
      ({ index }) => ids[index] !== (ids.at(index + 1) ?? this.previousNodeId),
    );
    this.visitor.visitNodes({ ...nodes, taggedNodes });
    this.previousNodeId = ids[0];
  }

  visitWay(way: OsmWay): void {
    if (way.id !== this.previousWayId) this.visitor.visitWay(way);
    this.previousWayId = way.id;
  }

  visitRelation(relation: OsmRelation): void {
    if (relation.id !== this.previousRelationId) this.visitor.visitRelation(relation);
    this.previousRelationId = relation.id;
  }
}
