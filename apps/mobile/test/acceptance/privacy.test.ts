import { createStopTour } from '../../dev/fixtures/tours';
import { addGridRoute, createSamplePlan } from '../../dev/fixtures/walks';
import {
  finishSentences,
  listenToSight,
  planWalk,
  pressButton,
  submitQuestion,
  typeSearchText,
} from '../support/app/interactions';
import { moveMap } from '../support/app/mapInteractions';
import { renderMapScreen, renderWalkScreen } from '../support/app/renderApp';
import { GATE, PALACE, TOWER } from '../support/app/sampleTown';
import { serializeRequests } from '../support/app/serializeRequests';
import { flushUpdates } from '../support/app/timers';
import { followPath, startWalk } from '../support/app/walkInteractions';

const USER_FIX = { lat: 41.899123, lng: 12.476789, accuracyMeters: 5 };
const ROUNDED_USER_POSITION = ['41.899', '12.477'];

/** Returns every decimal number in any request, so that a coordinate is found in any field or prompt. */
function getSentDecimals(services) {
  return new Set(serializeRequests(services).match(/\d+\.\d+/g));
}

test("sends the user's position only as a map center with 3 decimals, however the user moves", async () => {
  const services = await renderMapScreen({ location: { fix: USER_FIX } });

  await flushUpdates(() => services.locationService.emitFix({ ...USER_FIX, lat: 41.912345 }));

  expect(getSentDecimals(services)).toEqual(new Set(ROUNDED_USER_POSITION));
});

test('"Search this area" sends the map center with 3 decimals', async () => {
  const services = await renderMapScreen({ location: { permission: 'blocked' } });

  await moveMap({ lat: 48.858372, lng: 2.294481 });
  await pressButton('Search this area');

  expect(getSentDecimals(services)).toEqual(new Set(['48.858', '2.294']));
});

test('a search adds only the map center with 1 decimal', async () => {
  const services = await renderMapScreen({ location: { fix: USER_FIX } });

  await typeSearchText('Trevi', { submitEditing: true });

  expect(getSentDecimals(services)).toEqual(new Set([...ROUNDED_USER_POSITION, '41.9', '12.5']));
});

test("an address lookup, a narration and a question add only the sight's coordinates", async () => {
  const services = await renderMapScreen({ location: { fix: USER_FIX } });

  await listenToSight('Elephant and Obelisk');
  await submitQuestion('Where am I?');

  expect(getSentDecimals(services)).toEqual(new Set([...ROUNDED_USER_POSITION, '41.898', '12.4775']));
});

test('planning a walk and editing it send its start with 3 decimals', async () => {
  const services = await renderMapScreen({ location: { fix: USER_FIX }, places: [GATE, TOWER, PALACE] });

  await planWalk();
  await pressButton('Remove Tower');

  expect(services.walkService.requests).toHaveLength(2);
  expect(getSentDecimals(services)).toEqual(new Set(ROUNDED_USER_POSITION));
});

test("planning and downloading a walk add only the stops' coordinates", async () => {
  const places = [
    { ...GATE, lat: 41.9011, lng: 12.4771 },
    { ...TOWER, lat: 41.9022, lng: 12.4782 },
  ];
  const services = await renderMapScreen({ location: { fix: USER_FIX }, places });

  await planWalk();
  await pressButton('Download walk');

  expect(getSentDecimals(services)).toEqual(
    new Set([...ROUNDED_USER_POSITION, '41.9011', '12.4771', '41.9022', '12.4782']),
  );
});

test('"Guide me" downloads in the order of distance from the rounded center, not from the user', async () => {
  const places = [
    { ...GATE, lat: 41.9, lng: 12.477, hasSource: true },
    { ...TOWER, lat: 41.8981, lng: 12.477, hasSource: true },
  ];
  const services = await renderMapScreen({ location: { fix: USER_FIX }, places });

  await pressButton('Guide me');

  expect(services.placesService.requests.details.map(({ id }) => id)).toEqual([TOWER.id, GATE.id]);
  expect(getSentDecimals(services)).toEqual(new Set([...ROUNDED_USER_POSITION, '41.9', '41.8981']));
});

describe('during a walk', () => {
  test('sends nothing, even on arrival at a stop that is not downloaded', async () => {
    const services = await renderWalkScreen({ tours: [createStopTour(GATE), createStopTour(PALACE)] });
    const earlierRequests = serializeRequests(services);

    await pressButton('Start walk');
    for (const { lat, lng } of [GATE, TOWER, PALACE]) {
      await flushUpdates(() => services.locationService.emitFix({ lat, lng, accuracyMeters: 5 }));
      await finishSentences(services.speechService, 1);
    }

    expect(services.systemService.calls.vibrationCount).toBe(3);
    expect(serializeRequests(services)).toBe(earlierRequests);
  });

  test('sends nothing on or off the route', async () => {
    const services = await startWalk({ walks: [addGridRoute(createSamplePlan([GATE, TOWER]))] });
    const earlierRequests = serializeRequests(services);

    const texts = await followPath(services, [0, 20], [-200, 20]);

    expect(texts).toContain('You have left the route.');
    expect(serializeRequests(services)).toBe(earlierRequests);
  });

  test('sends nothing when "Start walk" obtains the location permission', async () => {
    const services = await renderWalkScreen({ location: { permission: 'undetermined', fix: USER_FIX } });
    const earlierRequests = serializeRequests(services);

    await pressButton('Start walk');

    expect(services.locationService.isTracking()).toBe(true);
    expect(serializeRequests(services)).toBe(earlierRequests);
  });
});
