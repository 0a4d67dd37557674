import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createReadyTour, createStopTour } from '../../dev/fixtures/tours';
import { createSightAt } from '../../dev/fixtures/walks';
import { getTexts } from '../support/app/getTexts';
import {
  changeLanguage,
  enterQuestion,
  finishSentences,
  getButton,
  goBack,
  listenToSight,
  openHistoryItem,
  pressButton,
  pressRow,
  submitQuestion,
  typeSearchText,
} from '../support/app/interactions';
import { getMapProps, getMarkerLabels, pressMarker } from '../support/app/mapInteractions';
import { renderApp, renderMapScreen, renderTourScreen, restartApp } from '../support/app/renderApp';
import { GATE, PALACE, SAMPLE_TOWN, TOWER } from '../support/app/sampleTown';
import { advanceTime } from '../support/app/timers';

test('1. Fresh install, device language French: French is preselected, and confirming shows the permission screen', async () => {
  await renderApp(createFakeServices({ languageTags: ['fr-FR'] }));
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Français');

  await pressButton('Continuer');

  expect(getButton('Autoriser')).toBeOnTheScreen();
  expect(getButton('Plus tard')).toBeOnTheScreen();
});

test('2. Location allowed, online: markers appear within 1,500 m, and the list is sorted by distance', async () => {
  const sightsAtBoundary = [createSightAt('Inside', [0, -1_490]), createSightAt('Outside', [-1_510, 0])];
  await renderMapScreen({ ...SAMPLE_TOWN, places: [...sightsAtBoundary, PALACE, GATE, TOWER] });
  expect(getMarkerLabels()).toEqual(['Gate', 'Inside', 'Palace', 'Tower']);

  await pressButton('List');

  expect(getTexts(/ k?m$/)).toEqual([
    'Monument · 200 m',
    'Landmark · 632 m',
    'Castle or palace · 1.2 km',
    'Landmark · 1.5 km',
  ]);
});

test('3. Location denied: searching for "Rome" centers the map there, and "Search this area" loads markers', async () => {
  const { placesService } = await renderApp(createFakeServices({ location: { promptResult: 'denied' } }));
  await pressButton('Continue');
  await pressButton('Allow');

  await typeSearchText('Rome');
  await pressRow('Rome');
  expect(getMapProps().targetRegion).toMatchObject({ lat: 41.8933, lng: 12.4829 });

  await pressButton('Search this area');
  expect(placesService.requests.nearby.at(-1)).toMatchObject({ lat: 41.893, lng: 12.483 });
  expect(getMarkerLabels()).toContain('Colosseum');
});

test('4. Map with markers: "Listen" shows generating, then the narration appears and speech starts within 30 s', async () => {
  const { narrationService, speechService } = await renderMapScreen(SAMPLE_TOWN);
  narrationService.setBehavior({ delayMs: 29_000 });

  await pressMarker('Gate');
  await pressButton('Listen');
  expect(screen.getByText('Preparing your story…')).toBeOnTheScreen();

  await advanceTime(29_000);
  expect(screen.queryByText('Preparing your story…')).toBeNull();
  expect(screen.getByText('This is a sample story.')).toBeOnTheScreen();
  expect(speechService.getCurrentText()).toBe('This is a sample story.');
});

test('5. Playing tour: after pausing, leaving and reopening from History, playback resumes at the paused sentence', async () => {
  const { speechService } = await renderMapScreen(SAMPLE_TOWN);
  await listenToSight('Gate');
  await finishSentences(speechService, 2);

  await pressButton('Pause');
  await goBack();
  expect(speechService.getCurrentText()).toBeNull();

  await pressButton('History');
  await pressButton(/^Gate January 7, 2027/);
  expect(speechService.getCurrentText()).toBe(
    'A real story starts with what you can see from where you stand.',
  );
});

