import { promisify } from 'node:util';
import { constants, inflate } from 'node:zlib';
import { PbfReader } from 'pbf';
import { PbfFormatError } from './PbfFormatError';

/** The format's limit on a block, compressed or not. */
export const MAX_BLOCK_BYTES = 32 * 1024 * 1024;

const BLOB_FIELDS = { raw: 1, rawSize: 2, zlibData: 3 };

const inflateAsync = promisify(inflate);

export async function inflateBlob(blob: Buffer): Promise<Buffer> {
  const reader = new PbfReader(blob);
  let declaredSize = 0;
  let compressedBytes: Uint8Array | undefined;
  for (let field = reader.nextField(); field; field = reader.nextField()) {
    if (field === BLOB_FIELDS.raw) return Buffer.from(reader.readBytes());
    if (field === BLOB_FIELDS.rawSize) declaredSize = reader.readVarint();
    if (field === BLOB_FIELDS.zlibData) compressedBytes = reader.readBytes();
  }

  if (declaredSize > MAX_BLOCK_BYTES) {
    throw new PbfFormatError(`a block declares ${declaredSize} bytes, the limit is ${MAX_BLOCK_BYTES}`);
  }
  if (!compressedBytes) {
    throw new PbfFormatError('a block is not compressed with zlib; convert the file with "osmium cat"');
  }

  try {
    const block = await inflateAsync(compressedBytes, {
      maxOutputLength: MAX_BLOCK_BYTES,
      // An output buffer larger than the block needs one round trip to the thread pool, not one per 16 kB.
      chunkSize: declaredSize + constants.Z_DEFAULT_CHUNK,
    });
    return transferBuffer(block);
  } catch (error) {
    if (error instanceof RangeError) {
      throw new PbfFormatError(`a block inflates past the limit of ${MAX_BLOCK_BYTES} bytes`);
    }
    throw error;
  }
}

/**
 * A finished zlib stream holds its output until the next full garbage collection, which doubles their number.
 * This moves the bytes, without copying, to a buffer that is freed when it is dropped.
 */
function transferBuffer(source: Buffer<ArrayBuffer>): Buffer {
  // A small buffer can share its memory with others.
  if (source.length < Buffer.poolSize) return source;
  const { buffer, byteOffset, length } = structuredClone(source, { transfer: [source.buffer] });
  return Buffer.from(buffer, byteOffset, length);
}
