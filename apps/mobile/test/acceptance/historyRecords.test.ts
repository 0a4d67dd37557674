import { screen } from '@testing-library/react-native';
import { delay, range } from 'es-toolkit';
import { SAMPLE_PHOTO } from '../../dev/fakes/sampleDetails';
import { createAnsweredFollowUp, createReadyTour, createStopTour } from '../../dev/fixtures/tours';
import { createOnboardedServices } from '../support/app/createOnboardedServices';
import {
  getButton,
  goBack,
  performAccessibilityAction,
  pressButton,
  submitQuestion,
} from '../support/app/interactions';
import { renderApp, renderMapScreen, renderTourScreen, restartApp } from '../support/app/renderApp';
import { DOWNLOADED_WALK, GATE, SAMPLE_TOWN, TOWER } from '../support/app/sampleTown';
import { advanceTime } from '../support/app/timers';

const READ_FAILURE = /^Some saved items couldn't be opened/;

async function renderWithTruncatedRecord(key) {
  const services = await createOnboardedServices();
  services.storageService.items.set(key, '{"id":');
  return renderApp(services);
}

describe('an unreadable record', () => {
  test.each(['tour:v1:a', 'walk:v1:a', 'settings:v1:current'])(
    '%s is reported when truncated',
    async (key) => {
      await renderWithTruncatedRecord(key);

      expect(screen.getByText(READ_FAILURE)).toBeOnTheScreen();
    },
  );

  test('is not reported again once the notice is dismissed', async () => {
    const services = await renderWithTruncatedRecord('tour:v1:a');

    await pressButton('Got it');
    await restartApp(services);

    expect(screen.queryByText(READ_FAILURE)).toBeNull();
  });

  test("is reported although another record's notice was dismissed", async () => {
    const services = await renderWithTruncatedRecord('tour:v1:a');
    await pressButton('Got it');
    services.storageService.items.set('tour:v1:b', '');

    await restartApp(services);

    expect(screen.getByText(READ_FAILURE)).toBeOnTheScreen();
  });

  test('that storage refuses to read has a notice that can be dismissed', async () => {
    const services = await createOnboardedServices();
    jest.spyOn(services.storageService, 'getAllKeys').mockRejectedValue(new Error('I/O error'));
    await renderApp(services);

    await pressButton('Got it');

    expect(screen.queryByText(READ_FAILURE)).toBeNull();
  });

  test('is reported again when it has been readable in between', async () => {
    const services = await renderWithTruncatedRecord('settings:v1:current');
    await pressButton('Got it');
    await pressButton('Continue');
    const restartedServices = await restartApp(services);
    services.storageService.items.set('settings:v1:current', '');

    await restartApp(restartedServices);

    expect(screen.getByText(READ_FAILURE)).toBeOnTheScreen();
  });
});

describe('an invalid follow-up', () => {
  const tour = createStopTour(GATE, {
    followUps: [{ question: 'How old is it?' }, createAnsweredFollowUp()],
  });

  test('hides neither its tour nor the other follow-ups', async () => {
    await renderTourScreen(tour);

    expect(screen.getByText('Who built it?')).toBeOnTheScreen();
  });

  test('is reported', async () => {
    await renderMapScreen({ tours: [tour] });

    expect(screen.getByText(READ_FAILURE)).toBeOnTheScreen();
  });

  test('stays in storage when its tour is written', async () => {
    const { storageService } = await renderTourScreen(tour);

    await submitQuestion('Why?');

    expect(storageService.items.get('tour:v1:tour-Gate')).toMatch(/Why\?.*How old is it\?/);
  });

  test('is deleted with the other questions of a tour that a walk keeps', async () => {
    const { storageService } = await renderMapScreen({ ...DOWNLOADED_WALK, tours: [tour] });
    await pressButton('History');

    await performAccessibilityAction(getButton(/^Gate January/), 'delete');

    expect(storageService.items.get('tour:v1:tour-Gate')).not.toContain('How old is it?');
  });
});

describe('"Clear all"', () => {
  async function clearHistory() {
    await pressButton('History');
    await pressButton('Clear all');
  }

  test('has removed 1,000 tours 3 s later, when each call to storage takes 10 ms', async () => {
    const tours = range(1_000).map((index) => createReadyTour({ id: `tour-${index}` }));
    const services = await renderMapScreen({ tours });
    for (const name of ['removeItem', 'multiRemove']) {
      const removeKeys = services.storageService[name];
      services.storageService[name] = (keys) => delay(10).then(() => removeKeys(keys));
    }

    await clearHistory();
    await advanceTime(3_000);
    await restartApp(services);
    await pressButton('History');

    expect(screen.getByText('Your tours will appear here.')).toBeOnTheScreen();
  });

  test('removes an unreadable tour and its photo', async () => {
    const { photoFileService, storageService } = await renderWithTruncatedRecord('tour:v1:a');
    photoFileService.files.set('a.jpg', SAMPLE_PHOTO);

    await clearHistory();

    expect(storageService.items.has('tour:v1:a')).toBe(false);
    expect(photoFileService.files.size).toBe(0);
  });

  test('says that it failed, and lists what is still stored', async () => {
    const { storageService } = await renderMapScreen({ tours: [createReadyTour()] });
    jest.spyOn(storageService, 'multiRemove').mockRejectedValue(new Error('I/O error'));

    await clearHistory();

    expect(screen.getByText(/^Couldn't delete everything/)).toBeOnTheScreen();
    expect(getButton(/^Pantheon January/)).toBeOnTheScreen();
  });
});

test('a retried tour is dated and ordered by when its story was made', async () => {
  const failedTour = createStopTour(GATE, { status: 'failed', createdAt: '2026-06-01T10:00:00.000Z' });
  await renderTourScreen(failedTour, { ...SAMPLE_TOWN, tours: [failedTour, createStopTour(TOWER)] });

  await pressButton('Retry');
  await goBack();

  expect(screen.getAllByRole('button', { name: /question/ })[0]).toHaveAccessibleName(
    /^Gate January 7, 2027/,
  );
});
