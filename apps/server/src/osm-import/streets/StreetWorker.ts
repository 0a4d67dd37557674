import { on } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { CatalogStreet } from '../../features/places/catalogTypes';
import { ImportError } from '../ImportError';

// On Node 20, `--import tsx` has no effect in a worker thread, so the thread registers tsx itself.
const BOOTSTRAP_SCRIPT = `
  import(${JSON.stringify(import.meta.resolve('tsx/esm/api'))}).then(({ register }) => {
    register();
    return import(${JSON.stringify(new URL('workerMain.ts', import.meta.url))});
  })`;

/** Reads the streets of each of `paths` in another thread, while this thread reads the places. */
export class StreetWorker {
  private readonly worker: Worker;
  private readonly messages: AsyncIterator<CatalogStreet[][], undefined>;

  constructor(paths: string[]) {
    this.worker = new Worker(BOOTSTRAP_SCRIPT, { eval: true, execArgv: [], workerData: paths });
    this.messages = on(this.worker, 'message', { close: ['exit'] });
  }

  /** Returns the streets of the next of `paths`. */
  async receiveStreets(): Promise<CatalogStreet[]> {
    try {
      const { done, value } = await this.messages.next();
      if (done) throw new Error('The street worker exited without a result');
      return value[0];
    } catch (error) {
      // An error from another thread keeps its name and loses its class.
      if (error instanceof Error && error.name === 'ImportError') throw new ImportError(error.message);
      throw error;
    }
  }

  async terminate(): Promise<void> {
    await this.worker.terminate();
  }
}
