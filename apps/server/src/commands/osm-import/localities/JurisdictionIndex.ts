import type { Coordinates } from '@tour-guide/geo';
import { memoize } from 'es-toolkit';
import { type Boundary, type BoundaryGeometry, resolveCountryCode } from '../../../catalog/boundaries';
import { AreaIndex } from '../geometry/AreaIndex';
import { containsPoint } from '../geometry/measurements';
import { RingIndex } from '../geometry/RingIndex';
import { SpatialIndex } from '../geometry/SpatialIndex';
import type { MapObject } from '../map-objects/mapObjectTypes';
import { buildCountryBoundaries } from './buildCountryBoundaries';
import type { Settlement } from './findSettlements';
import { getAdminLevel } from './settlementRules';

const STATE_ADMIN_LEVEL = 4;

/** What a point lies in, as far as the file holds the boundaries. */
export interface Jurisdiction {
  countryCode: string | null;
  state: MapObject | undefined;
  city: Settlement | undefined;
  district: Settlement | undefined;
}

export class JurisdictionIndex {
  readonly countryBoundaries: Boundary[];
  readonly getSettlementJurisdiction = memoize(({ center }: Settlement) => this.findJurisdiction(center));

  private readonly countries: SpatialIndex<Boundary>;
  private readonly states: AreaIndex<MapObject>;
  private readonly settlements: AreaIndex<Settlement>;
  private readonly getRingIndex = memoize(({ rings }: BoundaryGeometry) => new RingIndex(rings));
  private readonly getCountryCode = memoize(({ center }: Settlement) => this.findCountryCode(center, null));

  constructor(settlements: Settlement[], territories: MapObject[]) {
    const centers = settlements.map(({ center }) => center);
    this.countryBoundaries = buildCountryBoundaries(territories, centers);
    this.countries = new SpatialIndex(this.countryBoundaries, ({ box }) => box);
    this.states = new AreaIndex(territories.filter(({ tags }) => getAdminLevel(tags) === STATE_ADMIN_LEVEL));
    this.settlements = new AreaIndex(settlements);
  }

  findJurisdiction(point: Coordinates): Jurisdiction {
    const settlements = this.settlements.findContaining(point);
    const largestSettlement = settlements.at(-1);
    return {
      // A settlement's boundary follows a national border more exactly than the country outlines do.
      countryCode: this.findCountryCode(
        point,
        largestSettlement ? this.getCountryCode(largestSettlement) : null,
      ),
      state: this.states.findContaining(point).at(0),
      city: settlements.find(({ rule }) => rule.level === 'city'),
      district: settlements.find(({ rule }) => rule.level === 'district'),
    };
  }

  /** Tells whether no boundary separates `point`, which lies in `jurisdiction`, from the settlement. */
  canBeInSettlement(point: Coordinates, jurisdiction: Jurisdiction, settlement: Settlement): boolean {
    const { countryCode, state, city } = this.getSettlementJurisdiction(settlement);
    if (countryCode !== jurisdiction.countryCode || state !== jurisdiction.state) return false;
    if (city !== jurisdiction.city) return false;

    const { cutBoundary } = settlement;
    if (!cutBoundary || !containsPoint(cutBoundary.box, point)) return true;
    return this.getRingIndex(cutBoundary).containsPoint(point);
  }

  private findCountryCode(point: Coordinates, assumedCode: string | null): string | null {
    const sides = this.countries
      .findAtPoint(point)
      .map((boundary) => ({ boundary, isInside: this.getRingIndex(boundary).containsPoint(point) }));
    return resolveCountryCode(point, sides, assumedCode);
  }
}
