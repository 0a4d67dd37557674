import { PbfFormatError } from './PbfFormatError';

/** The strings of one block. Most are never needed, so each is decoded on first use. */
export class StringTable {
  /** True at each index that holds `requiredKey`. */
  readonly requiredKeyFlags: boolean[] = [];
  private readonly starts: number[] = [];
  private readonly ends: number[] = [];
  private readonly decodedStrings: (string | null)[] = [];

  /** `requiredKey` must be ASCII. */
  constructor(
    private readonly block: Buffer,
    private readonly requiredKey: string,
  ) {}

  addRange(start: number, end: number): void {
    const index = this.starts.push(start) - 1;
    this.ends.push(end);
    this.decodedStrings.push(null);
    this.requiredKeyFlags.push(
      end - start === this.requiredKey.length && this.getString(index) === this.requiredKey,
    );
  }

  getString(index: number): string {
    // The negation also catches an index that is undefined because its list was too short.
    if (!(index < this.starts.length)) {
      throw new PbfFormatError(`string index must be less than ${this.starts.length}, received ${index}`);
    }
    this.decodedStrings[index] ??= this.block.toString('utf8', this.starts[index], this.ends[index]);
    return this.decodedStrings[index];
  }
}
