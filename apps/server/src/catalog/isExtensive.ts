import type { Category, Place } from '@tour-guide/contracts';

const EXTENSIVE_CATEGORIES: Category[] = ['settlement', 'park', 'nature', 'castle', 'ruins', 'bridge'];

/** True when the place can be so large that two providers mark distant points of it. */
export function isExtensive({ category }: Pick<Place, 'category'>): boolean {
  return EXTENSIVE_CATEGORIES.includes(category);
}
