import { fireEvent, screen, within } from '@testing-library/react-native';
import { createStopTour } from '../../../dev/fixtures/tours';
import { createSightAt } from '../../../dev/fixtures/walks';
import { ServiceError } from '../../../src/services/ServiceError';
import { createOnboardedServices } from '../../support/app/createOnboardedServices';
import { getButton, goBack, listenToSight, pressButton } from '../../support/app/interactions';
import { getMarkerLabels } from '../../support/app/mapInteractions';
import { renderApp, renderMapScreen, renderWalkScreen, restartApp } from '../../support/app/renderApp';
import { GATE, PALACE, SAMPLE_TOWN, TOWER } from '../../support/app/sampleTown';
import { flushUpdates } from '../../support/app/timers';

const PHOTO_CREDIT = { author: 'Sample author', license: 'CC0', pageUrl: 'https://example.org/photo' };
const TOURS = [
  createStopTour(GATE, { photoCredit: PHOTO_CREDIT, photoFileName: 'gate.jpg' }),
  createStopTour(TOWER),
  createStopTour(PALACE),
];

function hasPhoto(sightName: string) {
  return within(getButton(new RegExp(`^(\\d )?${sightName} `))).queryByTestId('thumbnail') !== null;
}

async function renderWithThumbnailResponse(getResponse) {
  const services = await createOnboardedServices(SAMPLE_TOWN);
  const getThumbnail = jest.spyOn(services.placesService, 'getThumbnail').mockImplementation(getResponse);
  await renderApp(services);
  return getThumbnail;
}

describe('a card', () => {
  test('shows a thumbnail, and requests no full photo', async () => {
    const { placesService } = await renderMapScreen(SAMPLE_TOWN);

    expect(hasPhoto('Gate')).toBe(true);
    expect(placesService.requests.photo).toEqual([]);
  });

  test('requests nothing for a sight without a source', async () => {
    const { placesService } = await renderMapScreen({
      ...SAMPLE_TOWN,
      places: [{ ...GATE, hasSource: false }],
    });

    expect(placesService.requests.thumbnail).toEqual([]);
  });

  test('that is off screen gets its photo once the cards scroll', async () => {
    const well = createSightAt('Well', [-800, 0], { prominence: 0.4 });
    await renderMapScreen({ ...SAMPLE_TOWN, places: [well, ...SAMPLE_TOWN.places] });
    expect(hasPhoto('Well')).toBe(false);

    await fireEvent.scroll(screen.getByLabelText('Top sights'));
    await flushUpdates();

    expect(hasPhoto('Well')).toBe(true);
  });

  test('does not delay the markers', async () => {
    await renderWithThumbnailResponse(() => new Promise(jest.fn()));

    expect(getMarkerLabels()).toEqual(['Gate', 'Palace', 'Tower']);
  });

  test('waits while two other thumbnails load', async () => {
    const getThumbnail = await renderWithThumbnailResponse(() => new Promise(jest.fn()));

    expect(getThumbnail).toHaveBeenCalledTimes(2);
  });

  test.each([
    { failure: 'failed', expectedCount: 3 },
    { failure: 'unavailable', expectedCount: 6 },
  ] as const)(
    'makes $expectedCount requests in two visits when each is $failure',
    async ({ failure, expectedCount }) => {
      const getThumbnail = await renderWithThumbnailResponse(() => Promise.reject(new ServiceError(failure)));

      await pressButton('History');
      await goBack();

      expect(getThumbnail).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test("shows a tour's photo offline", async () => {
    const services = await renderMapScreen(SAMPLE_TOWN);
    await listenToSight('Gate');

    await restartApp(services, { isOnline: false });

    expect([hasPhoto('Gate'), hasPhoto('Tower')]).toEqual([true, false]);
  });
});

test('History shows only stored photos', async () => {
  await renderMapScreen({ ...SAMPLE_TOWN, tours: TOURS });

  await pressButton('History');

  expect([hasPhoto('Gate'), hasPhoto('Tower')]).toEqual([true, false]);
});

test("a walk's stops show only stored photos", async () => {
  await renderWalkScreen({ tours: TOURS });

  expect([hasPhoto('Gate'), hasPhoto('Tower')]).toEqual([true, false]);
});
