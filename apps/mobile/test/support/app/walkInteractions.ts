import { createFixAt } from '../../../dev/fixtures/walks';
import { interpolateOffsets } from '../interpolateOffsets';
import { finishSentences, pressButton } from './interactions';
import { renderWalkScreen } from './renderApp';
import { flushUpdates } from './timers';

/** Where the stops of DOWNLOADED_WALK are. */
export const AT_GATE = [0, 200];
export const AT_TOWER = [600, 200];
export const AT_PALACE = [600, 1_000];

/** Starts DOWNLOADED_WALK. Its first announcement is being spoken. */
export async function startWalk(options?) {
  const services = await renderWalkScreen(options);
  await pressButton('Start walk');
  return services;
}

/** Reports one fix at each offset. */
export async function moveUser({ locationService }, ...offsets) {
  for (const offset of offsets) await flushUpdates(() => locationService.emitFix(createFixAt(offset)));
}

/** Lets the app speak until it is silent, and returns the sentences. */
export async function finishAllSpeech({ speechService }) {
  const texts = [];
  while (speechService.getCurrentText() !== null) {
    texts.push(speechService.getCurrentText());
    await finishSentences(speechService, 1);
  }
  return texts;
}

/** Stays at each offset until the app is silent, and returns what it says. */
export async function visitStops(services, ...offsets) {
  const texts = [];
  for (const offset of offsets) {
    await moveUser(services, offset);
    texts.push(...(await finishAllSpeech(services)));
  }
  return texts;
}

/** Walks through the offsets with a fix every 20 m and 16 s, and returns what the app says on the way. */
export async function followPath(services, ...offsets) {
  const texts = [];
  for (const offset of interpolateOffsets(offsets, 20)) {
    jest.setSystemTime(Date.now() + 16_000);
    texts.push(...(await visitStops(services, offset)));
  }
  return texts;
}
