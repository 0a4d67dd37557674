import type { StringTable } from './StringTable';

/** Passes an element that has any of the keys with one of its values. `*` stands for any value. */
export type TagFilter = ReadonlyMap<string, '*' | ReadonlySet<string>>;

/** An element's tags as string table indexes, which can be inspected without decoding every value. */
export class EncodedTags {
  constructor(
    private readonly strings: StringTable,
    private readonly keyIndexes: number[],
    private readonly valueIndexes: number[],
  ) {}

  getValue(key: string): string | undefined {
    for (let tagIndex = 0; tagIndex < this.keyIndexes.length; tagIndex++) {
      if (this.strings.getString(this.keyIndexes[tagIndex]) === key)
        return this.strings.getString(this.valueIndexes[tagIndex]);
    }
    return undefined;
  }

  /** A value that is a list always passes, so that it need not be split. */
  passesFilter(filter: TagFilter): boolean {
    for (let tagIndex = 0; tagIndex < this.keyIndexes.length; tagIndex++) {
      const expectedValues = filter.get(this.strings.getString(this.keyIndexes[tagIndex]));
      if (!expectedValues) continue;
      if (expectedValues === '*') return true;
      const value = this.strings.getString(this.valueIndexes[tagIndex]);
      if (expectedValues.has(value) || value.includes(';')) return true;
    }
    return false;
  }

  /** Decodes the tags whose key is in `selectedKeys`, or all tags without it. */
  decodeTags(selectedKeys?: ReadonlySet<string>): Map<string, string> {
    const tags = new Map<string, string>();
    for (let tagIndex = 0; tagIndex < this.keyIndexes.length; tagIndex++) {
      const key = this.strings.getString(this.keyIndexes[tagIndex]);
      if (!selectedKeys || selectedKeys.has(key))
        tags.set(key, this.strings.getString(this.valueIndexes[tagIndex]));
    }
    return tags;
  }
}
