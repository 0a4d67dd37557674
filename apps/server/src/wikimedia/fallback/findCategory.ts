import type { Category } from '@tour-guide/contracts';
import { classifyEntity } from '../classifyEntity';
import type { EntityKind } from '../classRules';
import { type Entity, getItemIds, getPopulation, hasClaim } from '../Entity';
import type { EntitiesById } from '../WikidataApi';

const DEMOLISHED_STATE_ID = 'Q56556915';

function hasCeasedToExist(entity: Entity, kind: EntityKind | null): boolean {
  // Ruins have a date of destruction, and a village has the date on which its municipality was merged.
  if (kind === 'ruins' || (kind === 'settlement' && getPopulation(entity) > 0)) return false;

  const stateIds = [...getItemIds(entity, 'conservationState'), ...getItemIds(entity, 'useState')];
  if (stateIds.includes(DEMOLISHED_STATE_ID)) return true;

  // A protected building outlasts its use, and a protected monastery its dissolution.
  const isProtected = hasClaim(entity, 'heritageDesignation');
  if (hasClaim(entity, 'dissolutionDate')) return !(isProtected && kind === 'worship');
  return !isProtected && (hasClaim(entity, 'closureDate') || hasClaim(entity, 'endTime'));
}

/** Returns null when the entity is neither a sight nor a settlement that exists today. */
export function findCategory(entity: Entity, classes: EntitiesById): Category | null {
  const kind = classifyEntity(entity, classes);
  if (hasCeasedToExist(entity, kind)) return null;

  switch (kind) {
    case 'person':
    case 'event':
    case 'nonexistent':
    case 'street':
      return null;
    case 'business':
    case null:
      return hasClaim(entity, 'heritageDesignation') ? 'building' : null;
    default:
      return kind;
  }
}
