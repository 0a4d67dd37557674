import { getFirstValue, type Tags } from '../tags/tags';

/** Addresses in these countries name a district and a block, even on a road that has a name. */
const BLOCK_ADDRESS_COUNTRIES = new Set<string | null>(['JP']);

const NUMBER_FIRST_COUNTRIES = new Set<string | null>(
  'AU CA DZ EG FR GB HK IE IN LK LU MA MC MY NZ PH PK PR SG TH TN US VN ZA'.split(' '),
);

export function hasStreetAddresses(countryCode: string | null): boolean {
  return !BLOCK_ADDRESS_COUNTRIES.has(countryCode);
}

/** Uses only the object's own address tags: the nearest street is often not its address. */
export function formatStreetAddress(tags: Tags, countryCode: string | null): string | null {
  const street = getFirstValue(tags, 'addr:street');
  if (!street || !hasStreetAddresses(countryCode)) return null;

  const houseNumber = getFirstValue(tags, 'addr:housenumber');
  if (!houseNumber) return street;
  return NUMBER_FIRST_COUNTRIES.has(countryCode) ? `${houseNumber} ${street}` : `${street} ${houseNumber}`;
}
