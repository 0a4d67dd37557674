import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Extract } from '../../../src/catalog/catalogTypes';
import { readExtract } from '../../../src/commands/osm-import/readExtract';

export async function readBytesAsExtract(bytes: Uint8Array): Promise<Extract> {
  const path = join(tmpdir(), `${randomUUID()}.osm.pbf`);
  await writeFile(path, bytes);
  try {
    return await readExtract(path);
  } finally {
    await rm(path);
  }
}
