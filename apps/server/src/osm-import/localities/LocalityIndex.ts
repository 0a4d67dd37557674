import { type Coordinates, getDistanceMeters } from '@tour-guide/geo';
import { minBy } from 'es-toolkit';
import type { Locality, Names } from '../../features/places/catalogTypes';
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

interface NamedSettlement extends Settlement {
  names: Names;
  countryCode: string | null;
}

/**
 * Finds the district and the city of a point. It tries the boundaries that contain the point, then the nearest
 * settlement whose boundary is unknown, then the addresses around the point.
 */
export class LocalityIndex {
  private readonly countries = new CountryIndex();
  private readonly boundedSettlements: AreaIndex<NamedSettlement>;
  private readonly unboundedSettlements: SpatialIndex<NamedSettlement>;
  private readonly states: AreaIndex<MapObject>;
  private readonly addressCounts: MapObjects['addressCounts'];
  /** A boundary that is cut at the extract's edge still translates the name in an address. */
  private readonly cutBoundaryTagsByName: Map<string, Tags>;

  constructor(settlements: Settlement[], { territories, addressCounts }: MapObjects) {
    const namedSettlements = settlements.map((settlement) => {
      const countryCode = this.countries.findCountryCode(settlement.center);
      return { ...settlement, countryCode, names: readNames(settlement.tags, countryCode) };
    });
    this.boundedSettlements = new AreaIndex(namedSettlements);
    this.unboundedSettlements = new SpatialIndex(
      namedSettlements.filter(({ shape }) => shape.polygons.length === 0),
      ({ shape, rule }) => padBoundingBox(getBoundingBox(shape), rule.radiusMeters),
    );
    this.states = new AreaIndex(territories.filter(({ tags }) => getAdminLevel(tags) === STATE_ADMIN_LEVEL));
    this.addressCounts = addressCounts;
    this.cutBoundaryTagsByName = new Map(
      territories
        .filter(({ type, shape }) => type === 'relation' && shape.polygons.length === 0)
        .map(({ tags }) => [readLocalName(tags), tags]),
    );
  }

  findLocality(point: Coordinates): Locality {
    const containingSettlements = this.boundedSettlements.findContaining(point);
    const city = containingSettlements.find(({ rule }) => rule.level === 'city');
    const district = containingSettlements.find(({ rule }) => rule.level === 'district');
    // A city's boundary follows a national border more exactly than the country outlines do.
    const countryCode = city?.countryCode ?? this.countries.findCountryCode(point);
    return {
      district: district?.names ?? this.inferNames('district', point, countryCode),
      city: city?.names ?? this.inferNames('city', point, countryCode),
      countryCode,
    };
  }

  private inferNames(level: SettlementLevel, point: Coordinates, countryCode: string | null): Names | null {
    const settlement = this.findNearestSettlement(level, point, countryCode);
    if (settlement) return settlement.names;

    const name = this.addressCounts[level].findMajorityValue(point);
    if (!name) return null;
    return readNames(this.cutBoundaryTagsByName.get(name) ?? new Map([['name', name]]), countryCode);
  }

  private findNearestSettlement(
    level: SettlementLevel,
    point: Coordinates,
    countryCode: string | null,
  ): NamedSettlement | undefined {
    const getRelativeDistance = ({ center, rule }: Settlement): number =>
      getDistanceMeters(center, point) / rule.radiusMeters;
    const candidates = this.unboundedSettlements
      .findAtPoint(point)
      .filter((settlement) => settlement.rule.level === level && settlement.countryCode === countryCode)
      .filter((settlement) => getRelativeDistance(settlement) <= 1)
      .filter(({ center }) => level === 'district' || this.findState(center) === this.findState(point));
    return minBy(candidates, getRelativeDistance);
  }

  private findState(point: Coordinates): MapObject | undefined {
    return this.states.findContaining(point).at(0);
  }
}
