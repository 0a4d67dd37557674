import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { createCoordinatesAt } from '../../../dev/fixtures/walks';
import { findAccessibilityViolations } from '../../support/app/findAccessibilityViolations';
import { getTexts } from '../../support/app/getTexts';
import { goBack, listenToSight, pressButton, pressButtonTwice } from '../../support/app/interactions';
import { moveMap } from '../../support/app/mapInteractions';
import { restartApp } from '../../support/app/renderApp';
import { createSourcedSight, renderAreaMap, startArea, STREET_SIGHTS } from '../../support/app/startArea';
import { advanceTime } from '../../support/app/timers';
import { followPath, moveUser, visitStops } from '../../support/app/walkInteractions';

/** Each is 20 m farther north and less prominent than the one before. */
function createSights(count) {
  return range(count).map((index) =>
    createSourcedSight(`Sight ${index}`, [0, 20 * index], { prominence: 0.5 - index / 100 }),
  );
}

async function saveDistantArea() {
  const services = await renderAreaMap([createSourcedSight('Mill', [0, 5_000])]);
  await moveMap(createCoordinatesAt([0, 5_000]));
  await pressButton('Guide me');
  return services;
}

test('an area holds the 40 most prominent sights that have a source', async () => {
  const [firstSight, ...otherSights] = createSights(42);

  await startArea([{ ...firstSight, hasSource: false }, ...otherSights]);

  expect(getTexts(/^Sight \d+$/)).toEqual(range(1, 41).map((index) => `Sight ${index}`));
});

test('a story plays before the last download has ended', async () => {
  const services = await renderAreaMap(createSights(6));
  services.narrationService.setBehavior({ delayMs: 5_000 });
  await pressButton('Guide me');
  await followPath(services, [0, 0]);

  await advanceTime(5_000);

  expect(screen.getByText('Downloaded: 4 of 6')).toBeOnTheScreen();
  expect(services.speechService.getCurrentText()).toBe('Near you, Sight 0.');
});

test.each([
  ['waits for a landmark that is downloaded soon', 5_000, 10_000, 'Near you, Cathedral.'],
  ['does not wait for one that takes long', 15_000, 20_000, 'Near you, Sight 0.'],
])('the first story %s', async (_description, delayMs, elapsedMs, expectedText) => {
  const cathedral = createSourcedSight('Cathedral', [0, 90], { prominence: 0.9 });
  const services = await renderAreaMap([...createSights(4), cathedral]);
  services.narrationService.setBehavior({ delayMs });
  await pressButton('Guide me');
  await visitStops(services, [0, 0]);

  await advanceTime(elapsedMs);

  expect(services.speechService.getCurrentText()).toBe(expectedText);
});

test('an area elsewhere is saved for later', async () => {
  const { locationService } = await saveDistantArea();

  expect(screen.getByText('Downloaded. This walk works offline.')).toBeOnTheScreen();
  expect(locationService.isTracking()).toBe(false);
});

test("a saved area's sight plays from its sheet offline", async () => {
  const { speechService } = await restartApp(await saveDistantArea(), { isOnline: false });
  await moveMap(createCoordinatesAt([0, 5_000]));

  await listenToSight('Mill');

  expect(speechService.getCurrentText()).toBe('About Mill.');
});

test('"Guide me" inside a saved area starts it offline', async () => {
  const { locationService } = await restartApp(await startArea(), { isOnline: false });
  await moveMap(createCoordinatesAt([0, 600]));

  await pressButton('Guide me');

  expect(locationService.isTracking()).toBe(true);
});

test('"Guide me" inside a saved area starts it when the server is unreachable', async () => {
  const { locationService, placesService } = await restartApp(await startArea());
  await moveMap(createCoordinatesAt([0, 600]));
  placesService.setBehavior({ failure: 'unreachable' });

  await pressButton('Guide me');

  expect(locationService.isTracking()).toBe(true);
});

test('pregenerated narrations need no generation', async () => {
  const { narrationService, placesService } = await renderAreaMap();
  for (const { id } of STREET_SIGHTS) placesService.setDetails(id, { narration: 'A stored story.' });

  await pressButton('Guide me');

  expect(placesService.requests.details).toHaveLength(4);
  expect(narrationService.requests).toEqual([]);
});

test('a pregenerated narration is downloaded after the daily limit has refused other sights', async () => {
  const sights = createSights(6);
  const { narrationService, placesService } = await renderAreaMap(sights);
  narrationService.setBehavior({ failure: 'busy', retryAfterMs: 3_600_000 });
  placesService.setDetails(sights[5].id, { narration: 'A stored story.' });

  await pressButton('Guide me');

  expect(screen.getByText('Downloaded: 1 of 6')).toBeOnTheScreen();
});

test('a later download does not wait for the end of an earlier one', async () => {
  const { narrationService } = await renderAreaMap([
    ...createSights(20),
    createSourcedSight('Mill', [0, 5_000]),
  ]);
  narrationService.setBehavior({ delayMs: 5_000 });
  await pressButton('Guide me');
  await goBack();
  await moveMap(createCoordinatesAt([0, 5_000]));

  await pressButton('Guide me');
  await advanceTime(10_000);

  expect(screen.getByText('Downloaded. This walk works offline.')).toBeOnTheScreen();
});

test('pressing "Guide me" twice, and again later, saves one area', async () => {
  await renderAreaMap();

  await pressButtonTwice('Guide me');
  await goBack();
  await pressButton('Guide me');

  await goBack();
  await pressButton('History');
  expect(getTexts(/^Area: /)).toEqual(['Area: Gate']);
});

test.each([
  ['no sight has a source', {}, /^There are no stories to tell/],
  ['the server is unreachable', { failure: 'unreachable' }, /^Couldn't reach the service/],
])('says so when %s', async (_description, behavior, expectedMessage) => {
  const { placesService } = await renderAreaMap([createSourcedSight('Bench', [0, 50], { hasSource: false })]);
  placesService.setBehavior(behavior);

  await pressButton('Guide me');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a running area and its offer of the next one are accessible', async () => {
  await moveUser(await startArea(), [0, 1_200]);

  expect(findAccessibilityViolations()).toEqual([]);
});
