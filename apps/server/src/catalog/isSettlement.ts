import type { Place } from '@tour-guide/contracts';

export function isSettlement({ category }: Pick<Place, 'category'>): boolean {
  return category === 'settlement';
}
