import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createCoordinatesAt } from '../../../dev/fixtures/walks';
import {
  getButton,
  goBack,
  listenToSight,
  openHistoryItem,
  pressButton,
} from '../../support/app/interactions';
import { moveMap } from '../../support/app/mapInteractions';
import { restartApp } from '../../support/app/renderApp';
import { serializeRequests } from '../../support/app/serializeRequests';
import { createSourcedSight, renderAreaMap, startArea, STREET_SIGHTS } from '../../support/app/startArea';
import { advanceTime } from '../../support/app/timers';
import { finishAllSpeech, followPath, moveUser, visitStops } from '../../support/app/walkInteractions';

const SQUARE_SIGHTS = [
  createSourcedSight('Fountain', [10, 200]),
  createSourcedSight('Church', [-40, 200], { prominence: 0.5 }),
  createSourcedSight('Palace', [0, 900]),
];

test('saves an area, goes offline, restarts, and tells each passed sight once with no request', async () => {
  const services = await restartApp(await startArea(), { isOnline: false });
  await openHistoryItem('Area: Gate');
  await pressButton('Guide me');
  await finishAllSpeech(services);

  const texts = await followPath(services, [0, 0], [0, 340], [0, 80]);

  expect(texts).toEqual([
    'On your left, Gate.',
    'About Gate.',
    'On your right, Tower.',
    'About Tower.',
    'Ahead of you, Well.',
    'About Well.',
  ]);
  expect(serializeRequests(services)).toBe(serializeRequests(createFakeServices()));
});

test.each([
  ['a landmark', { prominence: 0.9 }, 95, 105],
  ['a building', {}, 45, 55],
  ['a plaque', { category: 'plaque', prominence: 0.9 }, 25, 35],
])('announces %s from its own distance', async (_description, fields, nearMeters, farMeters) => {
  const services = await startArea([createSourcedSight('Sight', [0, 0], fields)]);
  expect(await followPath(services, [0, farMeters])).toEqual([]);

  expect(await followPath(services, [0, nearMeters])).toContain('About Sight.');
});

test('names no side for the town that the visitor is in', async () => {
  const places = [createSourcedSight('Vaduz', [-30, 100], { category: 'settlement' })];
  const services = await renderAreaMap(places);
  // Unlike the fake, the server returns the settlement in an area with few sights.
  jest.spyOn(services.placesService, 'nearby').mockResolvedValue({ places, isPartial: false });

  await pressButton('Guide me');

  expect(await followPath(services, [0, 0], [0, 100])).toContain('Near you, Vaduz.');
});

describe.each([
  ['precise', true],
  ['approximate', false],
])('with %s location, the promise that stories start by themselves', (permission, isExpected) => {
  async function startAreaWithPermission() {
    const services = await renderAreaMap();
    services.locationService.setState({ permission });
    await pressButton('Guide me');
    return services;
  }

  test(`is spoken: ${isExpected}`, async () => {
    const texts = await finishAllSpeech(await startAreaWithPermission());

    expect(texts.includes('Stories start as you pass the sights.')).toBe(isExpected);
  });

  test(`is shown: ${isExpected}`, async () => {
    await startAreaWithPermission();

    expect(screen.queryByText(/Stories start as you pass/) !== null).toBe(isExpected);
  });
});

describe('between two sights', () => {
  test('the more prominent one comes first, and the other after some quiet', async () => {
    const services = await startArea(SQUARE_SIGHTS);
    expect(await followPath(services, [0, 200])).toEqual(['Near you, Church.', 'About Church.']);

    await advanceTime(15_000);

    expect(await finishAllSpeech(services)).toEqual(['Near you, Fountain.', 'About Fountain.']);
  });

  test('the other is dropped once the visitor has left it behind', async () => {
    const services = await startArea(SQUARE_SIGHTS);
    await moveUser(services, [0, 190], [0, 240]);
    await finishAllSpeech(services);

    await advanceTime(15_000);

    expect(await finishAllSpeech(services)).toEqual([]);
  });

  test('the other does not end a pause', async () => {
    const services = await startArea(SQUARE_SIGHTS);
    await moveUser(services, [0, 200]);

    await pressButton('Pause');

    expect(await followPath(services, [0, 190], [0, 210])).toEqual([]);
  });
});

describe('does not repeat a story', () => {
  test('that the user has stopped', async () => {
    const services = await startArea();
    await moveUser(services, [0, 100]);

    await pressButton('Stop playing');

    expect(await followPath(services, [0, 80], [0, 0], [0, 100])).toEqual([]);
  });

  test('in an overlapping area that was saved beforehand', async () => {
    const services = await renderAreaMap([...STREET_SIGHTS, createSourcedSight('Mill', [0, 1_500])]);
    await moveMap(createCoordinatesAt([0, 1_200]));
    await pressButton('Guide me');
    await goBack();
    await moveMap(createCoordinatesAt([0, 0]));
    await pressButton('Guide me');
    await visitStops(services, [0, 900], [0, 1_120]);

    await pressButton('Guide me from here');

    expect(await followPath(services, [0, 900])).not.toContain('About Palace.');
  });

  test('in a completed area, but offers to', async () => {
    const services = await startArea([createSourcedSight('Gate', [0, 100])]);
    await visitStops(services, [0, 100]);
    await goBack();

    await pressButton('Guide me');

    expect(getButton('Walk again')).toBeOnTheScreen();
  });
});

test.each([
  ['is not repeated in front of its sight', 20, false],
  ['still plays at a sight that was far away', 300, true],
])('a story heard just before "Guide me" %s', async (_description, northMeters, isExpectedToPlay) => {
  const services = await renderAreaMap([createSourcedSight('Mill', [0, northMeters])]);
  await listenToSight('Mill');
  await finishAllSpeech(services);
  await goBack();
  await pressButton('Guide me');

  const texts = await followPath(services, [0, 0], [0, northMeters]);

  expect(texts.includes('About Mill.')).toBe(isExpectedToPlay);
});

describe('at the edge of the area', () => {
  const places = [...STREET_SIGHTS, createSourcedSight('Mill', [0, 1_500])];

  test('says so once, and sends nothing', async () => {
    const services = await startArea(places);
    const earlierRequests = serializeRequests(services);

    const texts = await followPath(services, [0, 1_080], [0, 1_120], [0, 1_080], [0, 1_120]);

    expect(texts).toEqual(['You are leaving the saved area.', 'Open the app to get the next one.']);
    expect(serializeRequests(services)).toBe(earlierRequests);
  });

  test('one tap starts the next area, which repeats no story', async () => {
    const services = await startArea(places);
    await visitStops(services, [0, 900], [0, 1_120]);

    await pressButton('Guide me from here');

    expect(await followPath(services, [0, 900])).not.toContain('About Palace.');
    expect(await followPath(services, [0, 1_500])).toContain('About Mill.');
  });
});
