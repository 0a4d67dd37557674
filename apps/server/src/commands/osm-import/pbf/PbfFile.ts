import type { FileHandle } from 'node:fs/promises';
import { PbfReader } from 'pbf';
import { assertSupportedHeader } from './assertSupportedHeader';
import { inflateBlob, MAX_BLOCK_BYTES } from './inflateBlob';
import { PbfFormatError } from './PbfFormatError';

const LENGTH_PREFIX_BYTES = 4;
const MAX_BLOB_HEADER_BYTES = 64 * 1024;
const BLOB_HEADER_FIELDS = { type: 1, dataSize: 3 };
/** The thread pool inflates this many blocks while the caller decodes the current one. */
const READ_AHEAD_BLOCK_COUNT = 8;

interface BlobLocation {
  type: string;
  offset: number;
  byteCount: number;
}

/**
 * The container format of https://wiki.openstreetmap.org/wiki/PBF_Format: a sequence of compressed blocks.
 */
export class PbfFile {
  private readonly dataBlobs: BlobLocation[] = [];

  private constructor(
    private readonly handle: FileHandle,
    private readonly fileSize: number,
  ) {}

  /** Locates every block, so that a truncated file is refused before any decoding. */
  static async readIndex(handle: FileHandle): Promise<PbfFile> {
    const stats = await handle.stat();
    if (!stats.isFile()) throw new PbfFormatError('not a regular file');
    if (stats.size === 0) throw new PbfFormatError('the file is empty');

    const file = new PbfFile(handle, stats.size);
    let offset = 0;
    while (offset < stats.size) {
      const blob = await file.readBlobLocation(offset);
      if (blob.type === 'OSMHeader') assertSupportedHeader(await file.readBlock(blob));
      else if (offset === 0) throw new PbfFormatError('not an .osm.pbf file: no OSMHeader block at byte 0');
      else if (blob.type === 'OSMData') file.dataBlobs.push(blob);
      else throw new PbfFormatError(`the block at byte ${offset} is neither OSMHeader nor OSMData`);
      offset = blob.offset + blob.byteCount;
    }
    if (file.blockCount === 0) throw new PbfFormatError('the file has a header but no map data');
    return file;
  }

  get blockCount(): number {
    return this.dataBlobs.length;
  }

  /** Yields the inflated data blocks, last block first. */
  async *readBlocksInReverse(): AsyncGenerator<Buffer> {
    const pendingBlocks: Promise<Buffer>[] = [];
    for (const blob of this.dataBlobs.toReversed()) {
      const block = this.readBlock(blob);
      // A rejection is thrown when its block is yielded, and must not count as unhandled before that.
      block.catch(() => undefined);
      pendingBlocks.push(block);
      if (pendingBlocks.length > READ_AHEAD_BLOCK_COUNT) yield await pendingBlocks.splice(0, 1)[0];
    }
    for (const block of pendingBlocks) yield await block;
  }

  private async readBlobLocation(offset: number): Promise<BlobLocation> {
    const headerSize = (await this.readBytes(offset, LENGTH_PREFIX_BYTES)).readUInt32BE();
    if (headerSize > MAX_BLOB_HEADER_BYTES) {
      throw new PbfFormatError(`not an .osm.pbf file: no block header at byte ${offset}`);
    }

    const reader = new PbfReader(await this.readBytes(offset + LENGTH_PREFIX_BYTES, headerSize));
    const blob = { type: '', offset: offset + LENGTH_PREFIX_BYTES + headerSize, byteCount: 0 };
    for (let field = reader.nextField(); field; field = reader.nextField()) {
      if (field === BLOB_HEADER_FIELDS.type) blob.type = new TextDecoder().decode(reader.readBytes());
      if (field === BLOB_HEADER_FIELDS.dataSize) blob.byteCount = reader.readVarint();
    }
    if (blob.byteCount > MAX_BLOCK_BYTES) {
      throw new PbfFormatError(`a block declares ${blob.byteCount} bytes, the limit is ${MAX_BLOCK_BYTES}`);
    }
    this.assertInFile(blob.offset + blob.byteCount);
    return blob;
  }

  private async readBlock({ offset, byteCount }: BlobLocation): Promise<Buffer> {
    return inflateBlob(await this.readBytes(offset, byteCount));
  }

  private async readBytes(offset: number, byteCount: number): Promise<Buffer> {
    this.assertInFile(offset + byteCount);
    const { buffer } = await this.handle.read(Buffer.alloc(byteCount), 0, byteCount, offset);
    return buffer;
  }

  private assertInFile(endOffset: number): void {
    if (endOffset <= this.fileSize) return;
    throw new PbfFormatError(
      `the file is truncated: expected at least ${endOffset} bytes, found ${this.fileSize}`,
    );
  }
}
