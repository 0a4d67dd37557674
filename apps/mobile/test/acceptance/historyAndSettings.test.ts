import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createAnsweredFollowUp, createReadyTour } from '../../dev/fixtures/tours';
import { getTextContent, getTexts } from '../support/app/getTexts';
import {
  getButton,
  goBack,
  listenToSight,
  performAccessibilityAction,
  pressButton,
  pressLink,
  pressRow,
  queryButton,
  selectOption,
} from '../support/app/interactions';
import { renderApp, renderMapScreen, restartApp } from '../support/app/renderApp';
import { DOWNLOADED_WALK, GATE, SAMPLE_TOWN, TOWER } from '../support/app/sampleTown';
import { flushUpdates } from '../support/app/timers';
import { createStopTour } from '../support/launchRuntime';

const TOURS = [
  createStopTour(GATE, { createdAt: '2027-01-03T12:00:00.000Z' }),
  createStopTour(TOWER, { createdAt: '2027-01-04T12:00:00.000Z' }),
];

function getListedSightNames() {
  return getTexts(/^(Gate|Tower)$/);
}

async function renderHistoryScreen(options) {
  const services = await renderMapScreen(options);
  await pressButton('History');
  return services;
}

describe('History', () => {
  test('lists tours newest first, with name, date, language and number of questions', async () => {
    const tours = [
      createStopTour(GATE, { createdAt: new Date('2026-12-24T23:30:00').toISOString(), language: 'de' }),
      createStopTour(TOWER, {
        createdAt: new Date('2027-01-04T00:30:00').toISOString(),
        followUps: [createAnsweredFollowUp()],
      }),
    ];

    await renderHistoryScreen({ tours });

    const [firstRow, secondRow] = screen.getAllByRole('button', { name: /question/ });
    expect(firstRow).toHaveAccessibleName('Tower January 4, 2027 12:30 AM English · Standard · 1 question');
    expect(secondRow).toHaveAccessibleName(
      'Gate December 24, 2026 11:30 PM Deutsch · Standard · 0 questions',
    );
  });

  test('opens a tour from its stored text, with no generation', async () => {
    const { narrationService } = await renderHistoryScreen({ tours: TOURS });

    await pressRow('Gate');

    expect(screen.getByText('About Gate.')).toBeOnTheScreen();
    expect(narrationService.requests).toEqual([]);
  });

  test('deletes a tour with the button that a swipe reveals', async () => {
    await renderHistoryScreen({ tours: TOURS });
    const [firstDeleteButton] = screen.getAllByText('Delete', { includeHiddenElements: true });

    // The swipe is a native gesture, and until it happens the button ignores touches.
    await flushUpdates(() => firstDeleteButton.parent.props.onClick({ nativeEvent: {} }));

    expect(getListedSightNames()).toEqual(['Gate']);
  });

  test('deletes a tour with an accessibility action, permanently', async () => {
    const services = await renderHistoryScreen({ tours: TOURS });

    await performAccessibilityAction(getButton(/^Gate/), 'delete');
    await restartApp(services);
    await pressButton('History');

    expect(getListedSightNames()).toEqual(['Tower']);
  });

  test('stops the speech and removes the photo file of a deleted tour', async () => {
    const { photoFileService, speechService } = await renderMapScreen(SAMPLE_TOWN);
    await listenToSight('Gate');
    await goBack();
    await pressButton('History');
    expect(photoFileService.files.size).toBe(1);

    await performAccessibilityAction(getButton(/^Gate January/), 'delete');

    expect(speechService.getCurrentText()).toBeNull();
    expect(photoFileService.files.size).toBe(0);
  });

  test('"Clear all" deletes tours and walks after a confirmation', async () => {
    await renderHistoryScreen(DOWNLOADED_WALK);

    await pressButton('Clear all');

    expect(screen.getByText('Your tours will appear here.')).toBeOnTheScreen();
    expect(queryButton('Clear all')).toBeNull();
  });

  test('"Clear all" deletes nothing when the confirmation is cancelled', async () => {
    const { systemService } = await renderHistoryScreen({ tours: TOURS });
    systemService.setConfirmationResult(false);

    await pressButton('Clear all');

    expect(getListedSightNames()).toEqual(['Tower', 'Gate']);
  });

  test('renders only the first rows of 1,000 tours', async () => {
    const tours = range(1_000).map((index) => createReadyTour({ id: `tour-${index}` }));

    await renderHistoryScreen({ tours });

    expect(screen.getAllByText('Pantheon').length).toBeLessThan(30);
  });
});

