import { type Coordinates, getDistanceMeters } from '@tour-guide/geo';
import { memoize } from 'es-toolkit';
import { appendValue } from '../../../catalog/appendValue';
import type { Boundary } from '../../../catalog/boundaries';
import type { Locality, Names } from '../../../catalog/catalogTypes';
import { buildCompleteGeometry } from '../geometry/buildBoundaryGeometry';
import { getBoundingBox, padBoundingBox } from '../geometry/measurements';
import { SpatialIndex } from '../geometry/SpatialIndex';
import type { MapObject, MapObjects } from '../map-objects/mapObjectTypes';
import { readLocalName, readNames } from '../tags/names';
import type { Tags } from '../tags/tags';
import type { Settlement } from './findSettlements';
import { type Jurisdiction, JurisdictionIndex } from './JurisdictionIndex';
import { getAdminLevel, MUNICIPALITY_ADMIN_LEVEL, type SettlementLevel } from './settlementRules';

/**
 * Finds the district and the city of a point. It tries the boundaries that contain the point, then the nearest
 * settlement whose boundary is unknown, then the addresses around the point. All points of a settlement get
 * the same `Names` object.
 */
export class LocalityIndex {
  private readonly jurisdictions: JurisdictionIndex;
  private readonly cities: Settlement[];
  private readonly settlementsInRange: Record<SettlementLevel, SpatialIndex<Settlement>>;
  private readonly settlementNames: Set<string>;
  private readonly territoryTagsByName: Map<string, Tags>;
  private readonly addressCounts: MapObjects['addressCounts'];

  private readonly getNames = memoize((settlement: Settlement) =>
    readNames(settlement.tags, this.jurisdictions.getSettlementJurisdiction(settlement).countryCode),
  );
  private readonly addressNamesByLocalName = new Map<string, Names>();

  constructor(
    settlements: Settlement[],
    territories: MapObject[],
    addressCounts: MapObjects['addressCounts'],
  ) {
    this.jurisdictions = new JurisdictionIndex(settlements, territories);
    this.cities = settlements.filter(({ rule }) => rule.level === 'city');
    this.settlementsInRange = {
      city: indexSettlements(settlements, 'city'),
      district: indexSettlements(settlements, 'district'),
    };
    this.settlementNames = new Set(settlements.map(({ tags }) => readLocalName(tags)));
    this.territoryTagsByName = new Map(territories.map(({ tags }) => [readLocalName(tags), tags]));
    this.addressCounts = addressCounts;
  }

  findLocality(point: Coordinates): Locality {
    const jurisdiction = this.jurisdictions.findJurisdiction(point);
    const city = this.findNames('city', point, jurisdiction);
    const district = this.findNames('district', point, jurisdiction);
    return {
      district: district?.local === city?.local ? null : district,
      city,
      isOutsideCity: !city && this.settlementsInRange.city.findAtPoint(point).some(isMajorCity),
      countryCode: jurisdiction.countryCode,
    };
  }

  findStateNames(point: Coordinates): Names | null {
    const { state, countryCode } = this.jurisdictions.findJurisdiction(point);
    return state ? readNames(state.tags, countryCode) : null;
  }

  /** Returns the boundaries of the file's countries and cities. */
  listBoundaries(): Boundary[] {
    const villageNamesByCity = new Map<Settlement, string[]>();
    for (const settlement of this.cities) {
      const { city = settlement } = this.jurisdictions.getSettlementJurisdiction(settlement);
      if (city !== settlement) appendValue(villageNamesByCity, city, readLocalName(settlement.tags));
    }

    const cityBoundaries = this.cities.flatMap((settlement): Boundary[] => {
      const { shape, cutBoundary } = settlement;
      const geometry = shape.polygons.length > 0 ? buildCompleteGeometry(shape) : cutBoundary;
      const { countryCode } = this.jurisdictions.getSettlementJurisdiction(settlement);
      const city = this.getNames(settlement);
      const settlementNames = [city.local, ...(villageNamesByCity.get(settlement) ?? [])];
      return geometry ? [{ ...geometry, kind: 'city', countryCode, city, settlementNames }] : [];
    });
    return [...this.jurisdictions.countryBoundaries, ...cityBoundaries];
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
    for (const settlement of this.settlementsInRange[level].findAtPoint(point)) {
      const relativeDistance = getRelativeDistance(settlement, point);
      if (relativeDistance >= minRelativeDistance || settlement.shape.polygons.length > 0) continue;
      if (!this.jurisdictions.canBeInSettlement(point, jurisdiction, settlement)) continue;
      nearestSettlement = settlement;
      minRelativeDistance = relativeDistance;
    }
    return nearestSettlement;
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

function indexSettlements(settlements: Settlement[], level: SettlementLevel): SpatialIndex<Settlement> {
  return new SpatialIndex(
    settlements.filter(({ rule }) => rule.level === level),
    ({ shape, rule }) => padBoundingBox(getBoundingBox(shape), rule.radiusMeters),
  );
}

function isMajorCity({ tags }: Settlement): boolean {
  return tags.get('place') === 'city';
}

/** Returns the distance from the settlement's center as a multiple of its assumed radius. */
function getRelativeDistance({ center, rule }: Settlement, point: Coordinates): number {
  return getDistanceMeters(center, point) / rule.radiusMeters;
}
