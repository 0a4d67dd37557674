import { round } from 'es-toolkit';
import type { CatalogPlace } from '../../../catalog/catalogTypes';
import { formatPlaceId } from '../map-objects/mapObjectTypes';
import { scaleLogarithmically } from '../scaleLogarithmically';
import { countNameLanguages, readAliases, readNames } from '../tags/names';
import { readFacts } from '../tags/readFacts';
import { readWikimediaLinks } from '../tags/readWikimediaLinks';
import type { Settlement } from './findSettlements';
import type { LocalityIndex } from './LocalityIndex';

export function buildSettlementPlace(settlement: Settlement, localities: LocalityIndex): CatalogPlace {
  const { tags, rule, center, mergedIds } = settlement;
  const { city, countryCode } = localities.findLocality(center);
  const state = localities.findStateNames(center);
  const names = readNames(tags, countryCode);
  return {
    id: formatPlaceId(settlement),
    mergedIds,
    names,
    aliases: readAliases([tags], names),
    category: 'settlement',
    prominence: getSettlementProminence(settlement),
    isMinorPlaque: false,
    street: null,
    district: null,
    // A village keeps the municipality that it lies in, which tells it from others of the same name.
    city: rule.level === 'city' && city?.local === names.local ? null : city,
    ...(state && { state }),
    countryCode,
    facts: readFacts(tags),
    outline: null,
    ...center,
    ...readWikimediaLinks(tags),
  };
}

function getSettlementProminence({ tags, rule }: Settlement): number {
  const [min, max] = rule.prominence;
  const population = Number.parseInt(tags.get('population')?.replace(/[\s,.]/g, '') ?? '') || 0;
  const populationShare = scaleLogarithmically(population, 100, 10_000_000);
  const translationShare = scaleLogarithmically(countNameLanguages(tags), 1, 100);
  return round(min + ((max - min) * (populationShare + translationShare)) / 2, 3);
}
