import { wrapLongitude } from '@tour-guide/geo';
import { encodeBlock, encodeFile, type TestElement, type TestMember, type TestTags } from './encodePbf';
import { readBytesAsExtract } from './readBytesAsExtract';

/** [east, north] from the map's origin, in units of 0.00001 degrees: about one meter. */
type Point = [number, number];

export const ORIGINS = {
  germany: { lat: 51, lng: 10 },
  japan: { lat: 36, lng: 138 },
  china: { lat: 35, lng: 110 },
  unitedStates: { lat: 40, lng: -100 },
  antimeridian: { lat: -16.8, lng: 180 },
};

export function createSquare(size: number, [west, south]: Point = [0, 0]): Point[] {
  const [east, north] = [west + size, south + size];
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

/** Builds a small map. The added nodes, ways and relations get the ids 1, 2, 3 and so on. */
export class TestMap {
  readonly elements: TestElement[] = [];
  private readonly nodeIdsByPoint = new Map<string, number>();
  private lastId = 0;

  constructor(private readonly origin = ORIGINS.germany) {}

  addNode(tags: TestTags, point: Point = [0, 0]): TestMember {
    return this.addElement({ type: 'node', id: ++this.lastId, tags, ...this.getCoordinates(point) });
  }

  /** A null point is a node that the file lacks. Equal points share a node. */
  addWay(tags: TestTags, points: (Point | null)[] = createSquare(40)): TestMember {
    const nodeIds = points.map((point) => this.getNodeId(point));
    return this.addElement({ type: 'way', id: ++this.lastId, tags, nodeIds });
  }

  addRelation(tags: TestTags, members: TestMember[]): TestMember {
    return this.addElement({ type: 'relation', id: ++this.lastId, tags, members });
  }

  addBoundary(tags: TestTags, points: (Point | null)[]): TestMember {
    return this.addRelation({ type: 'boundary', boundary: 'administrative', ...tags }, [
      this.addWay({}, points),
    ]);
  }

  encodeFile(): Buffer {
    return encodeFile([encodeBlock(this.elements)]);
  }

  async readExtract() {
    const { places, streets } = await readBytesAsExtract(this.encodeFile());
    return {
      sights: places.filter(({ category }) => category !== 'settlement'),
      settlements: places.filter(({ category }) => category === 'settlement'),
      streets,
    };
  }

  private addElement(element: TestElement): TestMember {
    this.elements.push(element);
    return { type: element.type, id: element.id, role: '' };
  }

  private getNodeId(point: Point | null): number {
    const existingId = this.nodeIdsByPoint.get(String(point));
    if (existingId) return existingId;

    // Real node ids exceed 32 bits.
    const id = 10_000_000_000 + this.nodeIdsByPoint.size;
    this.nodeIdsByPoint.set(String(point), id);
    if (point) this.elements.push({ type: 'node', id, tags: {}, ...this.getCoordinates(point) });
    return id;
  }

  getCoordinates([east, north]: Point) {
    return { lat: this.origin.lat + north / 1e5, lng: wrapLongitude(this.origin.lng + east / 1e5) };
  }
}

/** Returns the sight that one building-sized way with these tags becomes, if any. */
export async function readSight(tags: TestTags, origin = ORIGINS.germany) {
  const map = new TestMap(origin);
  map.addWay({ name: 'Example', ...tags });
  return (await map.readExtract()).sights.at(0);
}
