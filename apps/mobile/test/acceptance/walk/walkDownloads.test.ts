import { screen, within } from '@testing-library/react-native';
import { createStopTour } from '../../../dev/fixtures/tours';
import { createSamplePlan, createSightAt } from '../../../dev/fixtures/walks';
import { getTexts } from '../../support/app/getTexts';
import {
  getButton,
  goBack,
  openHistoryItem,
  performAccessibilityAction,
  pressButton,
  pressElement,
  submitQuestion,
} from '../../support/app/interactions';
import { renderMapScreen, renderWalkScreen, restartApp } from '../../support/app/renderApp';
import { GATE, PALACE, SAMPLE_TOWN, TOWER } from '../../support/app/sampleTown';
import { advanceTime } from '../../support/app/timers';

const OFFLINE_CLAIM = 'Downloaded. This walk works offline.';

function renderPlannedWalk() {
  return renderWalkScreen({ tours: [] });
}

async function renderDownloadedWalk() {
  const services = await renderPlannedWalk();
  await pressButton('Download walk');
  return services;
}

function getListedSightNames() {
  return screen
    .queryAllByRole('button', { name: /question/ })
    .map((row) => within(row).getByText(/^\w+$/).children[0]);
}

function getStoredSightNames({ items }) {
  return [...items]
    .filter(([key]) => key.startsWith('tour:'))
    .map(([, value]) => JSON.parse(value).sight.name)
    .sort();
}

describe('generation', () => {
  test('stored narrations need none', async () => {
    const { narrationService, placesService } = await renderPlannedWalk();
    for (const { id } of SAMPLE_TOWN.places) placesService.setDetails(id, { narration: 'A stored story.' });

    await pressButton('Download walk');

    expect(screen.getByText(OFFLINE_CLAIM)).toBeOnTheScreen();
    expect(narrationService.requests).toEqual([]);
  });

  test('failed details and a Retry give one generation and one tour per stop', async () => {
    const { narrationService, placesService, storageService } = await renderPlannedWalk();
    placesService.setBehavior({ failure: 'failed' });
    await pressButton('Download walk');
    placesService.setBehavior({});

    await pressButton('Retry');

    expect(narrationService.requests).toHaveLength(3);
    expect(getStoredSightNames(storageService)).toEqual(['Gate', 'Palace', 'Tower']);
  });

  test('Retry replaces an unopened story that was written while Wikipedia was down', async () => {
    const { placesService, storageService } = await renderPlannedWalk();
    placesService.setDetails(GATE.id, { sources: [], isPartial: true });
    await pressButton('Download walk');
    placesService.setDetails(GATE.id, {});

    await pressButton('Retry');

    expect(getStoredSightNames(storageService)).toEqual(['Gate', 'Palace', 'Tower']);
  });
});

describe("History and a walk's stories", () => {
  test('lists none after the download', async () => {
    await renderDownloadedWalk();

    await goBack();

    expect(getListedSightNames()).toEqual([]);
  });

  test('lists one that was opened', async () => {
    await renderDownloadedWalk();

    await pressElement(screen.getByText('Tower'));
    await goBack();
    await goBack();

    expect(getListedSightNames()).toEqual(['Tower']);
  });

  test('lists one that was played', async () => {
    await renderDownloadedWalk();

    await pressButton('Start walk');
    await pressButton('Play now: Gate');
    await goBack();

    expect(getListedSightNames()).toEqual(['Gate']);
  });

  describe('deleting one', () => {
    async function deleteStopTour() {
      const services = await renderDownloadedWalk();
      await pressElement(screen.getByText('Tower'));
      await submitQuestion('Who built it?');
      await goBack();
      await goBack();
      await performAccessibilityAction(getButton(/^Tower January/), 'delete');
      return services;
    }

    test('removes its row and its questions', async () => {
      const { storageService } = await deleteStopTour();

      expect(getListedSightNames()).toEqual([]);
      expect([...storageService.items.values()].join()).not.toContain('Who built it?');
    });

    test('stops its speech', async () => {
      const { speechService } = await deleteStopTour();

      expect(speechService.getCurrentText()).toBeNull();
    });

    test('leaves the walk complete', async () => {
      await restartApp(await deleteStopTour(), { isOnline: false });

      await openHistoryItem('Walk: Gate');

      expect(screen.getByText(OFFLINE_CLAIM)).toBeOnTheScreen();
    });
  });

  test('deleting a walk removes the unopened ones that no other walk uses', async () => {
    const well = createSightAt('Well', [0, 1_000]);
    const { storageService } = await renderMapScreen({
      walks: [createSamplePlan([GATE, PALACE, TOWER]), createSamplePlan([TOWER, well])],
      tours: [GATE, PALACE, TOWER].map((sight) => createStopTour(sight, { wasOpened: sight === PALACE })),
    });
    await pressButton('History');

    await performAccessibilityAction(getButton(/^Walk: Gate/), 'delete');

    expect(getStoredSightNames(storageService)).toEqual(['Palace', 'Tower']);
  });

  test('two walks from one point differ in language, length and download state', async () => {
    await renderMapScreen({
      walks: [
        createSamplePlan([GATE, TOWER]),
        createSamplePlan([GATE, TOWER], { language: 'de', narrationLength: 'short' }),
      ],
      tours: [createStopTour(GATE), createStopTour(TOWER)],
    });

    await pressButton('History');

    expect(getButton(/^Walk: Gate .* English · Standard Downloaded: 2 of 2/)).toBeOnTheScreen();
    expect(getButton(/^Walk: Gate .* Deutsch · Short Downloaded: 0 of 2/)).toBeOnTheScreen();
  });
});

describe('with storage full', () => {
  async function downloadToFullStorage() {
    const services = await renderPlannedWalk();
    services.storageService.setFull(true);
    await pressButton('Download walk');
    return services;
  }

  test('does not claim that the walk works offline', async () => {
    await downloadToFullStorage();

    expect(getTexts(/works offline|Not saved/)).toEqual(['Not saved on this phone yet.']);
  });

  test('stores the walk by itself once there is space', async () => {
    const services = await downloadToFullStorage();

    services.storageService.setFull(false);
    await advanceTime(3_000);
    await restartApp(services, { isOnline: false });
    await openHistoryItem('Walk: Gate');

    expect(screen.getByText(OFFLINE_CLAIM)).toBeOnTheScreen();
  });
});
