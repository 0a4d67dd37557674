import { QueryObserver } from '@tanstack/react-query';
import { SAMPLE_PHOTO } from '../../../dev/fakes/sampleDetails';
import { createSampleDetails, createSampleSight, createSampleSource } from '../../../dev/fixtures/sights';
import { isMissingSources } from '../../../src/domain/tour';
import { flushPromises } from '../../support/flushPromises';
import { startTourRuntime } from '../../support/startTourRuntime';

jest.useFakeTimers();

const SIGHT = createSampleSight();

test('a tour keeps its sight, facts, sources, outline and photo credit after a restart', async () => {
  const { placesService, storageService, tourGenerator } = await startTourRuntime();
  const details = createSampleDetails({
    outline: [
      [12, 41],
      [13, 41],
      [12, 42],
      [12, 41],
    ],
  });
  placesService.setDetails(SIGHT.id, details);
  tourGenerator.listenToSight(SIGHT);

  const { tourStore } = await startTourRuntime({ storageService });

  const { facts, sources, outline, photo } = details;
  expect(tourStore.getTours()).toMatchObject([{ sight: SIGHT, facts, sources, outline, photoCredit: photo }]);
});

test('the Pantheon in Rome, the Panthéon in Paris: each is told from its own article', async () => {
  const { narrationService, placesService, tourGenerator } = await startTourRuntime();
  placesService.setDetails('wikidata:Q1', { sources: [createSampleSource({ text: 'A Roman temple.' })] });
  placesService.setDetails('wikidata:Q2', { sources: [createSampleSource({ text: 'A French mausoleum.' })] });

  tourGenerator.listenToSight(createSampleSight({ id: 'wikidata:Q1', name: 'Pantheon' }));
  tourGenerator.listenToSight(createSampleSight({ id: 'wikidata:Q2', name: 'Pantheon' }));
  await flushPromises();

  const articles = narrationService.requests.map(({ user }) => user.match(/Roman temple|French mausoleum/g));
  expect(articles).toEqual([['Roman temple'], ['French mausoleum']]);
});

describe('Wikipedia was down when a story was generated', () => {
  async function generateTourWithoutWikipedia() {
    const runtime = await startTourRuntime();
    runtime.placesService.setDetails(SIGHT.id, { sources: [], isPartial: true });
    runtime.tourGenerator.listenToSight(SIGHT);
    await flushPromises();
    return { ...runtime, tour: runtime.tourStore.getTours()[0] };
  }

  test('the tour records that it had no source', async () => {
    const { tour } = await generateTourWithoutWikipedia();

    expect(isMissingSources(tour)).toBe(true);
  });

  test('"Write a new story" requests the sources again', async () => {
    const { placesService, tour, tourGenerator, tourStore } = await generateTourWithoutWikipedia();
    placesService.setDetails(SIGHT.id, createSampleDetails());

    tourGenerator.rewriteTour(tour);
    await flushPromises();

    expect(tourStore.getTours()[0]).toMatchObject({
      detailsStatus: 'complete',
      sources: [{ title: 'Pantheon, Rome' }],
    });
  });
});

test('a sight that has no article is not missing sources', async () => {
  const { placesService, tourGenerator, tourStore } = await startTourRuntime();
  placesService.setDetails(SIGHT.id, { sources: [], isPartial: false });

  tourGenerator.listenToSight(SIGHT);
  await flushPromises();

  expect(isMissingSources(tourStore.getTours()[0])).toBe(false);
});

test.each([
  ['fail', { failure: 'failed' }],
  ['hang', { delayMs: Infinity }],
] as const)('details that %s do not block the narration', async (_name, behavior) => {
  const { placesService, tourGenerator, tourStore } = await startTourRuntime();
  placesService.setBehavior(behavior);

  tourGenerator.listenToSight(SIGHT);
  await jest.advanceTimersByTimeAsync(8_000);

  expect(tourStore.getTours()).toMatchObject([{ status: 'ready', detailsStatus: 'missing' }]);
});

test("saves the photo under the tour's file name", async () => {
  const { photoFileService, tourGenerator, tourStore } = await startTourRuntime();

  tourGenerator.listenToSight(SIGHT);
  await flushPromises();

  expect([...photoFileService.files]).toEqual([[tourStore.getTours()[0].photoFileName, SAMPLE_PHOTO]]);
});

test('a photo that never arrives does not delay speech', async () => {
  const { placesService, speechService, tourGenerator } = await startTourRuntime();
  jest.spyOn(placesService, 'getPhoto').mockReturnValue(new Promise(jest.fn()));

  tourGenerator.listenToSight(SIGHT);
  await flushPromises();

  expect(speechService.getCurrentText()).toBe('This is a sample story.');
});

test('the sheet, the prefetch and the tour share one details request and one photo request', async () => {
  const { detailsLoader, placesService, queryClient, tourGenerator, tourPrefetcher } =
    await startTourRuntime();
  new QueryObserver(queryClient, detailsLoader.getDetailsQuery(SIGHT.id, 'en', 'standard')).subscribe(
    jest.fn(),
  );
  new QueryObserver(queryClient, detailsLoader.getPhotoQuery(SIGHT.id)).subscribe(jest.fn());
  tourPrefetcher.schedulePrefetch(SIGHT);
  await jest.advanceTimersByTimeAsync(4_000);

  tourGenerator.listenToSight(SIGHT);
  await flushPromises();

  expect(placesService.requests.details).toHaveLength(1);
  expect(placesService.requests.photo).toHaveLength(1);
});

test('closing the sheet does not cancel the details that a tour awaits', async () => {
  const { detailsLoader, placesService, queryClient, tourGenerator, tourStore } = await startTourRuntime();
  placesService.setBehavior({ delayMs: 1_000 });
  const observer = new QueryObserver(queryClient, detailsLoader.getDetailsQuery(SIGHT.id, 'en', 'standard'));
  const closeSheet = observer.subscribe(jest.fn());
  tourGenerator.listenToSight(SIGHT);
  await flushPromises();

  closeSheet();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(tourStore.getTours()).toMatchObject([{ detailsStatus: 'complete' }]);
});
