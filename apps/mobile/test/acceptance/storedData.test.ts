import { screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { createReadyTour, createStopTour } from '../../dev/fixtures/tours';
import { createOnboardedServices } from '../support/app/createOnboardedServices';
import { getTextContent, getTexts } from '../support/app/getTexts';
import {
  enterQuestion,
  finishSentences,
  getButton,
  goBack,
  listenToSight,
  openHistoryItem,
  pressButton,
  selectOption,
  submitQuestion,
} from '../support/app/interactions';
import { getMarkerLabels } from '../support/app/mapInteractions';
import { renderApp, renderMapScreen, renderTourScreen, restartApp } from '../support/app/renderApp';
import { GATE, SAMPLE_TOWN, TOWER } from '../support/app/sampleTown';
import { advanceTime, flushUpdates } from '../support/app/timers';

const DAY_MS = 24 * 60 * 60 * 1_000;

describe.each([3, 365])('opened offline %d days later', (dayCount) => {
  const restartOptions = { isOnline: false, elapsedMs: dayCount * DAY_MS };

  test('has the tours and their follow-ups', async () => {
    const services = await renderMapScreen(SAMPLE_TOWN);
    await listenToSight('Gate');
    await submitQuestion('Who built it?');

    await restartApp(services, restartOptions);
    await openHistoryItem('Gate');

    expect(screen.getByText('This is a sample story.')).toBeOnTheScreen();
    expect(screen.getByText(/^This is a sample answer/)).toBeOnTheScreen();
  });

  test('has the settings', async () => {
    const services = await renderMapScreen();
    await pressButton('Settings');
    for (const optionName of ['Short', '1.25×', 'Miles']) await selectOption(optionName);

    await restartApp(services, restartOptions);
    await pressButton('Settings');

    expect(screen.getAllByRole('radio', { checked: true }).map(getTextContent)).toEqual([
      'Short',
      '1.25×',
      'Miles',
    ]);
  });

  test('has the saved sights, even without a position', async () => {
    const services = await renderMapScreen(SAMPLE_TOWN);
    services.locationService.setState({ fix: null });

    await restartApp(services, restartOptions);

    expect(getMarkerLabels()).toEqual(['Gate', 'Palace', 'Tower']);
  });
});

describe('after the app was killed', () => {
  test('resumes at the sentence that was being spoken', async () => {
    const services = await renderTourScreen();
    await finishSentences(services.speechService, 2);

    const { speechService } = await restartApp(services);
    await openHistoryItem('Pantheon');

    expect(speechService.getCurrentText()).toBe('Its center is open to the sky.');
  });

  test('shows a tour that was generating as failed, with Retry', async () => {
    const services = await renderMapScreen(SAMPLE_TOWN);
    services.narrationService.setBehavior({ delayMs: 5_000 });
    await listenToSight('Gate');

    await restartApp(services);
    await openHistoryItem('Gate');

    expect(screen.getByText("Couldn't prepare the story. Try again")).toBeOnTheScreen();
    expect(getButton('Retry')).toBeEnabled();
  });

  test('shows a question that was pending as failed, with Retry, and enables Send', async () => {
    const services = await renderTourScreen();
    services.narrationService.setBehavior({ delayMs: 5_000 });
    await submitQuestion('Who built it?');

    await restartApp(services);
    await openHistoryItem('Pantheon');
    await enterQuestion('When?');

    expect(screen.getByText('Who built it?')).toBeOnTheScreen();
    expect(getButton('Retry')).toBeEnabled();
    expect(getButton('Send')).toBeEnabled();
  });
});

describe('storage failures', () => {
  test('lists the other tours when one record is corrupt', async () => {
    const services = await createOnboardedServices({ tours: [createStopTour(GATE), createStopTour(TOWER)] });
    services.storageService.items.set('tour:v1:tour-Gate', '{"id":');
    await renderApp(services);

    await pressButton('History');

    expect(getTexts(/^(Gate|Tower)$/)).toEqual(['Tower']);
  });

  test('says that saving failed when storage is full, and still plays the tour', async () => {
    const { speechService, storageService } = await renderMapScreen(SAMPLE_TOWN);
    storageService.setFull(true);

    await listenToSight('Gate');

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(speechService.getCurrentText()).toBe('This is a sample story.');
  });

  test('says that saving failed when the sights of an area do not fit', async () => {
    const services = await createOnboardedServices(SAMPLE_TOWN);
    services.storageService.setFull(true);

    await renderApp(services);

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  });

  test('saves the tour on Retry once there is space', async () => {
    const services = await renderMapScreen(SAMPLE_TOWN);
    services.storageService.setFull(true);
    await listenToSight('Gate');
    services.storageService.setFull(false);

    await pressButton('Retry');
    await restartApp(services);
    await openHistoryItem('Gate');

    expect(screen.getByText('This is a sample story.')).toBeOnTheScreen();
  });
});

describe('"Delete all data"', () => {
  async function deleteAllData() {
    await pressButton('Settings');
    await pressButton('Delete all data');
  }

  test('removes every record, saved sight and photo, and stops speech', async () => {
    const { photoFileService, speechService, storageService } = await renderMapScreen(SAMPLE_TOWN);
    await listenToSight('Gate');
    await goBack();

    await deleteAllData();

    expect([...storageService.items.keys(), ...photoFileService.files.keys()]).toEqual([]);
    expect(speechService.getCurrentText()).toBeNull();
  });

  test('leaves storage empty after a pending narration arrives', async () => {
    const { narrationService, photoFileService, storageService } = await renderMapScreen(SAMPLE_TOWN);
    narrationService.setBehavior({ delayMs: 5_000 });
    await listenToSight('Gate');
    await goBack();

    await deleteAllData();
    await advanceTime(5_000);

    expect([...storageService.items.keys(), ...photoFileService.files.keys()]).toEqual([]);
  });

  test('leaves storage empty after pending sights arrive', async () => {
    const services = await createOnboardedServices(SAMPLE_TOWN);
    services.placesService.setBehavior({ delayMs: 5_000 });
    await renderApp(services);

    await deleteAllData();
    await advanceTime(5_000);

    expect([...services.storageService.items.keys()]).toEqual([]);
  });

  test('leaves storage empty when deleting the photos takes longer than a place query', async () => {
    const { photoFileService, storageService } = await renderMapScreen(SAMPLE_TOWN);
    jest.spyOn(photoFileService, 'deleteAllPhotos').mockImplementation(() => delay(1_000));

    await deleteAllData();
    await advanceTime(1_000);

    expect([...storageService.items.keys()]).toEqual([]);
  });

  test('leaves no saved sights on the map', async () => {
    const { networkService } = await renderMapScreen(SAMPLE_TOWN);
    await deleteAllData();
    await flushUpdates(() => networkService.setOnline(false));

    await pressButton('Continue');
    await pressButton('Allow');

    expect(screen.getByText('Offline – showing saved sights')).toBeOnTheScreen();
    expect(getMarkerLabels()).toEqual([]);
  });

  test('deletes nothing when the confirmation is cancelled', async () => {
    const { systemService } = await renderMapScreen({ tours: [createReadyTour()] });
    systemService.setConfirmationResult(false);

    await deleteAllData();
    await goBack();
    await pressButton('History');

    expect(screen.getByText('Pantheon')).toBeOnTheScreen();
  });

  test('says that it failed when storage rejects', async () => {
    const { storageService } = await renderMapScreen();
    jest.spyOn(storageService, 'multiRemove').mockRejectedValue(new Error('disk I/O error'));

    await deleteAllData();

    expect(screen.getByText(/^Couldn't delete everything/)).toBeOnTheScreen();
  });
});
