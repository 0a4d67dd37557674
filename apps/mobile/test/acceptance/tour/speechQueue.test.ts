import { screen } from '@testing-library/react-native';
import { createSightAt } from '../../../dev/fixtures/walks';
import {
  finishSentences,
  getButton,
  goBack,
  listenToSight,
  pressButton,
  selectOption,
  submitQuestion,
} from '../../support/app/interactions';
import { renderMapScreen, renderTourScreen } from '../../support/app/renderApp';
import { SAMPLE_TOWN } from '../../support/app/sampleTown';
import { advanceTime, flushUpdates } from '../../support/app/timers';
import {
  AT_GATE,
  AT_PALACE,
  AT_TOWER,
  finishAllSpeech,
  moveUser,
  startWalk,
  visitStops,
} from '../../support/app/walkInteractions';

const ANSWER_SENTENCES = ['This is a sample answer.', 'A real one replies to your question.'];

describe('on a walk', () => {
  test('resumes a narration after an answer, and plays later stops', async () => {
    const services = await startWalk();
    await moveUser(services, AT_GATE);
    await pressButton('Read: Gate');

    await submitQuestion('Why?');
    const texts = await visitStops(services, AT_TOWER);

    expect(texts).toEqual([
      ...ANSWER_SENTENCES,
      'About Gate.',
      'About Tower.',
      'Next stop: Palace, 800 metres to the north.',
    ]);
  });

  test('announces the end after a question at the last stop', async () => {
    const services = await startWalk();
    await visitStops(services, AT_GATE, AT_TOWER);
    await moveUser(services, AT_PALACE);
    await pressButton('Read: Palace');

    await submitQuestion('Why?');

    expect((await finishAllSpeech(services)).slice(-2)).toEqual(['About Palace.', 'That was the last stop.']);
  });

  test('plays a stop in place of a narration that the user paused', async () => {
    const services = await startWalk();
    await moveUser(services, AT_GATE);
    await pressButton('Pause');

    const texts = await visitStops(services, AT_TOWER);

    expect(texts).toEqual(['About Tower.', 'Next stop: Palace, 800 metres to the north.']);
  });

  test('speaks a stop, and then the answer that was being prepared', async () => {
    const services = await startWalk();
    await visitStops(services, AT_GATE);
    services.narrationService.setBehavior({ delayMs: 5_000 });
    await pressButton('Read: Gate');
    await submitQuestion('Why?');

    await moveUser(services, AT_TOWER);
    await advanceTime(5_000);

    expect((await finishAllSpeech(services)).slice(0, 3)).toEqual(['About Tower.', ...ANSWER_SENTENCES]);
  });

  test('speaks a stop, and then the narration that was being prepared', async () => {
    const services = await startWalk({ places: [createSightAt('Well', [50, 0])] });
    services.narrationService.setBehavior({ delayMs: 5_000 });
    await goBack();
    await goBack();
    await listenToSight('Well');

    await moveUser(services, AT_GATE);
    await advanceTime(5_000);

    expect((await finishAllSpeech(services)).slice(0, 2)).toEqual(['About Gate.', 'This is a sample story.']);
  });

  test('shows that unplugged headphones have paused the guide', async () => {
    const { audioSessionService } = await startWalk();

    await flushUpdates(audioSessionService.emitPause);

    expect(screen.getByText('Your guide is paused')).toBeOnTheScreen();
  });
});

describe('while an answer takes 5 s', () => {
  async function askSlowQuestion(behavior = {}) {
    const services = await renderTourScreen();
    services.narrationService.setBehavior({ delayMs: 5_000, ...behavior });
    await submitQuestion('Why?');
    return services;
  }

  test('Pause leaves the answer as text', async () => {
    const { speechService } = await askSlowQuestion();

    await pressButton('Pause');
    await advanceTime(5_000);

    expect(speechService.getCurrentText()).toBeNull();
    expect(screen.getByText(ANSWER_SENTENCES.join(' '))).toBeOnTheScreen();
  });

  test('Stop keeps the answer from being spoken', async () => {
    const { speechService } = await askSlowQuestion();
    await goBack();

    await pressButton('Stop playing');
    await advanceTime(5_000);

    expect(speechService.getCurrentText()).toBeNull();
  });

  test('a failure is spoken after the current sentence, and the narration goes on', async () => {
    const services = await askSlowQuestion({ failure: 'failed' });

    await advanceTime(5_000);

    expect((await finishAllSpeech(services)).slice(0, 3)).toEqual([
      'This is sample text.',
      "Couldn't get an answer.",
      'Look up at the dome.',
    ]);
  });
});

describe('after going back from "Preparing your story…"', () => {
  async function leavePreparingTour(behavior = {}) {
    const services = await renderMapScreen(SAMPLE_TOWN);
    services.narrationService.setBehavior({ delayMs: 5_000, ...behavior });
    await listenToSight('Gate');
    await goBack();
    return services;
  }

  test('the mini-player shows the story', async () => {
    await leavePreparingTour();

    expect(getButton('Gate Preparing your story…')).toBeOnTheScreen();
  });

  test('Stop keeps the story from starting', async () => {
    const { speechService } = await leavePreparingTour();

    await pressButton('Stop playing');
    await advanceTime(5_000);

    expect(speechService.utterances).toEqual([]);
  });

  test('a failure is spoken', async () => {
    const services = await leavePreparingTour({ failure: 'failed' });

    await advanceTime(10_000);

    expect(await finishAllSpeech(services)).toEqual(["Couldn't prepare the story.", 'Try again']);
  });
});

describe('"Back 15 seconds" during an answer', () => {
  async function skipBackInAnswer() {
    const services = await renderTourScreen();
    await finishSentences(services.speechService, 2);
    await submitQuestion('Why?');
    await finishSentences(services.speechService, 1);
    await pressButton('Back 15 seconds');
    return services;
  }

  test('goes back in the answer', async () => {
    expect(await finishAllSpeech(await skipBackInAnswer())).toEqual(ANSWER_SENTENCES);
  });

  test("leaves the narration's position", async () => {
    const services = await skipBackInAnswer();
    await finishAllSpeech(services);

    await pressButton('Play');

    expect(services.speechService.getCurrentText()).toBe('Its center is open to the sky.');
  });
});

test('a new default rate reaches the voice and the control of the playing narration', async () => {
  const { speechService } = await renderTourScreen();
  await goBack();
  await goBack();
  await pressButton('Settings');

  await selectOption('1.25×');
  await pressButton('Pantheon Now playing');

  expect(speechService.queue).toMatchObject([{ text: 'This is sample text.', rate: 1.25 }]);
  expect(screen.getByRole('radio', { name: '1.25×' })).toBeChecked();
});
