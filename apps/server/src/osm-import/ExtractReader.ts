import { on } from 'node:events';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { build } from 'esbuild';
import type { Extract } from '../features/places/catalogTypes';
import { ImportError } from './ImportError';
import type { ProgressListener } from './map-objects/readMapObjects';

/** Runs workerMain.ts, which reads one list of each file. */
class ListReader<ListName extends keyof Extract> {
  readonly worker: Worker;
  /** A number reports progress. */
  private readonly messages: AsyncIterator<(number | Extract[ListName])[], undefined>;

  constructor(script: string, listName: ListName, paths: string[]) {
    this.worker = new Worker(script, { eval: true, execArgv: [], workerData: { listName, paths } });
    this.messages = on(this.worker, 'message', { close: ['exit'] });
  }

  async receiveList(onProgress?: ProgressListener): Promise<Extract[ListName]> {
    for (;;) {
      const { done, value } = await this.messages.next();
      if (done) throw new Error('A worker thread exited without a result');
      const [message] = value;
      if (typeof message !== 'number') return message;
      onProgress?.(message);
    }
  }
}

/** Reads .osm.pbf files in two worker threads, one for the places and one for the streets. */
export class ExtractReader {
  private constructor(
    private readonly places: ListReader<'places'>,
    private readonly streets: ListReader<'streets'>,
  ) {}

  static async startReading(paths: string[]): Promise<ExtractReader> {
    // A thread loads one bundle several times faster than it loads the modules through tsx.
    const { outputFiles } = await build({
      entryPoints: [join(import.meta.dirname, 'workerMain.ts')],
      bundle: true,
      platform: 'node',
      write: false,
    });
    const script = outputFiles[0].text;
    return new ExtractReader(
      new ListReader(script, 'places', paths),
      new ListReader(script, 'streets', paths),
    );
  }

  /** Returns the result for the next of `paths`. Throws an ImportError for a file that cannot be read. */
  async receiveExtract(onProgress?: ProgressListener): Promise<Extract> {
    try {
      return { places: await this.places.receiveList(onProgress), streets: await this.streets.receiveList() };
    } catch (error) {
      // An error from another thread keeps its name and loses its class.
      if (error instanceof Error && error.name === 'ImportError') throw new ImportError(error.message);
      throw error;
    }
  }

  async stopReading(): Promise<void> {
    await Promise.all([this.places.worker.terminate(), this.streets.worker.terminate()]);
  }
}
