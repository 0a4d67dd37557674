import { type Coordinates, type Position, unwrapLongitude } from '@tour-guide/geo';
import Flatbush from 'flatbush';

/** Tests a point against closed rings without visiting every edge, of which a country has 100,000. */
export class RingIndex {
  private readonly edgeStarts: Position[];
  private readonly edgeEnds: Position[];
  private readonly tree: Flatbush;

  constructor(rings: Position[][]) {
    this.edgeStarts = rings.flatMap((ring) => ring.slice(0, -1));
    this.edgeEnds = rings.flatMap((ring) => ring.slice(1));
    this.tree = new Flatbush(this.edgeStarts.length);
    for (const [index, [startLng, startLat]] of this.edgeStarts.entries()) {
      const [endLng, endLat] = this.edgeEnds[index];
      const [west, east] = [Math.min(startLng, endLng), Math.max(startLng, endLng)];
      this.tree.add(west, Math.min(startLat, endLat), east, Math.max(startLat, endLat));
    }
    this.tree.finish();
  }

  /** A point is inside when a ray from it to the east crosses an odd number of edges. */
  containsPoint(point: Coordinates): boolean {
    const { lat } = point;
    const lng = unwrapLongitude(point.lng, this.edgeStarts[0][0]);
    const crossedEdges = this.tree.search(lng, lat, Infinity, lat).filter((index) => {
      const [startLng, startLat] = this.edgeStarts[index];
      const [endLng, endLat] = this.edgeEnds[index];
      if (startLat > lat === endLat > lat) return false;
      return lng < startLng + ((endLng - startLng) * (lat - startLat)) / (endLat - startLat);
    });
    return crossedEdges.length % 2 === 1;
  }
}
