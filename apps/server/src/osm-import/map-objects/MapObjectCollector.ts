import { buildShape } from '../geometry/buildShape';
import type { Shape } from '../geometry/shapeTypes';
import { AddressCounts } from '../localities/AddressCounts';
import type { ElementVisitor, NodeBatch, OsmRelation, OsmWay } from '../pbf/elementTypes';
import { selectStreetTags } from '../streets/selectStreetTags';
import { readLocalName } from '../tags/names';
import type { Tags } from '../tags/tags';
import type { MapObject, MapObjects } from './mapObjectTypes';
import { NodePositions } from './NodePositions';
import { RelationMembers } from './RelationMembers';
import { isArea, type SelectedRelation, type Selection, selectElement } from './selectElement';

type Element = Omit<MapObject, 'shape'>;

/** Keeps the selected elements and what their shapes need. It must visit relations, then ways, then nodes. */
export class MapObjectCollector implements ElementVisitor {
  private readonly relationMembers: RelationMembers;
  private readonly ways: { id: number; selection: Selection; nodeIds: number[] }[] = [];
  private readonly streetWays: (Element & { nodeIds: number[] })[] = [];
  private readonly objects: Record<Selection['listName'], MapObject[]> = { sights: [], territories: [] };
  private readonly addressCounts = { city: new AddressCounts(), district: new AddressCounts() };
  private nodePositions: NodePositions | undefined;

  constructor(private readonly relations: SelectedRelation[]) {
    this.relationMembers = new RelationMembers(relations);
  }

  visitRelation(relation: OsmRelation): void {
    this.relationMembers.addRelation(relation);
  }

  visitWay(way: OsmWay): void {
    this.relationMembers.addWay(way);

    const { id, nodeIds } = way;
    const selection = selectElement('way', way.tags);
    if (selection) this.ways.push({ id, selection, nodeIds: nodeIds.decodeDeltas() });
    const tags = selectStreetTags(way.tags);
    if (tags) this.streetWays.push({ type: 'way', id, tags, nodeIds: nodeIds.decodeDeltas() });
  }

  visitNodes(nodes: NodeBatch): void {
    this.getNodePositions().addNodes(nodes);
    for (const { index, tags } of nodes.taggedNodes) {
      const point = { lat: nodes.lats[index], lng: nodes.lngs[index] };
      this.addressCounts.city.addAddress(point, tags.get('addr:city'));
      this.addressCounts.district.addAddress(point, tags.get('addr:suburb'));

      const selection = selectElement('node', tags);
      if (!selection) continue;
      const shape: Shape = { polygons: [], lines: [[[point.lng, point.lat]]] };
      this.objects[selection.listName].push({
        type: 'node',
        id: nodes.ids[index],
        tags: selection.tags,
        shape,
      });
    }
  }

  buildObjects(): MapObjects {
    for (const { id, selection, nodeIds } of this.ways) {
      const shape = this.buildShape(selection.tags, [nodeIds], []);
      if (shape) this.objects[selection.listName].push({ type: 'way', id, tags: selection.tags, shape });
    }
    for (const { id, selection, members } of this.relations) {
      const { outerPaths, innerPaths } = this.relationMembers.getPaths(members);
      const shape = this.buildShape(selection.tags, outerPaths, innerPaths);
      if (shape) this.objects[selection.listName].push({ type: 'relation', id, tags: selection.tags, shape });
    }
    return {
      sights: normalizeElements(this.objects.sights),
      territories: normalizeElements(this.objects.territories),
      streets: this.generateStreets(),
      addressCounts: this.addressCounts,
    };
  }

  private *generateStreets(): Generator<MapObject> {
    const positions = this.getNodePositions();
    for (const { type, id, tags, nodeIds } of normalizeElements(this.streetWays)) {
      const shape = buildShape({ outerPaths: [nodeIds], innerPaths: [], isArea: false }, positions);
      if (shape) yield { type, id, tags, shape };
    }
  }

  private buildShape(tags: Tags, outerPaths: number[][], innerPaths: number[][]): Shape | null {
    return buildShape({ outerPaths, innerPaths, isArea: isArea(tags) }, this.getNodePositions());
  }

  private getNodePositions(): NodePositions {
    return (this.nodePositions ??= new NodePositions([
      ...[...this.ways, ...this.streetWays].map(({ nodeIds }) => nodeIds),
      ...this.relationMembers.getNodeIdLists(),
    ]));
  }
}

/**
 * Sorts the elements, so that the order of the file cannot change the catalog. Drops blank names, the
 * repeats in a file merged from overlapping extracts, and the negative ids of an editor's unsaved objects.
 */
function normalizeElements<Item extends Element>(elements: Item[]): Item[] {
  return elements
    .filter(({ id, tags }) => id > 0 && readLocalName(tags) !== '')
    .sort(compareElements)
    .filter((element, index, sorted) => index === 0 || compareElements(sorted[index - 1], element) !== 0);
}

function compareElements(first: Element, second: Element): number {
  return first.id - second.id || first.type.localeCompare(second.type);
}
