import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { ImportError } from '../../src/osm-import/ImportError';
import { StreetWorker } from '../../src/osm-import/streets/StreetWorker';

test('reports a file that the worker thread cannot read as an ImportError', async () => {
  const worker = new StreetWorker([join(import.meta.dirname, 'missing.osm.pbf')]);
  onTestFinished(() => worker.terminate());

  await expect(worker.receiveStreets()).rejects.toBeInstanceOf(ImportError);
});
