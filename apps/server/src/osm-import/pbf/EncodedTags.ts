import type { StringTable } from './StringTable';

/** An element's tags as string table indexes, which can be inspected without decoding every value. */
export class EncodedTags {
  constructor(
    private readonly strings: StringTable,
    private readonly keyIndexes: number[],
    private readonly valueIndexes: number[],
  ) {}

  has(key: string): boolean {
    return this.findKey(key) !== -1;
  }

  hasAnyKey(keys: ReadonlySet<string>): boolean {
    return this.keyIndexes.some((keyIndex) => keys.has(this.strings.get(keyIndex)));
  }

  get(key: string): string | undefined {
    const tagIndex = this.findKey(key);
    return tagIndex === -1 ? undefined : this.strings.get(this.valueIndexes[tagIndex]);
  }

  /** Decodes the tags whose key is in `selectedKeys`, or all tags without it. */
  decode(selectedKeys?: ReadonlySet<string>): Map<string, string> {
    const tags = new Map<string, string>();
    for (let tagIndex = 0; tagIndex < this.keyIndexes.length; tagIndex++) {
      const key = this.strings.get(this.keyIndexes[tagIndex]);
      if (!selectedKeys || selectedKeys.has(key))
        tags.set(key, this.strings.get(this.valueIndexes[tagIndex]));
    }
    return tags;
  }

  private findKey(key: string): number {
    return this.keyIndexes.findIndex((keyIndex) => this.strings.get(keyIndex) === key);
  }
}
