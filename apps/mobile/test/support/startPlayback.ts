import type { FakeSpeechService } from '../../dev/fakes/createFakeSpeechService';
import { createReadyTour } from '../../dev/fixtures/tours';
import type { Tour } from '../../src/domain/tour';
import { flushPromises } from './flushPromises';
import { startTourRuntime } from './startTourRuntime';

/** Returns a runtime that is speaking the first sentence of `tour-1`. */
export async function startPlayback(overrides: Partial<Tour> = {}) {
  const runtime = await startTourRuntime({ tours: [createReadyTour(overrides)] });
  runtime.playbackController.playTour('tour-1');
  await flushPromises();
  return runtime;
}

/** Finishes utterances until the current item ends. */
export function finishSpeech(speechService: FakeSpeechService) {
  while (speechService.queue.length > 0) speechService.finishUtterance();
}
