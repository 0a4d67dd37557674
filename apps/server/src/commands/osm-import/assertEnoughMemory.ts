import { existsSync, statSync } from 'node:fs';
import { totalmem } from 'node:os';
import { getHeapStatistics } from 'node:v8';
import { sumBy } from 'es-toolkit';
import { StartupError } from '../../StartupError';

/** Measured on extracts of inner cities without metadata, which have more sights for their size than most. */
const HEAP_BYTES = { base: 80e6, perFileByte: 0.9 };
const PROCESS_BYTES = { base: 250e6, perFileByte: 1.2 };

function formatMegabytes(byteCount: number): string {
  return `${Math.round(byteCount / 1e6)} MB`;
}

/** V8's own figure includes up to 200 MB that only short-lived objects can use, so the option comes first. */
function getHeapLimitBytes(): number {
  const options = [process.env.NODE_OPTIONS, ...process.execArgv].join(' ');
  const mebibytes = options.match(/(?<=--max[-_]old[-_]space[-_]size=)\d+/g)?.at(-1);
  return mebibytes ? Number(mebibytes) * 2 ** 20 : getHeapStatistics().heap_size_limit;
}

/** Node cannot recover from running out of memory, so this refuses the files by their size. */
export function assertEnoughMemory(paths: string[]): void {
  const fileBytes = sumBy(paths, (path) => (existsSync(path) ? statSync(path).size : 0));
  const limits = [
    { name: "Node's heap limit (--max-old-space-size)", limitBytes: getHeapLimitBytes(), ...HEAP_BYTES },
    // constrainedMemory is the limit of a container, or 0.
    {
      name: "this machine's memory",
      limitBytes: Math.min(totalmem(), process.constrainedMemory() || Infinity),
      ...PROCESS_BYTES,
    },
  ];

  for (const { name, limitBytes, base, perFileByte } of limits) {
    const neededBytes = base + perFileByte * fileBytes;
    if (neededBytes <= limitBytes) continue;
    throw new StartupError(
      `Importing ${formatMegabytes(fileBytes)} needs about ${formatMegabytes(neededBytes)} of memory, but ${name} ` +
        `is ${formatMegabytes(limitBytes)}. Import smaller extracts, such as states, one command each.`,
    );
  }
}
