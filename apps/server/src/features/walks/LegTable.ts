import { type Coordinates, getDistanceMeters } from '@tour-guide/geo';
import { range, sumBy, windowed, zip } from 'es-toolkit';
import type { RoutedLeg } from '../../routing/routeLegs';
import type { PathNetwork } from './networks/PathNetwork';
import type { Candidate } from './selectCandidates';
import { trimSpurs } from './trimSpurs';

/** A node counts as close to one end of a leg within this share of the straight line to the other end. */
const NEIGHBORHOOD_SHARE = 1 / 3;

/**
 * The walking distances between node 0, the start, and the nodes `index + 1` of `candidates`. Routing all pairs
 * would take seconds, so each distance is an estimate until a route uses it.
 */
export class LegTable {
  readonly distancesMeters: number[][];
  readonly unreachableNodes = new Set<number>();
  private readonly points: Coordinates[];
  private readonly legs: (RoutedLeg | undefined)[][];

  constructor(
    private readonly network: PathNetwork,
    private readonly candidates: Candidate[],
  ) {
    this.points = [network.start, ...candidates.map(({ arrivalPoint }) => arrivalPoint)];
    this.legs = this.points.map(() => []);
    this.distancesMeters = this.points.map((from) =>
      this.points.map((to) => network.detourFactor * getDistanceMeters(from, to)),
    );
  }

  getDistanceMeters(nodes: readonly number[]): number {
    return sumBy(windowed(nodes, 2), ([from, to]) => this.distancesMeters[from][to]);
  }

  /** Returns the legs between consecutive nodes, which `routeNodes` must have routed. */
  getLegs(nodes: readonly number[]): RoutedLeg[] {
    const legs = windowed(nodes, 2).flatMap(([from, to]) => this.legs[from][to] ?? []);
    const stops = nodes.filter((node) => node > 0).map((node) => this.candidates[node - 1]);
    return trimSpurs(legs, stops);
  }

  /** Makes the distances between consecutive nodes exact, or adds one to `unreachableNodes` and resolves to false. */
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

    this.getLegs(nodes).forEach(({ distanceMeters }, index) => {
      this.distancesMeters[nodes[index]][nodes[index + 1]] = distanceMeters;
    });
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

  /** A long leg, as around a river or up a cliff, also raises the estimates between the neighbors of its ends. */
  private addLeg(from: number, to: number, leg: RoutedLeg): void {
    this.legs[from][to] = leg;
    this.distancesMeters[from][to] = leg.distanceMeters;

    const radiusMeters = NEIGHBORHOOD_SHARE * getDistanceMeters(this.points[from], this.points[to]);
    const destinations = this.findNodesAround(to, radiusMeters);
    for (const origin of this.findNodesAround(from, radiusMeters)) {
      for (const destination of destinations) {
        const savedMeters = this.distancesMeters[from][origin] + this.distancesMeters[destination][to];
        this.raiseEstimate(origin, destination, leg.distanceMeters - savedMeters);
        this.raiseEstimate(destination, origin, leg.distanceMeters - savedMeters);
      }
    }
  }

  private findNodesAround(center: number, radiusMeters: number): number[] {
    const { points } = this;
    return range(points.length).filter(
      (node) => getDistanceMeters(points[center], points[node]) <= radiusMeters,
    );
  }

  private raiseEstimate(from: number, to: number, minMeters: number): void {
    if (!this.legs[from][to])
      this.distancesMeters[from][to] = Math.max(this.distancesMeters[from][to], minMeters);
  }
}
