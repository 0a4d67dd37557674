import { type Coordinates, getDistanceMeters } from '@tour-guide/geo';
import { minBy, sortBy } from 'es-toolkit';
import { appendValue } from '../../../catalog/appendValue';
import type { BoundaryGeometry } from '../../../catalog/boundaries';
import { AreaIndex } from '../geometry/AreaIndex';
import { buildCutGeometry, isCompleteArea, isCutArea } from '../geometry/buildBoundaryGeometry';
import { findMarker } from '../geometry/findMarker';
import { getExtentMeters } from '../geometry/measurements';
import { formatPlaceId, type MapObject } from '../map-objects/mapObjectTypes';
import { readLocalName } from '../tags/names';
import {
  findBoundaryRule,
  findSettlementRule,
  getAdminLevel,
  MUNICIPALITY_ADMIN_LEVEL,
  type SettlementRule,
} from './settlementRules';

/** A larger area with a settlement's name is the province around it. */
const MAX_SAME_NAME_AREA_EXTENT_METERS = 80_000;

/** `shape` has polygons when the file holds the settlement's whole boundary. */
export interface Settlement extends MapObject {
  rule: SettlementRule;
  center: Coordinates;
  mergedIds: string[];
  /** The part of a city's boundary that the file holds, when the extract's edge cuts it. */
  cutBoundary: BoundaryGeometry | undefined;
}

/** Returns each settlement once, although most are mapped both as a node and as one or more boundaries. */
export function findSettlements(territories: MapObject[]): Settlement[] {
  const unusedAreas = new Set(territories.filter(({ shape }) => isCompleteArea(shape)));
  const areaIndex = new AreaIndex([...unusedAreas]);
  const settlementsByName = new Map<string, Settlement[]>();
  const cutAreasByName = new Map<string, MapObject[]>();
  for (const area of territories.filter(({ type, shape }) => type === 'relation' && isCutArea(shape))) {
    appendValue(cutAreasByName, readLocalName(area.tags), area);
  }

  function addSettlement(object: MapObject, rule: SettlementRule | undefined): void {
    if (!rule) return;
    const name = readLocalName(object.tags);
    const center = findMarker(object.shape);
    const isDuplicate = settlementsByName
      .get(name)
      ?.some(
        (sameNameSettlement) => getDistanceMeters(sameNameSettlement.center, center) < rule.radiusMeters,
      );
    if (isDuplicate) return;

    const ownAreas = areaIndex
      .findContaining(center)
      .filter((area) => unusedAreas.has(area) && isSameSettlement(object, rule, area));
    // A province can have the name of its capital, so the Wikidata id decides, and then the smaller area.
    const boundary = ownAreas.find((area) => hasSameWikidataId(object, area)) ?? ownAreas.at(0);
    for (const area of ownAreas) unusedAreas.delete(area);
    const cutArea =
      boundary || rule.level === 'district'
        ? undefined
        : selectCutArea(object, cutAreasByName.get(name) ?? []);
    appendValue(settlementsByName, name, {
      type: object.type,
      id: object.id,
      tags: new Map([...(boundary?.tags ?? []), ...object.tags]),
      shape: boundary?.shape ?? object.shape,
      rule,
      center,
      mergedIds: boundary && boundary !== object ? [formatPlaceId(boundary)] : [],
      cutBoundary: cutArea && buildCutGeometry(cutArea.shape, center),
    });
  }

  // A city takes its boundary before a district of the same name can.
  const nodes = territories.filter(({ type }) => type === 'node');
  for (const node of sortBy(nodes, [({ tags }) => -(findSettlementRule(tags)?.radiusMeters ?? 0)])) {
    addSettlement(node, findSettlementRule(node.tags));
  }
  for (const area of unusedAreas) {
    addSettlement(area, findSettlementRule(area.tags) ?? findBoundaryRule(area.tags));
  }
  return [...settlementsByName.values()].flat();
}

/** A province can have the name of its capital, and so can one of its districts. */
function selectCutArea(object: MapObject, sameNameAreas: MapObject[]): MapObject | undefined {
  return (
    sameNameAreas.find((area) => hasSameWikidataId(object, area)) ??
    minBy(sameNameAreas, ({ tags }) => Math.abs(getAdminLevel(tags) - MUNICIPALITY_ADMIN_LEVEL))
  );
}

function isSameSettlement(object: MapObject, rule: SettlementRule, area: MapObject): boolean {
  if (hasSameWikidataId(object, area)) return true;
  const areaLevel = findSettlementRule(area.tags)?.level ?? rule.level;
  return (
    areaLevel === rule.level &&
    readLocalName(area.tags) === readLocalName(object.tags) &&
    getExtentMeters(area.shape) <= MAX_SAME_NAME_AREA_EXTENT_METERS
  );
}

function hasSameWikidataId(first: MapObject, second: MapObject): boolean {
  return first.tags.has('wikidata') && first.tags.get('wikidata') === second.tags.get('wikidata');
}
