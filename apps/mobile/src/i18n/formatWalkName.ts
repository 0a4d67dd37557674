import type { TFunction } from 'i18next';
import type { WalkPlan } from '../domain/walk/walk';

export function formatWalkName(t: TFunction, { stops }: WalkPlan): string {
  return t('walk.name', { firstName: stops[0].sight.name, lastName: stops[stops.length - 1].sight.name });
}
