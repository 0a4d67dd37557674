/** `Zürich` typed by hand and `zürich` from a file name with decomposed accents are one region. */
export function normalizeRegionName(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}
