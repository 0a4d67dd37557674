import { parentPort, workerData } from 'node:worker_threads';
import { z } from 'zod';
import { readStreets } from './readStreets';

for (const path of z.array(z.string()).parse(workerData)) parentPort?.postMessage(await readStreets(path));
