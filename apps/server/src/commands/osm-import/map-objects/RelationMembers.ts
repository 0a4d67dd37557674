import type { Topology } from '../geometry/buildShape';
import type { OsmRelation, OsmWay } from '../pbf/elementTypes';
import type { RelationMember } from '../pbf/EncodedMembers';
import { IdIndex } from './IdIndex';
import { isShapeMember, type SelectedRelation } from './selectElement';

/** Resolves the members of the selected relations to node ids, through one level of nested relations. */
export class RelationMembers {
  // In both maps, a member's list is empty until the member is added.
  private readonly membersByRelationId = new Map<number, RelationMember[]>();
  private readonly nodeIdsByWayId = new Map<number, number[]>();
  private readonly memberNodeIds: number[] = [];
  private wayIds: IdIndex | undefined;

  constructor(relations: SelectedRelation[]) {
    for (const { members } of relations) this.requestMembers(members);
  }

  /** Ignores a relation that is not a member. Call it before the first `addWay`. */
  addRelation({ id, members }: OsmRelation): void {
    if (!this.membersByRelationId.has(id)) return;
    const leafMembers = members
      .decodeMembers()
      .filter((member) => member.type !== 'relation' && isShapeMember(member));
    this.membersByRelationId.set(id, leafMembers);
    this.requestMembers(leafMembers);
  }

  /** Ignores a way that is not a member. */
  addWay({ id, nodeIds }: OsmWay): void {
    // Ways arrive in the order of their ids, for which the index is faster than the map.
    this.wayIds ??= new IdIndex([[...this.nodeIdsByWayId.keys()]]);
    if (this.wayIds.findIndex(id) !== -1) this.nodeIdsByWayId.set(id, nodeIds.decodeDeltas());
  }

  getNodeIdLists(): number[][] {
    return [this.memberNodeIds, ...this.nodeIdsByWayId.values()];
  }

  getPaths(members: RelationMember[]): Omit<Topology, 'isArea'> {
    const leafMembers = members.flatMap((member) =>
      member.type === 'relation' ? (this.membersByRelationId.get(member.id) ?? []) : member,
    );
    const outerPaths: number[][] = [];
    const innerPaths: number[][] = [];
    for (const { type, id, role } of leafMembers) {
      const path = type === 'node' ? [id] : (this.nodeIdsByWayId.get(id) ?? []);
      (role === 'inner' ? innerPaths : outerPaths).push(path);
    }
    return { outerPaths, innerPaths };
  }

  private requestMembers(members: RelationMember[]): void {
    for (const { type, id } of members) {
      if (type === 'node') this.memberNodeIds.push(id);
      else if (type === 'way') this.nodeIdsByWayId.set(id, []);
      else this.membersByRelationId.set(id, []);
    }
  }
}
