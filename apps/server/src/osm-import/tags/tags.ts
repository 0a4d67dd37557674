export type Tags = ReadonlyMap<string, string>;

/** Matches when any of its keys has one of the listed values. `*` stands for any value except `no`. */
export type TagPattern = Readonly<Record<string, '*' | readonly string[]>>;

/** Returns the items of a tag's value, which OpenStreetMap separates with semicolons. */
export function getValues(tags: Tags, key: string): string[] {
  const value = tags.get(key);
  if (value === undefined) return [];
  return value.split(';').map(cleanText).filter(Boolean);
}

/** Returns the first item of the first of `keys` that has one. */
export function getFirstValue(tags: Tags, ...keys: string[]): string | undefined {
  for (const key of keys) {
    const values = getValues(tags, key);
    if (values.length > 0) return values[0];
  }
  return undefined;
}

/** Collapses whitespace and control characters; PostgreSQL cannot store NUL. */
export function cleanText(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

export function matchesPattern(tags: Tags, pattern: TagPattern): boolean {
  for (const key in pattern) {
    const value = tags.get(key);
    if (value === undefined || value === 'no') continue;

    const expectedValues = pattern[key];
    if (expectedValues === '*' || expectedValues.includes(value)) return true;
    if (value.includes(';') && getValues(tags, key).some((item) => expectedValues.includes(item)))
      return true;
  }
  return false;
}
