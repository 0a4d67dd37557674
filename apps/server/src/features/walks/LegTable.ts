import { type Coordinates, getDistanceMeters } from '@tour-guide/geo';
import { windowed, zip } from 'es-toolkit';
import type { RoutedLeg } from '../../routing/routeLegs';
import type { PathNetwork } from './networks/PathNetwork';

/**
 * The walking distances between the nodes of one walk. Routing all pairs would take seconds, so each distance
 * is an estimate until a route uses it.
 */
export class LegTable {
  readonly distancesMeters: number[][];
  readonly unreachableNodes = new Set<number>();
  private readonly legs: (RoutedLeg | undefined)[][];

  constructor(
    private readonly network: PathNetwork,
    private readonly points: Coordinates[],
  ) {
    this.legs = points.map(() => []);
    this.distancesMeters = points.map((from) =>
      points.map((to) => network.detourFactor * getDistanceMeters(from, to)),
    );
  }

  /** Returns the routed legs between consecutive nodes. */
  getLegs(nodes: readonly number[]): RoutedLeg[] {
    return windowed(nodes, 2).flatMap(([from, to]) => this.legs[from][to] ?? []);
  }

  /** Routes the legs between consecutive nodes. Resolves to false after adding one to `unreachableNodes`. */
  async routeNodes(nodes: readonly number[]): Promise<boolean> {
    const sections = this.findUnroutedSections(nodes);
    const legLists = await Promise.all(
      sections.map((section) => this.network.findLegs(section.map((node) => this.points[node]))),
    );
    for (const [section, legs] of zip(sections, legLists)) {
      legs.forEach((leg, index) => this.addLeg(section[index], section[index + 1], leg));
      if (legs.length === section.length - 1) continue;

      const [from, to] = section.slice(legs.length);
      this.unreachableNodes.add(to === 0 ? from : to);
      return false;
    }
    return true;
  }

  /** Returns the runs of consecutive nodes that have no leg between them yet. */
  private findUnroutedSections(nodes: readonly number[]): number[][] {
    const sections: number[][] = [];
    for (const [from, to] of windowed(nodes, 2)) {
      if (from === to || this.legs[from][to]) continue;
      const lastSection = sections.at(-1);
      if (lastSection?.at(-1) === from) lastSection.push(to);
      else sections.push([from, to]);
    }
    return sections;
  }

  /**
   * A long leg, as around a river or up a cliff, lengthens the other estimates across it: no detour through
   * two other nodes can be shorter than the leg.
   */
  private addLeg(from: number, to: number, leg: RoutedLeg): void {
    const { legs, distancesMeters } = this;
    legs[from][to] = leg;
    distancesMeters[from][to] = leg.distanceMeters;

    distancesMeters.forEach((row, first) => {
      row.forEach((distanceMeters, second) => {
        const minMeters = leg.distanceMeters - distancesMeters[from][first] - distancesMeters[second][to];
        if (first === second || minMeters < distanceMeters) return;
        if (!legs[first][second]) distancesMeters[first][second] = minMeters;
        if (!legs[second][first]) distancesMeters[second][first] = minMeters;
      });
    });
  }
}
