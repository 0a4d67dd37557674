import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createStopTour } from '../../dev/fixtures/tours';
import { createSamplePlan, createSightAt } from '../../dev/fixtures/walks';
import { getTexts } from '../support/app/getTexts';
import { finishSentences, getButton, listenToSight, pressButton } from '../support/app/interactions';
import { renderApp, renderMapScreen, renderTourScreen, renderWalkScreen } from '../support/app/renderApp';
import { GATE, PALACE, SAMPLE_TOWN, TOWER } from '../support/app/sampleTown';
import { flushUpdates } from '../support/app/timers';

let timeStamp = 0;

async function tapElement(element, { delayMs = 10_000, position = { pageX: 200, pageY: 780 } } = {}) {
  timeStamp += delayMs;
  await fireEvent.press(element, { timeStamp, nativeEvent: position });
  await flushUpdates();
}

/** `secondName` is the button that is under the finger after the first tap. */
async function doubleTapButton(firstName, secondName = firstName) {
  await tapElement(getButton(firstName));
  await tapElement(getButton(secondName), { delayMs: 200, position: { pageX: 210, pageY: 780 } });
}

describe('a double tap is one action', () => {
  test('"Continue" does not answer the permission screen', async () => {
    await renderApp(createFakeServices());

    await doubleTapButton('Continue', 'Not now');

    expect(getButton('Allow')).toBeOnTheScreen();
  });

  test('"Retry" does not play from the sentence that appears under the finger', async () => {
    const { narrationService, speechService } = await renderMapScreen(SAMPLE_TOWN);
    narrationService.setBehavior({ failure: 'failed' });
    await listenToSight('Gate');
    narrationService.setBehavior({});
    narrationService.setText('Look up. Look down.');

    await tapElement(getButton('Retry'));
    await tapElement(screen.getByText('Look down.'), { delayMs: 200 });

    expect(speechService.getCurrentText()).toBe('Look up.');
  });

  test('"Listen" does not focus the question field', async () => {
    await renderMapScreen(SAMPLE_TOWN);
    await listenToSight('Gate');

    await userEvent.type(screen.getByLabelText('Your question'), 'Why?');

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('');
  });

  test('a row of History does not pause the story that it starts', async () => {
    const { speechService } = await renderMapScreen({ tours: [createStopTour(GATE)] });
    await pressButton('History');

    await doubleTapButton(/^Gate January/, 'Pause');

    expect(speechService.getCurrentText()).toBe('About Gate.');
  });

  test('"Start walk" skips no stop', async () => {
    await renderWalkScreen();

    await doubleTapButton('Start walk', 'Skip: Gate');

    expect(screen.queryByText('Skipped')).toBeNull();
  });

  test('"End walk" does not start it again', async () => {
    await renderWalkScreen();
    await pressButton('Start walk');

    await doubleTapButton('End walk', 'Start walk');

    expect(getButton('Start walk')).toBeOnTheScreen();
  });

  test('"Skip" skips one stop', async () => {
    await renderWalkScreen();
    await pressButton('Start walk');

    await doubleTapButton('Skip: Gate', 'Skip: Tower');

    expect(screen.getAllByText('Skipped')).toHaveLength(1);
  });

  test('"Play now" plays the first stop', async () => {
    const { speechService } = await renderWalkScreen();
    await pressButton('Start walk');

    await doubleTapButton('Play now: Gate', 'Play now: Tower');

    expect(speechService.utterances.filter(({ text }) => text.startsWith('About'))).toMatchObject([
      { text: 'About Gate.' },
    ]);
  });

  test('"Remove" removes one stop', async () => {
    const well = createSightAt('Well', [0, 1_000]);
    await renderWalkScreen({ walks: [createSamplePlan([GATE, TOWER, PALACE, well])] });

    await doubleTapButton('Remove Tower', 'Remove Palace');

    expect(getTexts(/^(Gate|Tower|Palace|Well)$/)).toEqual(['Gate', 'Palace', 'Well']);
  });
});

describe('deliberate quick taps all count', () => {
  test('pause, then play', async () => {
    const { speechService } = await renderTourScreen();

    await doubleTapButton('Pause', 'Play');

    expect(speechService.getCurrentText()).toBe('This is sample text.');
  });

  test('"Back 15 seconds" twice', async () => {
    // Each sentence takes more than 15 s.
    const narration = ['First', 'Second', 'Third'].map((word) => `${word}${' stone'.repeat(40)}.`).join(' ');
    const { speechService } = await renderTourScreen(createStopTour(GATE, { narration }));
    await finishSentences(speechService, 2);

    await doubleTapButton('Back 15 seconds');

    expect(speechService.getCurrentText()).toMatch(/^First/);
  });

  test('"Skip" twice through TalkBack, whose presses have no position', async () => {
    const position = { pageX: undefined, pageY: undefined };
    await renderWalkScreen();
    await pressButton('Start walk');

    await tapElement(getButton('Skip: Gate'), { position });
    await tapElement(getButton('Skip: Tower'), { position, delayMs: 200 });

    expect(screen.getAllByText('Skipped')).toHaveLength(2);
  });

  test.each([
    ['elsewhere on the screen', { delayMs: 200, position: { pageX: 250, pageY: 780 } }],
    ['half a second later', { delayMs: 500 }],
  ])('a second tap %s', async (_name, secondTap) => {
    await renderApp(createFakeServices());

    await tapElement(getButton('Continue'));
    await tapElement(getButton('Not now'), secondTap);

    expect(getButton('History')).toBeOnTheScreen();
  });
});
