import { buildShape } from '../geometry/buildShape';
import { AddressCounts } from '../localities/AddressCounts';
import type {
  ElementType,
  ElementVisitor,
  NodeBatch,
  OsmRelation,
  OsmWay,
  RelationMember,
} from '../pbf/elementTypes';
import type { Shape } from '../geometry/shapeTypes';
import { IdIndex } from './IdIndex';
import type { MapObject, MapObjects } from './mapObjectTypes';
import { NodePositions } from './NodePositions';
import { isArea, isShapeMember, type SelectedRelation, type Selection, selectElement } from './selectElement';

/** The collector needs the tags of no element that lacks all of these. */
export const REQUIRED_KEYS = ['name'];

/** Keeps the selected elements and what their shapes need. It must visit relations, then ways, then nodes. */
export class MapObjectCollector implements ElementVisitor {
  private readonly ways: { id: number; selection: Selection; nodeIds: number[] }[] = [];
  // In both maps, a member's list is empty until the member is visited.
  private readonly membersByChildRelationId = new Map<number, RelationMember[]>();
  private readonly nodeIdsByMemberWayId = new Map<number, number[]>();
  private memberWayIds: IdIndex | undefined;
  private nodePositions: NodePositions | undefined;
  private readonly objects: MapObjects = {
    sights: [],
    territories: [],
    streets: [],
    addressCounts: { city: new AddressCounts(), district: new AddressCounts() },
  };

  constructor(private readonly relations: SelectedRelation[]) {
    for (const { members } of relations) {
      this.selectMemberWays(members);
      for (const { type, id } of members) {
        if (type === 'relation') this.membersByChildRelationId.set(id, []);
      }
    }
  }

  /** Resolves one level of nesting, such as the multipolygons of a site. */
  visitRelation({ id, decodeMembers }: OsmRelation): void {
    if (!this.membersByChildRelationId.has(id)) return;
    const shapeMembers = decodeMembers().filter(
      (member) => member.type !== 'relation' && isShapeMember(member),
    );
    this.membersByChildRelationId.set(id, shapeMembers);
    this.selectMemberWays(shapeMembers);
  }

  visitWay({ id, tags, nodeIds }: OsmWay): void {
    // Ways arrive in the order of their ids, for which the index is faster than the map.
    this.memberWayIds ??= new IdIndex([[...this.nodeIdsByMemberWayId.keys()]]);
    if (this.memberWayIds.findIndex(id) !== -1) this.nodeIdsByMemberWayId.set(id, nodeIds.decodeDeltas());

    const selection = selectElement('way', tags);
    if (selection) this.ways.push({ id, selection, nodeIds: nodeIds.decodeDeltas() });
  }

  visitNodes(nodes: NodeBatch): void {
    this.getNodePositions().addNodes(nodes);
    for (const { index, tags } of nodes.taggedNodes) {
      const point = { lat: nodes.lats[index], lng: nodes.lngs[index] };
      this.objects.addressCounts.city.addAddress(point, tags.get('addr:city'));
      this.objects.addressCounts.district.addAddress(point, tags.get('addr:suburb'));

      const selection = selectElement('node', tags);
      if (!selection) continue;
      this.addObject('node', nodes.ids[index], selection, {
        polygons: [],
        lines: [[[point.lng, point.lat]]],
      });
    }
  }

  /** Each list is sorted, so that the order of the file cannot change the catalog. */
  buildObjects(): MapObjects {
    for (const { id, selection, nodeIds } of this.ways) {
      this.addObject('way', id, selection, this.buildShape(selection, [nodeIds], []));
    }
    for (const relation of this.relations) {
      const { id, selection } = relation;
      const members = this.flattenMembers(relation);
      const outerPaths = this.getMemberPaths(members.filter(({ role }) => role !== 'inner'));
      const innerPaths = this.getMemberPaths(members.filter(({ role }) => role === 'inner'));
      this.addObject('relation', id, selection, this.buildShape(selection, outerPaths, innerPaths));
    }

    const { sights, territories, streets, addressCounts } = this.objects;
    return {
      sights: sortUniqueObjects(sights),
      territories: sortUniqueObjects(territories),
      streets: sortUniqueObjects(streets),
      addressCounts,
    };
  }

  private addObject(
    type: ElementType,
    id: number,
    { tags, listNames }: Selection,
    shape: Shape | null,
  ): void {
    // Editors give negative ids to objects that are not uploaded, which therefore have no stable id.
    if (!shape || id <= 0) return;
    for (const listName of listNames) this.objects[listName].push({ type, id, tags, shape });
  }

  private buildShape({ tags }: Selection, outerPaths: number[][], innerPaths: number[][]): Shape | null {
    const positions = this.getNodePositions();
    return buildShape({ outerPaths, innerPaths, isArea: isArea(tags) }, (nodeId) =>
      positions.findPosition(nodeId),
    );
  }

  private selectMemberWays(members: RelationMember[]): void {
    for (const { type, id } of members) {
      if (type === 'way') this.nodeIdsByMemberWayId.set(id, []);
    }
  }

  private flattenMembers({ members }: SelectedRelation): RelationMember[] {
    return members.flatMap((member) =>
      member.type === 'relation' ? (this.membersByChildRelationId.get(member.id) ?? []) : member,
    );
  }

  private getMemberPaths(members: RelationMember[]): number[][] {
    return members.map(({ type, id }) =>
      type === 'node' ? [id] : (this.nodeIdsByMemberWayId.get(id) ?? []),
    );
  }

  private getNodePositions(): NodePositions {
    return (this.nodePositions ??= new NodePositions([
      ...this.ways.map(({ nodeIds }) => nodeIds),
      ...this.relations.flatMap((relation) => this.getMemberPaths(this.flattenMembers(relation))),
    ]));
  }
}

/** A file merged from overlapping extracts can hold an object twice. */
function sortUniqueObjects(objects: MapObject[]): MapObject[] {
  return objects
    .sort(compareObjects)
    .filter((object, index) => index === 0 || compareObjects(objects[index - 1], object) !== 0);
}

function compareObjects(first: MapObject, second: MapObject): number {
  return first.id - second.id || first.type.localeCompare(second.type);
}
