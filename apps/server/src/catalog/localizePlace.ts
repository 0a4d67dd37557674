import { localizeNames } from '@tour-guide/bundled-sights';
import type { Language, Place } from '@tour-guide/contracts';
import type { PlaceRecord } from './catalogTypes';
import { formatShortAddress } from './formatAddress';
import { hasSource } from './hasSource';

/** Returns the place as a response shows it. */
export function localizePlace(
  record: PlaceRecord,
  language: Language,
  formatAddress = formatShortAddress,
): Place {
  const { id, names, lat, lng, category, prominence } = record;
  const { name, localName } = localizeNames(names, language);
  const address = formatAddress(record, language);
  return { id, name, localName, lat, lng, category, address, prominence, hasSource: hasSource(record) };
}
