import type { Position } from '@tour-guide/geo';
import { isEqual, memoize } from 'es-toolkit';
import { buildShape } from '../geometry/buildShape';
import type { Shape } from '../geometry/shapeTypes';
import { AddressCounts } from '../localities/AddressCounts';
import type { ElementVisitor, NodeBatch, OsmRelation, OsmWay } from '../pbf/elementTypes';
import type { RelationMember } from '../pbf/EncodedMembers';
import { PbfFormatError } from '../pbf/PbfFormatError';
import { selectStreetTags } from '../streets/selectStreetTags';
import { readLocalName } from '../tags/names';
import type { Tags } from '../tags/tags';
import type { MapObject, MapObjects } from './mapObjectTypes';
import { NodePositions } from './NodePositions';
import { RelationMembers } from './RelationMembers';
import { isArea, selectElement, type SelectedRelation, type Selection } from './selectElement';

type Element =
  | { type: 'node'; id: number; tags: Tags; position: Position }
  | { type: 'way'; id: number; tags: Tags; nodeIds: number[] }
  | { type: 'relation'; id: number; tags: Tags; members: RelationMember[] };

/** Keeps the selected elements and what their shapes need. It must visit relations, then ways, then nodes. */
export class MapObjectCollector implements ElementVisitor {
  private readonly elements: Record<Selection['listName'], Element[]> = { sights: [], territories: [] };
  private readonly streets: Element[] = [];
  private readonly addressCounts = { city: new AddressCounts(), district: new AddressCounts() };
  private readonly wayNodeIdLists: number[][] = [];
  private readonly relationMembers: RelationMembers;
  private readonly relationIds = new Set<number>();
  /** A street is mapped as many ways with equal tags. */
  private readonly internTags = memoize((tags: Tags) => tags, {
    getCacheKey: (tags) => JSON.stringify([...tags]),
  });
  private nodePositions: NodePositions | undefined;

  constructor(relations: SelectedRelation[]) {
    this.relationMembers = new RelationMembers(relations);
    for (const { id, selection, members } of relations) {
      this.elements[selection.listName].push({ type: 'relation', id, tags: selection.tags, members });
    }
  }

  visitRelation(relation: OsmRelation): void {
    this.relationIds.add(relation.id);
    this.relationMembers.addRelation(relation);
  }

  visitWay(way: OsmWay): void {
    this.relationMembers.addWay(way);

    if (!way.tags) return;
    const selection = selectElement('way', way.tags);
    if (selection) this.elements[selection.listName].push(this.retainWay(way, selection.tags));
    // A famous street is both a sight and a street.
    const streetTags = selectStreetTags(way.tags);
    if (streetTags) this.streets.push(this.retainWay(way, this.internTags(streetTags)));
  }

  visitNodes(nodes: NodeBatch): void {
    this.getNodePositions().addNodes(nodes);
    for (const { index, tags } of nodes.taggedNodes) {
      const point = nodes.getPoint(index);
      this.addressCounts.city.addAddress(point, tags.getValue('addr:city'));
      this.addressCounts.district.addAddress(point, tags.getValue('addr:suburb'));

      const selection = selectElement('node', tags);
      if (!selection) continue;
      this.elements[selection.listName].push({
        type: 'node',
        id: nodes.ids[index],
        tags: selection.tags,
        position: [point.lng, point.lat],
      });
    }
  }

  /** Hands the elements over, so that each is freed once its object is built. */
  buildObjects(): MapObjects {
    return {
      sights: this.generateObjects(normalizeElements(this.elements.sights.splice(0))),
      streets: this.generateObjects(normalizeElements(this.streets.splice(0))),
      territories: this.generateObjects(normalizeElements(this.elements.territories.splice(0))),
      addressCounts: this.addressCounts,
      relationCount: this.relationIds.size,
    };
  }

  private retainWay(way: OsmWay, tags: Tags): Element {
    // The copy has no spare capacity, which would take more memory than a street's few ids.
    const nodeIds = way.nodeIds.decodeDeltas().slice();
    this.wayNodeIdLists.push(nodeIds);
    return { type: 'way', id: way.id, tags, nodeIds };
  }

  private *generateObjects(elements: Element[]): Generator<MapObject> {
    elements.reverse();
    for (let element = elements.pop(); element; element = elements.pop()) {
      const shape = this.buildShape(element);
      if (shape) yield { type: element.type, id: element.id, tags: element.tags, shape };
    }
  }

  private buildShape(element: Element): Shape | null {
    if (element.type === 'node') return { polygons: [], lines: [[element.position]] };

    const { outerPaths, innerPaths } =
      element.type === 'way'
        ? { outerPaths: [element.nodeIds], innerPaths: [] }
        : this.relationMembers.getPaths(element.members);
    return buildShape({ outerPaths, innerPaths, isArea: isArea(element.tags) }, this.getNodePositions());
  }

  private getNodePositions(): NodePositions {
    this.nodePositions ??= new NodePositions([
      ...this.wayNodeIdLists.splice(0),
      ...this.relationMembers.getNodeIdLists(),
    ]);
    return this.nodePositions;
  }
}

/**
 * Sorts the elements, so that the order of the file cannot change the catalog. Drops blank names, the
 * repeats in a file concatenated from overlapping extracts, and the negative ids of an editor's unsaved objects.
 */
function normalizeElements(elements: Element[]): Element[] {
  return elements
    .filter(({ id, tags }) => id > 0 && readLocalName(tags) !== '')
    .sort(compareElements)
    .filter((element, index, sorted) => index === 0 || !isRepeat(sorted[index - 1], element));
}

/** In files that were concatenated, and not merged, the order does not tell which version is newer. */
function isRepeat(previous: Element, element: Element): boolean {
  if (compareElements(previous, element) !== 0) return false;
  if (isEqual(previous, element)) return true;
  throw new PbfFormatError(
    `it holds different versions of ${element.type} ${element.id}; combine extracts with "osmium merge"`,
  );
}

function compareElements(first: Element, second: Element): number {
  return first.id - second.id || first.type.localeCompare(second.type);
}
