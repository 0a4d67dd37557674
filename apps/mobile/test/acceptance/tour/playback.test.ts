import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { createReadyTour } from '../../../dev/fixtures/tours';
import { activateApp } from '../../support/app/appActivation';
import { getTextContent } from '../../support/app/getTexts';
import {
  finishSentences,
  getButton,
  goBack,
  listenToSight,
  pressButton,
  pressElement,
  queryButton,
  selectOption,
} from '../../support/app/interactions';
import { renderMapScreen, renderTourScreen } from '../../support/app/renderApp';
import { SAMPLE_TOWN } from '../../support/app/sampleTown';
import { TestSightMap } from '../../support/app/TestSightMap';
import { advanceTime, flushUpdates } from '../../support/app/timers';

const NO_VOICE_NOTICE = 'No voice installed for this language; reading mode only.';

function getHighlightedSentences() {
  return screen
    .getAllByText(/\.$/)
    .filter(({ props }) => StyleSheet.flatten(props.style)?.backgroundColor)
    .map((sentence) => getTextContent(sentence).trim());
}

describe('controls', () => {
  test('repeats the current sentence after Pause and Play, without skipping or overlapping', async () => {
    const { speechService } = await renderTourScreen();
    await finishSentences(speechService, 1);

    await pressButton('Pause');
    expect(speechService.queue).toEqual([]);

    await pressButton('Play');
    expect(speechService.queue).toMatchObject([{ text: 'Look up at the dome.' }]);
  });

  test('plays a finished narration from the beginning', async () => {
    const { speechService } = await renderTourScreen();
    await finishSentences(speechService, 4);

    await pressButton('Play');

    expect(speechService.getCurrentText()).toBe('This is sample text.');
  });

  test('goes back about 15 s, to the start of a sentence', async () => {
    // Each sentence has 90 characters, which take about 6 s.
    const sentences = range(1, 7).map((number) => `Room ${number} is ${'very '.repeat(15)}tall.`);
    const { speechService } = await renderTourScreen(createReadyTour({ narration: sentences.join(' ') }));
    await finishSentences(speechService, 5);

    await pressButton('Back 15 seconds');

    expect(speechService.getCurrentText()).toMatch(/^Room 3 /);
  });

  test.each([0.75, 1.25])('continues the current sentence at %d× speed', async (rate) => {
    const { speechService } = await renderTourScreen();
    await finishSentences(speechService, 1);

    await selectOption(`${rate}×`);

    expect(speechService.queue).toMatchObject([{ text: 'Look up at the dome.', rate }]);
    expect(screen.getByRole('radio', { name: `${rate}×` })).toBeChecked();
  });

  test("does not change the default rate in Settings with a tour's speed", async () => {
    await renderTourScreen();
    await selectOption('1.25×');

    await goBack();
    await goBack();
    await pressButton('Settings');

    expect(screen.getByRole('radio', { name: '1×' })).toBeChecked();
  });

  test('pauses for a call or unplugged headphones', async () => {
    const { audioSessionService, speechService } = await renderTourScreen();

    await flushUpdates(audioSessionService.emitPause);

    expect(speechService.queue).toEqual([]);
    expect(getButton('Play')).toBeOnTheScreen();
  });

  test("pauses and resumes on VoiceOver's magic tap", async () => {
    await renderTourScreen();
    const [rootView] = screen.container.queryAll(({ props }) => props.onMagicTap);

    await fireEvent(rootView, 'magicTap');
    expect(getButton('Play')).toBeOnTheScreen();

    await fireEvent(rootView, 'magicTap');
    expect(getButton('Pause')).toBeOnTheScreen();
  });

  test('reports a failure of the speech engine, and Play tries the sentence again', async () => {
    const { speechService } = await renderTourScreen();

    await flushUpdates(speechService.failUtterance);
    expect(screen.getByText(/^The voice stopped working/)).toBeOnTheScreen();

    await pressButton('Play');
    expect(speechService.getCurrentText()).toBe('This is sample text.');
  });
});

