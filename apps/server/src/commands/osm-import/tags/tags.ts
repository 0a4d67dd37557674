export type Tags = ReadonlyMap<string, string>;

/** Matches when any of its keys has one of the listed values. `*` stands for any value except `no`. */
export type TagPattern = Readonly<Record<string, '*' | readonly string[]>>;

/** Any whitespace or control characters other than a single space. PostgreSQL cannot store NUL. */
const IRREGULAR_WHITESPACE = /[\s\p{Cc}]{2,}|[^\S ]|\p{Cc}/gu;

/** Returns the items of a tag's value, which OpenStreetMap separates with semicolons. */
export function getValues(tags: Tags, key: string): string[] {
  return tags.get(key)?.split(';').map(cleanText).filter(Boolean) ?? [];
}

export function getFirstValue(tags: Tags, key: string): string | undefined {
  const value = tags.get(key);
  if (value === undefined) return undefined;
  return value.includes(';') ? getValues(tags, key).at(0) : cleanText(value) || undefined;
}

/** Returns the first value of the first of `keys` that has one. */
export function findFirstValue(tags: Tags, keys: string[]): string | undefined {
  for (const key of keys) {
    const value = getFirstValue(tags, key);
    if (value) return value;
  }
  return undefined;
}

export function cleanText(text: string): string {
  return text.replace(IRREGULAR_WHITESPACE, ' ').trim();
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
