import { parentPort, workerData } from 'node:worker_threads';
import { z } from 'zod';
import { readPlaces } from './readPlaces';
import { readStreets } from './streets/readStreets';

const workerDataSchema = z.object({ listName: z.enum(['places', 'streets']), paths: z.array(z.string()) });

function postProgress(fraction: number): void {
  parentPort?.postMessage(fraction);
}

async function postLists({ listName, paths }: z.infer<typeof workerDataSchema>): Promise<void> {
  for (const path of paths) {
    parentPort?.postMessage(
      await (listName === 'places' ? readPlaces(path, postProgress) : readStreets(path)),
    );
  }
}

// The bundle cannot use a top-level await. A rejection reaches the parent thread as an error event.
void postLists(workerDataSchema.parse(workerData));
