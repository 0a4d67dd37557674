import { screen, userEvent } from '@testing-library/react-native';
import { createAnsweredFollowUp, createReadyTour } from '../../../dev/fixtures/tours';
import { getTexts } from '../../support/app/getTexts';
import {
  getButton,
  goBack,
  listenToSight,
  openHistoryItem,
  performAccessibilityAction,
  pressButton,
  pressLink,
  queryButton,
} from '../../support/app/interactions';
import { renderMapScreen, renderTourScreen, restartApp } from '../../support/app/renderApp';
import { GATE, SAMPLE_TOWN } from '../../support/app/sampleTown';
import { advanceTime, flushUpdates } from '../../support/app/timers';

describe('generation', () => {
  test('sends the name, category, coordinates, address, language and word target', async () => {
    const { narrationService } = await renderMapScreen();

    await listenToSight('Pantheon');

    const [{ system, user }] = narrationService.requests;
    expect(user).toMatch(/Pantheon.*landmark.*41\.8986, 12\.4769.*Piazza della Rotonda, Rome/s);
    expect(system).toMatch(/English.*300 words/s);
  });

  test('offers no Play, Share or Send before the tour is ready', async () => {
    const { narrationService } = await renderMapScreen(SAMPLE_TOWN);
    narrationService.setBehavior({ delayMs: 5_000 });

    await listenToSight('Gate');

    expect(screen.queryAllByRole('button', { name: /^(Play|Share|Send)$/ })).toHaveLength(0);
  });

  test('fails 30 s after "Listen", counting the time for details', async () => {
    const { narrationService, placesService } = await renderMapScreen(SAMPLE_TOWN);
    placesService.setBehavior({ delayMs: 5_000 });
    narrationService.setBehavior({ delayMs: Infinity });
    await listenToSight('Gate');

    await advanceTime(29_500);
    expect(screen.getByText('Preparing your story…')).toBeOnTheScreen();

    await advanceTime(500);
    expect(screen.getByText("Couldn't prepare the story. Try again")).toBeOnTheScreen();
  });

  test('says "Service busy, try again" when the backend refuses the request', async () => {
    const { narrationService } = await renderMapScreen(SAMPLE_TOWN);
    narrationService.setBehavior({ failure: 'busy' });

    await listenToSight('Gate');

    expect(screen.getByText('Service busy, try again')).toBeOnTheScreen();
  });

  test('disables Retry while the connection is lost', async () => {
    const { narrationService, networkService } = await renderMapScreen(SAMPLE_TOWN);
    narrationService.setBehavior({ delayMs: 5_000 });
    await listenToSight('Gate');

    await flushUpdates(() => networkService.setOnline(false));
    await advanceTime(5_000);
    expect(screen.getByText("You're offline.")).toBeOnTheScreen();
    expect(getButton('Retry')).toBeDisabled();

    await flushUpdates(() => networkService.setOnline(true));
    expect(getButton('Retry')).toBeEnabled();
  });

  test('shows and speaks plain text when the model sends markup', async () => {
    const { narrationService, speechService } = await renderMapScreen(SAMPLE_TOWN);
    narrationService.setText('Look at the **bronze** doors.');

    await listenToSight('Gate');

    expect(screen.getByText('Look at the bronze doors.')).toBeOnTheScreen();
    expect(speechService.getCurrentText()).toBe('Look at the bronze doors.');
  });

  test('"Retell in <language>" tells a stored tour in the language of Settings', async () => {
    const { speechService } = await renderTourScreen(
      createReadyTour({ language: 'de', narration: 'Schau hin.' }),
    );

    await pressButton('Retell in English');

    expect(speechService.utterances).toMatchObject([
      { text: 'Schau hin.', language: 'de' },
      { text: 'This is a sample story.', language: 'en' },
    ]);
    expect(queryButton('Retell in English')).toBeNull();
  });

  test('"Write a new story" shows a new tour, and keeps the old one in History', async () => {
    await renderTourScreen();

    await pressButton('Write a new story');
    expect(screen.getByText('This is a sample story.')).toBeOnTheScreen();

    await goBack();
    expect(getTexts(/2027/)).toEqual([
      expect.stringMatching(/^January 7/),
      expect.stringMatching(/^January 5/),
    ]);
  });
});

