import { PbfReader } from 'pbf';
import { readFieldEnd } from './readFieldEnd';

/** A list of integers in a block. Most lists belong to elements that are not kept, and are never decoded. */
export class PackedField {
  static readonly EMPTY = new PackedField(new PbfReader(Buffer.alloc(0)), 0, 0);

  private constructor(
    private readonly reader: PbfReader,
    private readonly start: number,
    private readonly end: number,
  ) {}

  /**
   * Skips the field in `reader`. It is decoded later with `packedReader`, a second reader of the same
   * bytes.
   */
  static readField({ reader, packedReader }: { reader: PbfReader; packedReader: PbfReader }): PackedField {
    const end = readFieldEnd(reader);
    const field = new PackedField(packedReader, reader.pos, end);
    reader.pos = end;
    return field;
  }

  /** Tells whether `flags` is set at the index of any value. */
  hasFlaggedValue(flags: boolean[]): boolean {
    const { reader, start, end } = this;
    for (reader.pos = start; reader.pos < end;) {
      if (flags[reader.readVarint()]) return true;
    }
    return false;
  }

  decodeValues(): number[] {
    const { reader, start, end } = this;
    const values: number[] = [];
    for (reader.pos = start; reader.pos < end;) values.push(reader.readVarint());
    return values;
  }

  /** Decodes a list that stores each value as the difference from the previous one. */
  decodeDeltas(): number[] {
    const { reader, start, end } = this;
    const values: number[] = [];
    let value = 0;
    for (reader.pos = start; reader.pos < end;) {
      value += reader.readSVarint();
      values.push(value);
    }
    return values;
  }
}
