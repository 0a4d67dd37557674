import { PbfFormatError } from './PbfFormatError';

/** The strings of one block. Most are never needed, so each is decoded on first use. */
export class StringTable {
  private readonly starts: number[] = [];
  private readonly ends: number[] = [];
  private readonly decodedStrings: (string | null)[] = [];

  constructor(private readonly block: Buffer) {}

  addRange(start: number, end: number): void {
    this.starts.push(start);
    this.ends.push(end);
    this.decodedStrings.push(null);
  }

  get(index: number): string {
    // The negation also catches an index that is undefined because its list was too short.
    if (!(index < this.starts.length)) {
      throw new PbfFormatError(`string index must be less than ${this.starts.length}, received ${index}`);
    }
    return (this.decodedStrings[index] ??= this.block.toString('utf8', this.starts[index], this.ends[index]));
  }
}
