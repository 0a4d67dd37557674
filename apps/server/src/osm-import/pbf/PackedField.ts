import { PbfReader } from 'pbf';

/** The location of a list of integers in a block. Most belong to elements that are not kept and are never decoded. */
export class PackedField {
  static readonly EMPTY = new PackedField(new PbfReader(new Uint8Array()), 0, 0);

  /** `reader` is moved freely, so it must not be in use for anything but packed fields. */
  constructor(
    private readonly reader: PbfReader,
    private readonly start: number,
    private readonly end: number,
  ) {}

  decode(): number[] {
    const { reader } = this;
    const values: number[] = [];
    for (reader.pos = this.start; reader.pos < this.end;) values.push(reader.readVarint());
    return values;
  }

  /** Decodes a list that stores each value as the signed difference from the previous one. */
  decodeDeltas(): number[] {
    const { reader } = this;
    const values: number[] = [];
    let value = 0;
    for (reader.pos = this.start; reader.pos < this.end;) {
      value += reader.readSVarint();
      values.push(value);
    }
    return values;
  }
}