describe('narration text', () => {
  /** Lays out a viewport of 500 points, with the second paragraph below it. Returns the `scrollTo` mock. */
  async function layOutNarration() {
    const paragraph = screen.getByText('Its center is open to the sky. Rain drains through the floor.');
    await fireEvent(paragraph, 'layout', { nativeEvent: { layout: { y: 900, height: 100 } } });
    const scrollView = paragraph.parent.parent;
    await fireEvent(scrollView, 'layout', { nativeEvent: { layout: { y: 0, height: 500 } } });
    return jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  }

  test('highlights the sentence being spoken', async () => {
    const { speechService } = await renderTourScreen();
    expect(getHighlightedSentences()).toEqual(['This is sample text.']);

    await finishSentences(speechService, 2);

    expect(getHighlightedSentences()).toEqual(['Its center is open to the sky.']);
  });

  test('plays from a sentence that is pressed', async () => {
    const { speechService } = await renderTourScreen();

    await pressElement(screen.getByText('Rain drains through the floor.'));

    expect(speechService.queue).toMatchObject([{ text: 'Rain drains through the floor.' }]);
  });

  test('scrolls the highlight into view', async () => {
    const { speechService } = await renderTourScreen();
    const scrollTo = await layOutNarration();

    await finishSentences(speechService, 2);

    expect(scrollTo.mock.calls).toMatchObject([[{ y: 800 }]]);
  });

  test('does not scroll while a screen reader is on', async () => {
    const { screenReaderService, speechService } = await renderTourScreen();
    await flushUpdates(() => screenReaderService.setEnabled(true));
    const scrollTo = await layOutNarration();

    await finishSentences(speechService, 2);

    expect(scrollTo).not.toHaveBeenCalled();
  });
});

describe('reading mode', () => {
  async function listenWithoutVoice() {
    const services = await renderMapScreen(SAMPLE_TOWN);
    services.speechService.setVoiceLanguages(['de']);
    await listenToSight('Gate');
    return services;
  }

  test('shows the text with a notice, and speaks nothing', async () => {
    const { speechService } = await listenWithoutVoice();

    expect(screen.getByText(NO_VOICE_NOTICE)).toBeOnTheScreen();
    expect(screen.getByText('This is a sample story.')).toBeOnTheScreen();
    expect(speechService.utterances).toEqual([]);
  });

  test('says how to install a voice on this platform', async () => {
    await listenWithoutVoice();

    const expectedMenuItem = Platform.select({ ios: /Spoken Content/, android: /Text-to-speech output/ });
    expect(screen.getByText(/^To add a voice/)).toHaveTextContent(expectedMenuItem);
  });

  test('ends when the user returns from installing a voice', async () => {
    const { speechService } = await listenWithoutVoice();

    speechService.setVoiceLanguages(['en']);
    await activateApp();
    await pressButton('Play');

    expect(screen.queryByText(NO_VOICE_NOTICE)).toBeNull();
    expect(speechService.getCurrentText()).toBe('This is a sample story.');
  });
});

describe('mini-player', () => {
  async function leavePlayingTour() {
    const services = await renderTourScreen();
    await goBack();
    await goBack();
    return services;
  }

  test('pauses and resumes the tour from the map', async () => {
    const { speechService } = await leavePlayingTour();
    await finishSentences(speechService, 1);

    await pressButton('Pause');
    expect(speechService.getCurrentText()).toBeNull();

    await pressButton('Play');
    expect(speechService.getCurrentText()).toBe('Look up at the dome.');
  });

  test('opens the tour without restarting its sentence', async () => {
    const { speechService } = await leavePlayingTour();

    await pressButton('Pantheon Now playing');

    expect(screen.getByRole('heading', { name: 'Pantheon' })).toBeOnTheScreen();
    expect(speechService.utterances).toHaveLength(1);
  });

  test('disappears when playback is stopped', async () => {
    const { speechService } = await leavePlayingTour();

    await pressButton('Stop playing');

    expect(speechService.getCurrentText()).toBeNull();
    expect(queryButton('Stop playing')).toBeNull();
  });

  test('appears when a tour that the user left becomes ready', async () => {
    const { narrationService } = await renderMapScreen(SAMPLE_TOWN);
    narrationService.setBehavior({ delayMs: 5_000 });
    await listenToSight('Gate');
    await goBack();

    await advanceTime(5_000);

    expect(getButton('Gate Now playing')).toBeOnTheScreen();
  });

  test('does not render the map again when a sentence advances', async () => {
    const { speechService } = await leavePlayingTour();
    TestSightMap.mockClear();

    await finishSentences(speechService, 3);

    expect(speechService.getCurrentText()).toBe('Rain drains through the floor.');
    expect(TestSightMap).toHaveBeenCalledTimes(0);
  });
});
