import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createReadyTour } from '../../dev/fixtures/tours';
import { createOnboardedServices } from '../support/app/createOnboardedServices';
import { findAccessibilityViolations } from '../support/app/findAccessibilityViolations';
import {
  getButton,
  listenToSight,
  openSightSheet,
  planWalk,
  pressButton,
  queryButton,
  submitQuestion,
  typeSearchText,
} from '../support/app/interactions';
import { renderApp, renderMapScreen, renderTourScreen } from '../support/app/renderApp';
import { DOWNLOADED_WALK, SAMPLE_TOWN } from '../support/app/sampleTown';
import { advanceTime, flushUpdates } from '../support/app/timers';
import { finishAllSpeech } from '../support/app/walkInteractions';

describe('each control has a role, a name and a 44-point target, and text can grow to 200%', () => {
  test.each([
    { view: 'Language', buttonNames: [] },
    { view: 'Location Permission', buttonNames: ['Continue'] },
    { view: 'the map without location', buttonNames: ['Continue', 'Not now', 'My location'] },
  ])('on $view', async ({ buttonNames }) => {
    await renderApp(createFakeServices());

    for (const buttonName of buttonNames) await pressButton(buttonName);

    expect(findAccessibilityViolations()).toEqual([]);
  });

  test.each([
    { view: 'the map', buttonNames: [] },
    { view: 'the list', buttonNames: ['List'] },
    { view: 'the sight sheet', buttonNames: ['List', /^Gate/] },
    { view: 'History', buttonNames: ['History'] },
    { view: 'Tour', buttonNames: ['History', /^Gate/, 'Write a new story', 'Tell it for a child'] },
    { view: 'Settings', buttonNames: ['Settings'] },
    { view: 'the language setting', buttonNames: ['Settings', /English/] },
    { view: 'About', buttonNames: ['Settings', 'About'] },
    { view: 'the walk options', buttonNames: ['Plan a walk'] },
    { view: 'a stored walk', buttonNames: ['History', /^Walk: /] },
    { view: 'a running walk', buttonNames: ['History', /^Walk: /, 'Start walk', 'Play now: Gate'] },
  ])('on $view', async ({ buttonNames }) => {
    await renderMapScreen({ ...DOWNLOADED_WALK, settings: { hasDismissedAiNotice: false } });

    for (const buttonName of buttonNames) await pressButton(buttonName);

    expect(findAccessibilityViolations()).toEqual([]);
  });

  test('on search results', async () => {
    await renderMapScreen();

    await typeSearchText('Rome');

    expect(findAccessibilityViolations()).toEqual([]);
  });

  test('on a failed tour', async () => {
    const { narrationService } = await renderMapScreen(SAMPLE_TOWN);
    narrationService.setBehavior({ failure: 'failed' });

    await listenToSight('Gate');

    expect(findAccessibilityViolations()).toEqual([]);
  });

  test('on a walk plan', async () => {
    await renderMapScreen(SAMPLE_TOWN);

    await planWalk('One way');

    expect(findAccessibilityViolations()).toEqual([]);
  });
});

describe('with a screen reader', () => {
  async function renderWithScreenReader() {
    const services = await createOnboardedServices(SAMPLE_TOWN);
    services.screenReaderService.setEnabled(true);
    return renderApp(services);
  }

  test('announces that sights failed to load, each time', async () => {
    const { placesService, screenReaderService } = await renderWithScreenReader();
    placesService.setBehavior({ failure: 'failed', delayMs: 100 });

    for (const buttonName of ['Refresh', 'Retry']) {
      await pressButton(buttonName);
      await advanceTime(100);
    }

    expect(screenReaderService.announcements.filter((text) => text === "Couldn't load sights")).toHaveLength(
      2,
    );
  });

  test('announces a generation and its failure', async () => {
    const { narrationService, screenReaderService, speechService } = await renderWithScreenReader();
    narrationService.setBehavior({ failure: 'failed', delayMs: 1_000 });

    await listenToSight('Gate');
    await advanceTime(1_000);
    await finishAllSpeech({ speechService });

    expect(screenReaderService.announcements.slice(-2)).toEqual([
      'Preparing your story…',
      "Couldn't prepare the story. Try again",
    ]);
  });

  test('announces an answer that no voice will speak', async () => {
    const { narrationService, screenReaderService, speechService } = await renderWithScreenReader();
    speechService.setVoiceLanguages([]);
    await listenToSight('Gate');
    narrationService.setBehavior({ delayMs: 1_000 });
    narrationService.setText('Hadrian built it.');

    await submitQuestion('Who built it?');
    await advanceTime(1_000);

    expect(screenReaderService.announcements.at(-1)).toBe('Hadrian built it.');
  });

  test('announces nothing while speech plays, and an error once it pauses', async () => {
    const { narrationService, screenReaderService } = await renderWithScreenReader();
    await listenToSight('Gate');
    const announceText = jest.spyOn(screenReaderService, 'announceText');
    narrationService.setBehavior({ failure: 'failed', delayMs: 1_000 });

    await submitQuestion('Who built it?');
    await advanceTime(1_000);
    expect(announceText).not.toHaveBeenCalled();

    await pressButton('Pause');
    expect(announceText.mock.calls).toEqual([["Couldn't get an answer."]]);
  });

  test('announces nothing from a screen that is covered', async () => {
    const { networkService, screenReaderService } = await renderWithScreenReader();
    await pressButton('Settings');

    await flushUpdates(() => networkService.setOnline(false));

    expect(screenReaderService.announcements).not.toContain('Offline – showing saved sights');
  });

  test('announces the sight whose sheet opens', async () => {
    const { screenReaderService } = await renderWithScreenReader();

    await openSightSheet('Gate');

    expect(screenReaderService.announcements.at(-1)).toBe('Gate');
  });

  test('hides the controls behind the sight sheet', async () => {
    await renderWithScreenReader();

    await openSightSheet('Gate');

    expect(getButton('Listen')).toBeOnTheScreen();
    expect(queryButton('Settings')).toBeNull();
  });

  test("marks the narration with the tour's language", async () => {
    await renderTourScreen(createReadyTour({ language: 'de', narration: 'Schau hin. Hör zu.' }));

    expect(screen.getByText('Schau hin. Hör zu.')).toHaveProp('accessibilityLanguage', 'de');
  });
});
