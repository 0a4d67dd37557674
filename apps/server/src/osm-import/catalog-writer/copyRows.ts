import type { Hash } from 'node:crypto';
import { pipeline } from 'node:stream/promises';
import type { ClientBase } from 'pg';
import { from as createCopyStream } from 'pg-copy-streams';

const CHUNK_LENGTH = 64 * 1024;

const SPECIAL_CHARACTERS = /[\\\t\n\r\0]/g;
/** The escapes of COPY's text format. PostgreSQL cannot store NUL in text. */
const ESCAPES: Record<string, string> = { '\\': '\\\\', '\t': '\\t', '\n': '\\n', '\r': '\\r', '\0': '' };

/** An object or an array is written as JSON. */
type Field = string | number | boolean | object | null;
export type Row = Field[];

export interface TableRows {
  table: string;
  columns: string[];
  rows: Iterable<Row>;
}

function formatField(field: Field): string {
  if (field === null) return '\\N';
  if (typeof field === 'number' || typeof field === 'boolean') return String(field);
  const text = typeof field === 'string' ? field : JSON.stringify(field);
  return text.replace(SPECIAL_CHARACTERS, (character) => ESCAPES[character]);
}

function* encodeRows(rows: Iterable<Row>): Generator<Buffer> {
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
  { table, columns, rows }: TableRows,
  checksum: Hash,
): Promise<void> {
  const copyStream = client.query(createCopyStream(`COPY ${table} (${columns.join(', ')}) FROM STDIN`));
  await pipeline(updateChecksum(encodeRows(rows), checksum), copyStream);
}
