import { screen } from '@testing-library/react-native';
import { createSampleSource } from '../../../dev/fixtures/sights';
import { createAnsweredFollowUp, createStopTour } from '../../../dev/fixtures/tours';
import { getTexts } from '../../support/app/getTexts';
import {
  changeLanguage,
  getButton,
  goBack,
  listenToSight,
  openSightSheet,
  pressButton,
  submitQuestion,
} from '../../support/app/interactions';
import { renderMapScreen, renderTourScreen } from '../../support/app/renderApp';
import { GATE, SAMPLE_TOWN } from '../../support/app/sampleTown';
import { advanceTime, flushUpdates } from '../../support/app/timers';

const JAPANESE_GATE = { ...GATE, name: '雷門' };
const JAPANESE_TOUR = createStopTour(JAPANESE_GATE, { language: 'ja', narration: '見てください。' });

describe('a narration that the backend has stored', () => {
  async function renderWithStoredNarration() {
    const services = await renderMapScreen(SAMPLE_TOWN);
    services.placesService.setDetails(GATE.id, { narration: 'A stored story.' });
    return services;
  }

  test.each([0, 5_000])('plays with no generation after %d ms on the sheet', async (sheetDurationMs) => {
    const { narrationService, speechService } = await renderWithStoredNarration();
    await openSightSheet('Gate');
    await advanceTime(sheetDurationMs);

    await pressButton('Listen');

    expect(speechService.getCurrentText()).toBe('A stored story.');
    expect(narrationService.requests).toEqual([]);
  });

  test('is requested in the length of Settings', async () => {
    const { placesService } = await renderMapScreen({
      ...SAMPLE_TOWN,
      settings: { narrationLength: 'short' },
    });

    await listenToSight('Gate');

    expect(placesService.requests.details).toEqual([
      { id: GATE.id, language: 'en', narrationLength: 'short' },
    ]);
  });

  test('is sent to the model with a question', async () => {
    const { narrationService } = await renderWithStoredNarration();
    await listenToSight('Gate');

    await submitQuestion('Why?');

    expect(narrationService.requests[0].user).toContain('A stored story.');
  });

  test('is not what "Write a new story" gives', async () => {
    const { speechService } = await renderWithStoredNarration();
    await listenToSight('Gate');

    await pressButton('Write a new story');

    expect(speechService.getCurrentText()).toBe('This is a sample story.');
  });

  test('is not what the retry of a new story gives', async () => {
    const { narrationService, speechService } = await renderWithStoredNarration();
    await listenToSight('Gate');
    narrationService.setBehavior({ failure: 'failed' });
    await pressButton('Write a new story');
    narrationService.setBehavior({});

    await pressButton('Retry');

    expect(speechService.getCurrentText()).toBe('This is a sample story.');
  });
});

test('a sentence with a year that the sources lack is not kept', async () => {
  const { narrationService, placesService } = await renderMapScreen(SAMPLE_TOWN);
  placesService.setDetails(GATE.id, { sources: [createSampleSource({ text: 'It opened in 1791.' })] });
  narrationService.setText('The gate opened in 1791. It burned in 1850. Look up at the four horses.');

  await listenToSight('Gate');

  expect(screen.getByText('The gate opened in 1791. Look up at the four horses.')).toBeOnTheScreen();
});

describe("the sight's name follows the language", () => {
  describe('"Retell in English" uses it', () => {
    async function retellInEnglish() {
      const services = await renderTourScreen(JAPANESE_TOUR, SAMPLE_TOWN);
      await pressButton('Retell in English');
      return services;
    }

    test('in the title', async () => {
      await retellInEnglish();

      expect(screen.getByRole('heading', { name: 'Gate' })).toBeOnTheScreen();
    });

    test('in the prompt', async () => {
      const { narrationService } = await retellInEnglish();

      expect(narrationService.requests[0].user).not.toContain('雷門');
    });

    test('in the share text', async () => {
      const { systemService } = await retellInEnglish();

      await pressButton('Share');

      expect(systemService.calls.shares[0].message).toMatch(/^Gate\n/);
    });

    test('in History', async () => {
      await retellInEnglish();

      await goBack();

      expect(getButton(/^Gate January 7/)).toBeOnTheScreen();
    });
  });

  test('"Retell in English" shows it while the story is being prepared', async () => {
    const { narrationService } = await renderTourScreen(JAPANESE_TOUR, SAMPLE_TOWN);
    narrationService.setBehavior({ delayMs: 5_000 });

    await pressButton('Retell in English');

    expect(screen.getByRole('heading', { name: 'Gate' })).toBeOnTheScreen();
  });

  test('"Listen" uses it when the language changed while the sheet was open', async () => {
    const { placesService } = await renderMapScreen(SAMPLE_TOWN);
    await openSightSheet('Gate');
    placesService.setPlaces([{ ...GATE, name: 'Tor' }]);
    await changeLanguage('Deutsch');
    await goBack();

    await pressButton('Anhören');

    expect(screen.getByRole('heading', { name: 'Tor' })).toBeOnTheScreen();
  });
});

describe('"Write a new story"', () => {
  const tour = createStopTour(GATE, { followUps: [createAnsweredFollowUp({ tourId: 'tour-Gate' })] });

  test('asks for the length of Settings', async () => {
    const { narrationService } = await renderTourScreen(tour, {
      ...SAMPLE_TOWN,
      settings: { narrationLength: 'short' },
    });

    await pressButton('Write a new story');

    expect(narrationService.requests[0].system).toContain('150 words');
  });

  test('keeps the questions on the screen', async () => {
    const { speechService } = await renderTourScreen(tour, SAMPLE_TOWN);

    await pressButton('Write a new story');
    await pressButton('Read aloud');

    expect(screen.getByText('Who built it?')).toBeOnTheScreen();
    expect(speechService.getCurrentText()).toBe('This is a sample answer.');
  });

  test('marks the old row in History', async () => {
    await renderTourScreen(tour, SAMPLE_TOWN);

    await pressButton('Write a new story');
    await goBack();

    expect(getButton(/Earlier version/)).toHaveAccessibleName(/^Gate January 5/);
  });
});

describe('offline', () => {
  test('"Listen" plays the saved story of the other length', async () => {
    const { networkService, speechService } = await renderMapScreen({
      ...SAMPLE_TOWN,
      tours: [createStopTour(GATE)],
      settings: { narrationLength: 'short' },
    });
    await flushUpdates(() => networkService.setOnline(false));

    await listenToSight('Gate');

    expect(speechService.getCurrentText()).toBe('About Gate.');
  });

  test.each(['standard', 'short'])('"Retell in English" opens the saved %s story', async (length) => {
    const tours = [JAPANESE_TOUR, createStopTour(GATE, { length })];
    const { networkService } = await renderTourScreen(JAPANESE_TOUR, { tours });
    await flushUpdates(() => networkService.setOnline(false));

    await pressButton('Retell in English');

    expect(getTexts(/^About/)).toEqual(['About Gate.']);
  });

  test('"Retell in English" is disabled without a saved story', async () => {
    const { networkService } = await renderTourScreen(JAPANESE_TOUR);

    await flushUpdates(() => networkService.setOnline(false));

    expect(getButton('Retell in English')).toBeDisabled();
  });
});