describe('Settings', () => {
  test('defaults to standard length, 1× and metric distances', async () => {
    await renderMapScreen();

    await pressButton('Settings');

    expect(screen.getAllByRole('radio', { checked: true }).map(getTextContent)).toEqual([
      'Standard',
      '1×',
      'Kilometres',
    ]);
  });

  async function changeSetting(optionName: string) {
    await pressButton('Settings');
    await selectOption(optionName);
    await goBack();
  }

  test('"Short" asks for about 150 words', async () => {
    const { narrationService } = await renderMapScreen(SAMPLE_TOWN);
    await changeSetting('Short');

    await listenToSight('Gate');

    expect(narrationService.requests[0].system).toContain('about 150 words');
  });

  test('applies the default speech rate to a new tour', async () => {
    const { speechService } = await renderMapScreen(SAMPLE_TOWN);
    await changeSetting('0.75×');

    await listenToSight('Gate');

    expect(speechService.queue).toMatchObject([{ rate: 0.75 }]);
  });

  test('"Miles" shows distances in feet and miles', async () => {
    await renderMapScreen(SAMPLE_TOWN);
    await changeSetting('Miles');

    await pressButton('List');

    expect(getTexts(/·/)).toEqual(['Monument · 656 ft', 'Landmark · 0.4 mi', 'Castle or palace · 0.7 mi']);
  });

  test('keeps the language of an existing tour, and offers to retell it in the new one', async () => {
    const { speechService } = await renderMapScreen({ tours: TOURS });
    await pressButton('Settings');
    await pressButton(/English/);
    await selectOption('Deutsch');
    await goBack();

    await pressButton('Verlauf');
    await pressRow('Gate');

    expect(speechService.queue).toMatchObject([{ text: 'About Gate.', language: 'en' }]);
    expect(getButton('Auf Deutsch erzählen')).toBeEnabled();
  });

  test('credits OpenStreetMap with a link on the About screen', async () => {
    const { systemService } = await renderMapScreen();
    await pressButton('Settings');
    await pressButton('About');

    await pressLink(/© OpenStreetMap contributors/);

    expect(systemService.calls.openedUrls).toEqual(['https://www.openstreetmap.org/copyright']);
  });
});

describe('first launch', () => {
  test('offers the 10 languages', async () => {
    await renderApp(createFakeServices());

    expect(screen.getAllByRole('radio').map(getTextContent).join(' ')).toBe(
      'English Español Français Deutsch Italiano Português Nederlands 中文 日本語 한국어',
    );
  });

  test.each([
    ['pt-BR', 'Português'],
    ['zh-Hant-TW', '中文'],
    ['de-CH', 'Deutsch'],
    ['sv-SE', 'English'],
  ])('with device language %s preselects %s', async (languageTag, expectedName) => {
    await renderApp(createFakeServices({ languageTags: [languageTag] }));

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(expectedName);
  });

  test('lists the preselected language first, where it needs no scrolling', async () => {
    await renderApp(createFakeServices({ languageTags: ['ko-KR'] }));

    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('한국어');
  });

  test('moves no row when another language is selected', async () => {
    await renderApp(createFakeServices({ languageTags: ['ko-KR'] }));

    await selectOption('Deutsch');

    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('한국어');
  });
});
