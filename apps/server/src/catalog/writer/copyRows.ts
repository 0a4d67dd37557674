import type { Hash } from 'node:crypto';
import { pipeline } from 'node:stream/promises';
import type { ClientBase } from 'pg';
import { from as createCopyStream } from 'pg-copy-streams';

const CHUNK_LENGTH = 64 * 1024;

/** An object is written as JSON. A string is not escaped, so free text belongs in an object. */
type Field = string | number | boolean | object;
export type Row = Field[];

function formatField(field: Field): string {
  // JSON escapes tabs and line breaks, which leaves the backslash as COPY's only special character.
  return typeof field === 'object' ? JSON.stringify(field).replaceAll('\\', '\\\\') : String(field);
}

export function* encodeRows(rows: Iterable<Row>): Generator<Buffer> {
  let text = '';
  for (const row of rows) {
    text += `${row.map(formatField).join('\t')}\n`;
    if (text.length < CHUNK_LENGTH) continue;
    yield Buffer.from(text);
    text = '';
  }
  if (text) yield Buffer.from(text);
}

function* updateChecksum(chunks: Iterable<Buffer>, checksum: Hash): Generator<Buffer> {
  for (const chunk of chunks) {
    checksum.update(chunk);
    yield chunk;
  }
}

/** Streams the rows, so PostgreSQL indexes one chunk while the next is built, and adds them to `checksum`. */
export async function copyRows(
  client: ClientBase,
  tableWithColumns: string,
  rows: Iterable<Row>,
  checksum: Hash,
): Promise<void> {
  const copyStream = client.query(createCopyStream(`COPY ${tableWithColumns} FROM STDIN`));
  await pipeline(updateChecksum(encodeRows(rows), checksum), copyStream);
}
