import { type Coordinates, getDistanceMeters } from '@tour-guide/geo';
import { clamp, median, range, sumBy, windowed, zip } from 'es-toolkit';
import type { RoutedLeg } from '../../routing/routeLegs';
import type { PathNetwork } from './networks/PathNetwork';
import type { Candidate } from './selectCandidates';
import { trimSpurs } from './trimSpurs';

/** A node counts as close to one end of a leg within this share of the straight line to the other end. */
const NEIGHBORHOOD_SHARE = 1 / 3;
/** More unreachable nodes than this are no locked gardens, but a part of the town that is cut off from the start. */
const MAX_ISOLATED_NODE_COUNT = 2;
const MAX_DETOUR_FACTOR = 2;

/**
 * The walking distances between node 0, the start, and the nodes `index + 1` of `candidates`. Routing all pairs
 * would take seconds, so each distance is an estimate until a route uses it.
 */
export class LegTable {
  readonly distancesMeters: number[][];
  readonly unreachableNodes = new Set<number>();
  private readonly points: Coordinates[];
  private readonly legs: (RoutedLeg | undefined)[][];
  private readonly straightMeters: number[][];
  /** The lower bounds that follow from the routed legs nearby. */
  private readonly minMeters: number[][];
  /** The length of each routed leg, divided by its straight line. */
  private readonly detourFactors: number[] = [];

  constructor(
    private readonly network: PathNetwork,
    start: Coordinates,
    private readonly candidates: Candidate[],
  ) {
    this.points = [start, ...candidates.map(({ arrivalPoint }) => arrivalPoint)];
    this.legs = this.points.map(() => []);
    this.straightMeters = this.points.map((from) => this.points.map((to) => getDistanceMeters(from, to)));
    this.minMeters = structuredClone(this.straightMeters);
    this.distancesMeters = this.straightMeters.map((row) =>
      row.map((meters) => network.detourFactor * meters),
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

  /** Makes the distances between consecutive nodes exact, or adds to `unreachableNodes` and resolves to false. */
  async routeNodes(nodes: readonly number[]): Promise<boolean> {
    const sections = this.findUnroutedSections(nodes);
    const legLists = await Promise.all(
      sections.map((section) => this.network.findLegs(section.map((node) => this.points[node]))),
    );
    for (const [section, legs] of zip(sections, legLists)) {
      legs.forEach((leg, index) => this.addLeg(section[index], section[index + 1], leg));
      if (legs.length === section.length - 1) continue;

      const [from, to] = section.slice(legs.length);
      this.markUnreachable(to === 0 ? from : to);
      return false;
    }

    this.updateEstimates();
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

  private markUnreachable(node: number): void {
    const isIsolated = this.unreachableNodes.size < MAX_ISOLATED_NODE_COUNT;
    const allNodes = range(this.points.length);
    const reachedNodes = allNodes.filter((to) => to === 0 || this.legs.some((row) => row[to]));
    const isBehindNode = (other: number): boolean =>
      reachedNodes.every((reached) => this.straightMeters[other][node] < this.straightMeters[other][reached]);

    this.unreachableNodes.add(node);
    if (!isIsolated) allNodes.filter(isBehindNode).forEach((other) => this.unreachableNodes.add(other));
  }

  /** On a hillside most legs are long. With lower estimates, every untried route would look better than the last. */
  private updateEstimates(): void {
    const minFactor = this.network.detourFactor;
    const detourFactor = clamp(median([minFactor, ...this.detourFactors]), minFactor, MAX_DETOUR_FACTOR);
    this.straightMeters.forEach((row, from) =>
      row.forEach((meters, to) => {
        if (this.legs[from][to]) return;
        this.distancesMeters[from][to] = Math.max(detourFactor * meters, this.minMeters[from][to]);
      }),
    );
  }

  /** A long leg, as around a river or up a cliff, also raises the estimates between the neighbors of its ends. */
  private addLeg(from: number, to: number, leg: RoutedLeg): void {
    this.legs[from][to] = leg;
    this.distancesMeters[from][to] = leg.distanceMeters;

    const straightMeters = this.straightMeters[from][to];
    if (straightMeters > 0) this.detourFactors.push(leg.distanceMeters / straightMeters);

    const radiusMeters = NEIGHBORHOOD_SHARE * straightMeters;
    const destinations = this.findNodesAround(to, radiusMeters);
    for (const origin of this.findNodesAround(from, radiusMeters)) {
      for (const destination of destinations) {
        const savedMeters = this.distancesMeters[from][origin] + this.distancesMeters[destination][to];
        const minMeters = Math.max(this.minMeters[origin][destination], leg.distanceMeters - savedMeters);
        this.minMeters[origin][destination] = minMeters;
        this.minMeters[destination][origin] = minMeters;
      }
    }
  }

  private findNodesAround(center: number, radiusMeters: number): number[] {
    return range(this.points.length).filter((node) => this.straightMeters[center][node] <= radiusMeters);
  }
}
