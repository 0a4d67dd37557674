import { type Coordinates, getDistanceMeters } from '@tour-guide/geo';
import { memoize } from 'es-toolkit';
import type { Locality, Names } from '../../../catalog/catalogTypes';
import { AreaIndex } from '../geometry/AreaIndex';
import { getBoundingBox, padBoundingBox } from '../geometry/measurements';
import { SpatialIndex } from '../geometry/SpatialIndex';
import type { MapObject, MapObjects } from '../map-objects/mapObjectTypes';
import { readLocalName, readNames } from '../tags/names';
import type { Tags } from '../tags/tags';
import { CountryIndex } from './CountryIndex';
import type { Settlement } from './findSettlements';
import { getAdminLevel, type SettlementLevel } from './settlementRules';

const STATE_ADMIN_LEVEL = 4;
const MUNICIPALITY_ADMIN_LEVEL = 8;

/** What a point lies in, as far as the file holds the boundaries. */
interface Jurisdiction {
  countryCode: string | null;
  state: MapObject | undefined;
  city: Settlement | undefined;
  district: Settlement | undefined;
}

/**
 * Finds the district and the city of a point. It tries the boundaries that contain the point, then the nearest
 * settlement whose boundary is unknown, then the addresses around the point. All points of a settlement get
 * the same `Names` object.
 */
export class LocalityIndex {
  private readonly countries = new CountryIndex();
  private readonly states: AreaIndex<MapObject>;
  private readonly boundedSettlements: AreaIndex<Settlement>;
  private readonly unboundedSettlements: Record<SettlementLevel, SpatialIndex<Settlement>>;
  private readonly settlementNames: Set<string>;
  private readonly territoryTagsByName: Map<string, Tags>;
  private readonly addressCounts: MapObjects['addressCounts'];

  private readonly getCountryCode = memoize(({ center }: Settlement) =>
    this.countries.findCountryCode(center),
  );
  private readonly getJurisdiction = memoize(({ center }: Settlement) => this.findJurisdiction(center));
  private readonly getNames = memoize((settlement: Settlement) =>
    readNames(settlement.tags, this.getCountryCode(settlement)),
  );
  private readonly addressNamesByLocalName = new Map<string, Names>();

  constructor(settlements: Settlement[], { territories, addressCounts }: MapObjects) {
    this.states = new AreaIndex(territories.filter(({ tags }) => getAdminLevel(tags) === STATE_ADMIN_LEVEL));
    this.boundedSettlements = new AreaIndex(settlements);
    this.unboundedSettlements = {
      city: indexUnboundedSettlements(settlements, 'city'),
      district: indexUnboundedSettlements(settlements, 'district'),
    };
    this.settlementNames = new Set(settlements.map(({ tags }) => readLocalName(tags)));
    this.territoryTagsByName = new Map(territories.map(({ tags }) => [readLocalName(tags), tags]));
    this.addressCounts = addressCounts;
  }

  findLocality(point: Coordinates): Locality {
    const jurisdiction = this.findJurisdiction(point);
    const city = this.findNames('city', point, jurisdiction);
    const district = this.findNames('district', point, jurisdiction);
    return {
      district: district?.local === city?.local ? null : district,
      city,
      countryCode: jurisdiction.countryCode,
    };
  }

  findStateNames(point: Coordinates): Names | null {
    const { state, countryCode } = this.findJurisdiction(point);
    return state ? readNames(state.tags, countryCode) : null;
  }

  private findJurisdiction(point: Coordinates): Jurisdiction {
    const settlements = this.boundedSettlements.findContaining(point);
    const largestSettlement = settlements.at(-1);
    return {
      // A settlement's boundary follows a national border more exactly than the country outlines do.
      countryCode: largestSettlement
        ? this.getCountryCode(largestSettlement)
        : this.countries.findCountryCode(point),
      state: this.states.findContaining(point).at(0),
      city: settlements.find(({ rule }) => rule.level === 'city'),
      district: settlements.find(({ rule }) => rule.level === 'district'),
    };
  }

  private findNames(level: SettlementLevel, point: Coordinates, jurisdiction: Jurisdiction): Names | null {
    const enclosingSettlement = jurisdiction[level];
    if (level === 'city' && !enclosingSettlement && this.isInCutMunicipality(point)) {
      return this.findAddressNames(level, point, jurisdiction);
    }

    // Far from its center, a municipality can contain villages with names of their own.
    const settlement =
      enclosingSettlement && getRelativeDistance(enclosingSettlement, point) <= 1
        ? enclosingSettlement
        : (this.findNearestSettlement(level, point, jurisdiction) ?? enclosingSettlement);
    return settlement ? this.getNames(settlement) : this.findAddressNames(level, point, jurisdiction);
  }

  /** Of a neighboring municipality, a file can hold addresses and part of the boundary, but not the center. */
  private isInCutMunicipality(point: Coordinates): boolean {
    const name = this.addressCounts.city.findMajorityValue(point);
    if (!name || this.settlementNames.has(name)) return false;
    const tags = this.territoryTagsByName.get(name);
    return tags !== undefined && getAdminLevel(tags) === MUNICIPALITY_ADMIN_LEVEL;
  }

  private findNearestSettlement(
    level: SettlementLevel,
    point: Coordinates,
    jurisdiction: Jurisdiction,
  ): Settlement | undefined {
    let nearestSettlement: Settlement | undefined;
    let minRelativeDistance = 1;
    for (const settlement of this.unboundedSettlements[level].findAtPoint(point)) {
      const relativeDistance = getRelativeDistance(settlement, point);
      if (relativeDistance >= minRelativeDistance || !this.isInJurisdiction(settlement, jurisdiction))
        continue;
      nearestSettlement = settlement;
      minRelativeDistance = relativeDistance;
    }
    return nearestSettlement;
  }

  private isInJurisdiction(settlement: Settlement, jurisdiction: Jurisdiction): boolean {
    const { countryCode, state, city } = this.getJurisdiction(settlement);
    return (
      countryCode === jurisdiction.countryCode &&
      state === jurisdiction.state &&
      (!jurisdiction.city || city === jurisdiction.city)
    );
  }

  private findAddressNames(
    level: SettlementLevel,
    point: Coordinates,
    { countryCode }: Jurisdiction,
  ): Names | null {
    const name = this.addressCounts[level].findMajorityValue(point);
    // A settlement of the file has been ruled out already, so these addresses are across its border.
    if (!name || this.settlementNames.has(name)) return null;

    // A boundary that is cut at the extract's edge still has the translations.
    const tags = this.territoryTagsByName.get(name) ?? new Map([['name', name]]);
    const names = this.addressNamesByLocalName.get(name) ?? readNames(tags, countryCode);
    this.addressNamesByLocalName.set(name, names);
    return names;
  }
}

function indexUnboundedSettlements(
  settlements: Settlement[],
  level: SettlementLevel,
): SpatialIndex<Settlement> {
  return new SpatialIndex(
    settlements.filter(({ shape, rule }) => shape.polygons.length === 0 && rule.level === level),
    ({ shape, rule }) => padBoundingBox(getBoundingBox(shape), rule.radiusMeters),
  );
}

/** Returns the distance from the settlement's center as a multiple of its assumed radius. */
function getRelativeDistance({ center, rule }: Settlement, point: Coordinates): number {
  return getDistanceMeters(center, point) / rule.radiusMeters;
}
