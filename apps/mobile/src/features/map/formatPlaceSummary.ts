import type { Place } from '@tour-guide/contracts';
import type { TFunction } from 'i18next';

/** `locationText` is a distance or an address. */
export function formatPlaceSummary(t: TFunction, place: Place, locationText: string | null): string {
  return [t(`categories.${place.category}`), locationText].filter(Boolean).join(' · ');
}
