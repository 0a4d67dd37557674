import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { createAnsweredFollowUp, createReadyTour, createStopTour } from '../../dev/fixtures/tours';
import { getTexts } from '../support/app/getTexts';
import {
  getButton,
  goBack,
  listenToSight,
  performAccessibilityAction,
  pressButton,
  pressRow,
  queryButton,
} from '../support/app/interactions';
import { renderMapScreen, restartApp } from '../support/app/renderApp';
import { DOWNLOADED_WALK, GATE, SAMPLE_TOWN, TOWER } from '../support/app/sampleTown';
import { flushUpdates } from '../support/app/timers';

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
