import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createRuntime } from '../../../src/app/createRuntime';
import { createWalkTexts } from '../../../src/app/createWalkTexts';

const COURSE = { distanceMeters: 247, direction: 'northeast' } as const;

function createTexts(settings = {}) {
  const { i18n, settingsStore } = createRuntime(createFakeServices());
  const walkTexts = createWalkTexts(i18n, settingsStore);
  settingsStore.updateSettings(settings);
  return walkTexts;
}

test.each([
  ['en', null, 'Next stop: Gate.'],
  ['en', COURSE, 'Next stop: Gate, 250 metres to the north-east.'],
  ['de', COURSE, 'Nächste Station: Gate, 250 Meter nordöstlich.'],
] as const)('names the next stop in %s with course %j', (language, course, expectedText) => {
  expect(createTexts().formatNextStop(language, 'Gate', course)).toBe(expectedText);
});

test.each([
  ['en', null, 'That was the last stop.'],
  ['de', COURSE, 'Das war die letzte Station. Dein Startpunkt liegt 250 Meter nordöstlich.'],
] as const)('ends a walk in %s with course %j', (language, course, expectedText) => {
  expect(createTexts().formatWalkEnd(language, course)).toBe(expectedText);
});

test.each([
  ['en', '三年坂', 'Turn left.'],
  ['ja', '율곡로3길', '左に曲がってください。'],
  ['ja', '三年坂', '左に曲がって、三年坂を進んでください。'],
  ['zh', 'La Rambla', '请左转，进入La Rambla。'],
])('says in %s the street %s only if the voice can read it', (language, streetName, expectedText) => {
  const turn = { turnDirection: 'left', sightName: null, streetName };

  expect(createTexts().formatTurn(language, turn)).toBe(expectedText);
});

test('follows the units setting', () => {
  expect(createTexts({ unitSystem: 'imperial' }).formatNextStop('en', 'Gate', COURSE)).toBe(
    'Next stop: Gate, 810 feet to the north-east.',
  );
});

test("reports a missing tour in the walk's language, not the app's", () => {
  expect(createTexts({ language: 'de' }).formatMissingTour('en', 'Gate')).toBe(
    "You have reached Gate. Its story isn't downloaded.",
  );
});

test("writes the notification in the app's language", () => {
  expect(createTexts({ language: 'de' }).getNotification().title).toBe('Spaziergang läuft');
});
