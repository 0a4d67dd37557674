import type { PbfReader } from 'pbf';
import { PbfFormatError } from './PbfFormatError';

/** Reads a field's length prefix and returns the position after the field. */
export function readFieldEnd(reader: PbfReader): number {
  const end = reader.readVarint() + reader.pos;
  if (end > reader.length)
    throw new PbfFormatError(`a field ends at byte ${end} of a ${reader.length}-byte block`);
  return end;
}