test('6. Ready tour: the answer appears in the thread and is read aloud, and Send is disabled until it arrives', async () => {
  const { narrationService, speechService } = await renderTourScreen();
  narrationService.setBehavior({ delayMs: 5_000 });
  narrationService.setText('Hadrian built it.');

  await submitQuestion('Who built it?');
  await enterQuestion('When?');
  expect(getButton('Send')).toBeDisabled();

  await advanceTime(5_000);
  expect(getTexts(/built it/)).toEqual(['Who built it?', 'Hadrian built it.']);
  expect(speechService.getCurrentText()).toBe('Hadrian built it.');
  expect(getButton('Send')).toBeEnabled();
});

test.each(['', ' \t\u3000 '])(
  '7. Empty or whitespace question (%j): nothing is sent, and Send stays disabled',
  async (question) => {
    const { narrationService } = await renderTourScreen();

    await submitQuestion(question);
    await fireEvent(screen.getByLabelText('Your question'), 'submitEditing');

    expect(narrationService.requests).toEqual([]);
    expect(getButton('Send')).toBeDisabled();
  },
);

test('8. Ready tour: Share opens the share sheet with the narration and the sight name', async () => {
  const { systemService } = await renderTourScreen(createReadyTour({ narration: 'Look up.\n\nLook down.' }));

  await pressButton('Share');

  expect(systemService.calls.shares).toEqual([
    { title: 'Pantheon', message: expect.stringContaining('Pantheon\n\nLook up.\n\nLook down.') },
  ]);
});

test('9. Language set to Japanese: the narration and follow-up answers of a new tour are in Japanese', async () => {
  const { speechService } = await renderMapScreen();
  await changeLanguage('日本語');
  await goBack();

  await pressMarker('スペイン階段');
  await pressButton('聴く');
  expect(screen.getByText('これはサンプルの物語です。')).toBeOnTheScreen();

  await enterQuestion('誰が造りましたか？', '質問');
  await pressButton('送信');
  expect(screen.getByText(/^これはサンプルの回答です。/)).toBeOnTheScreen();
  expect(speechService.utterances).toMatchObject([
    { text: 'これはサンプルの物語です。', language: 'ja' },
    { text: 'これはサンプルの回答です。', language: 'ja' },
  ]);
});

describe('10. Airplane mode with 2 saved tours', () => {
  async function renderOfflineApp() {
    const services = await renderMapScreen({
      ...SAMPLE_TOWN,
      tours: [createStopTour(GATE), createStopTour(TOWER)],
    });
    return restartApp(services, { isOnline: false });
  }

  test('both are listed in History and play with speech', async () => {
    const { speechService } = await renderOfflineApp();

    await openHistoryItem('Gate');
    expect(speechService.getCurrentText()).toBe('About Gate.');

    await goBack();
    await pressRow('Tower');
    expect(speechService.getCurrentText()).toBe('About Tower.');
  });

  test('"Listen" on a new sight shows the offline message', async () => {
    const { narrationService } = await renderOfflineApp();

    await pressMarker('Palace');
    await pressButton('Listen');

    expect(screen.getByText("You're offline.")).toBeOnTheScreen();
    expect(narrationService.requests).toEqual([]);
  });
});

test('11. Generation service returns an error: the tour shows failed, and Retry produces a ready tour once it is restored', async () => {
  const { narrationService } = await renderMapScreen(SAMPLE_TOWN);
  narrationService.setBehavior({ failure: 'failed' });

  await listenToSight('Gate');
  expect(screen.getByText("Couldn't prepare the story. Try again")).toBeOnTheScreen();

  narrationService.setBehavior({});
  await pressButton('Retry');
  expect(screen.getByText('This is a sample story.')).toBeOnTheScreen();
});

test('12. Tours exist: "Delete all data" shows the Language screen, and History is empty', async () => {
  const { systemService } = await renderMapScreen({ tours: [createReadyTour()] });

  await pressButton('Settings');
  await pressButton('Delete all data');
  expect(systemService.calls.confirmations).toMatchObject([{ title: 'Delete all data?' }]);
  expect(screen.getByRole('heading', { name: 'Choose your language' })).toBeOnTheScreen();

  await pressButton('Continue');
  await pressButton('Not now');
  await pressButton('History');
  expect(screen.getByText('Your tours will appear here.')).toBeOnTheScreen();
});