describe('sources and photo', () => {
  test('keeps each source with its credit and link, also offline after a restart', async () => {
    const services = await renderMapScreen(SAMPLE_TOWN);
    await listenToSight('Gate');
    const { systemService } = await restartApp(services, { isOnline: false });
    await openHistoryItem('Gate');

    await pressLink('Gate (sample source) Wikipedia contributors, CC BY-SA 4.0');

    expect(systemService.calls.openedUrls).toEqual(['https://example.org/sample-source']);
  });

  test('shows the photo, also offline after a restart', async () => {
    const services = await renderMapScreen(SAMPLE_TOWN);
    await listenToSight('Gate');
    await restartApp(services, { isOnline: false });

    await openHistoryItem('Gate');

    const image = screen.getByRole('img', { name: 'Photo of Gate' });
    expect(image.props.source.uri).toMatch(/^data:image\//);
  });

  test('says that a story was written without an article, which also holds with Wikimedia turned off', async () => {
    await renderMapScreen();

    await listenToSight('Plaque to Ludovico Ariosto');

    expect(screen.getByText(/^This story was written without an article/)).toBeOnTheScreen();
  });

  test('says that sources were unreachable, and "Write a new story" uses them once they are back', async () => {
    const { placesService } = await renderMapScreen(SAMPLE_TOWN);
    placesService.setDetails(GATE.id, { sources: [], isPartial: true });
    await listenToSight('Gate');
    expect(screen.getByText(/^Sources couldn't be reached/)).toBeOnTheScreen();
    placesService.setDetails(GATE.id, {});

    await pressButton('Write a new story');

    expect(screen.getByText('Gate (sample source)')).toBeOnTheScreen();
  });

  test('shows the AI notice until it is dismissed, and not after a restart', async () => {
    const services = await renderTourScreen(createReadyTour(), { settings: { hasDismissedAiNotice: false } });
    expect(screen.getByText(/written by AI.*questions are sent to the AI provider/)).toBeOnTheScreen();

    await pressButton('Got it');
    await restartApp(services);
    await openHistoryItem('Pantheon');

    expect(screen.queryByText(/written by AI/)).toBeNull();
  });
});

describe('sharing', () => {
  test('includes the sources', async () => {
    const { systemService } = await renderTourScreen();

    await pressButton('Share');

    expect(systemService.calls.shares[0].message).toContain(
      'Pantheon, Rome (Wikipedia contributors, CC BY-SA 4.0) https://en.wikipedia.org/wiki/Pantheon,_Rome',
    );
  });

  test('shares one paragraph with the sight name on a long press', async () => {
    const { systemService } = await renderTourScreen();

    await userEvent.longPress(screen.getByText('Look up at the dome.'));

    expect(systemService.calls.shares[0].message).toContain(
      'Pantheon\n\nThis is sample text. Look up at the dome.\n\nSources',
    );
  });

  test('shares one paragraph through an accessibility action', async () => {
    const { systemService } = await renderTourScreen();

    await performAccessibilityAction(screen.getByText('This is sample text. Look up at the dome.'), 'share');

    expect(systemService.calls.shares[0].message).toContain(
      'Pantheon\n\nThis is sample text. Look up at the dome.\n\nSources',
    );
  });

  test('shares an answer with its question and the sight name on a long press', async () => {
    const { systemService } = await renderTourScreen(
      createReadyTour({ followUps: [createAnsweredFollowUp()] }),
    );

    await userEvent.longPress(screen.getByText('This is a sample answer.'));

    expect(systemService.calls.shares[0].message).toContain(
      'Pantheon\n\nWho built it?\nThis is a sample answer.',
    );
  });
});
