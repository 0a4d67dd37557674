import { screen } from '@testing-library/react-native';
import { createStopTour } from '../../../dev/fixtures/tours';
import { createSightAt } from '../../../dev/fixtures/walks';
import { activateApp } from '../../support/app/appActivation';
import { getTexts } from '../../support/app/getTexts';
import { pressButton, pressLink, submitQuestion } from '../../support/app/interactions';
import { pressMarker } from '../../support/app/mapInteractions';
import { renderMapScreen, renderTourScreen } from '../../support/app/renderApp';
import { GATE, SAMPLE_TOWN } from '../../support/app/sampleTown';
import { advanceTime, flushUpdates } from '../../support/app/timers';

const UNKNOWN = {
  openingHoursToday: null,
  hasFee: null,
  wheelchairAccess: null,
  website: null,
  isClosedIndefinitely: null,
};
const DAY_HOURS = { openingHoursToday: [{ from: '09:15', to: '19:00' }] };

/** The sight is 9 hours ahead of UTC. */
function createDetails(information) {
  return { visitorInformation: { ...UNKNOWN, ...information }, utcOffsetMinutes: 540 };
}

async function openSheet(information, localTime = '12:00') {
  const services = await renderMapScreen(SAMPLE_TOWN);
  jest.setSystemTime(new Date(`2027-01-08T${localTime}+09:00`));
  services.placesService.setDetails(GATE.id, createDetails(information));
  await pressMarker('Gate');
  return services;
}

test.each([
  [DAY_HOURS, 'Open now · Today 09:15–19:00'],
  [
    {
      openingHoursToday: [
        { from: '09:00', to: '12:00' },
        { from: '14:00', to: '18:00' },
      ],
    },
    'Closed now · Today 09:00–12:00, 14:00–18:00',
  ],
  [{ openingHoursToday: [{ from: '00:00', to: '24:00' }] }, 'Open now · 24 hours'],
  [{ openingHoursToday: [] }, 'Closed today'],
  [{ openingHoursToday: [], isClosedIndefinitely: true }, 'Closed until further notice'],
  [{ hasFee: false }, 'Free entry'],
  [{ wheelchairAccess: 'limited' }, 'Limited wheelchair access'],
  [{ hasFee: true }, 'From OpenStreetMap'],
])('the sheet shows %j as "%s"', async (information, expectedText) => {
  await openSheet(information);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the sheet says nothing about what is unknown', async () => {
  await openSheet({});

  expect(getTexts(/open|closed|entry|wheelchair|website/i)).toEqual([]);
});

test('the sheet shows the summary', async () => {
  await openSheet({});

  expect(screen.getByText(/^This is a sample summary.*article\.$/)).toBeOnTheScreen();
});

test.each([
  ['Website', 'https://example.org/gate'],
  ['Wikipedia', 'https://example.org/sample-source'],
])('"%s" opens %s', async (linkName, expectedUrl) => {
  const { systemService } = await openSheet({ website: 'https://example.org/gate' });

  await pressLink(linkName);

  expect(systemService.calls.openedUrls).toEqual([expectedUrl]);
});

test('"Directions" opens the maps app at the sight', async () => {
  const { systemService } = await openSheet({});

  await pressLink('Directions');

  expect(systemService.calls.directions).toMatchObject([{ lat: GATE.lat, lng: GATE.lng }]);
});

test.each([
  { id: 'osm:n1', hasSource: false, details: { sources: [] }, isLittleKnown: true },
  { id: 'osm:n1', hasSource: false, details: { sources: [], isPartial: true }, isLittleKnown: true },
  { id: 'osm:n1', hasSource: false, details: {}, isLittleKnown: false },
  { id: 'osm:n1', hasSource: true, details: { sources: [], isPartial: true }, isLittleKnown: false },
  { id: 'bundled:gate', hasSource: true, details: { sources: [] }, isLittleKnown: false },
])('the sheet tells whether little is known: %j', async ({ id, hasSource, details, isLittleKnown }) => {
  const { placesService } = await renderMapScreen({ ...SAMPLE_TOWN, places: [{ ...GATE, id, hasSource }] });
  placesService.setDetails(id, details);

  await pressMarker('Gate');

  expect(screen.queryByText(/^Little is known/) !== null).toBe(isLittleKnown);
});

describe("today's hours", () => {
  test('turn to "Closed now" at closing time', async () => {
    await openSheet(DAY_HOURS, '18:59');

    await advanceTime(60_000);

    expect(screen.getByText('Closed now')).toBeOnTheScreen();
  });

  test('disappear at midnight at the sight', async () => {
    const { networkService } = await openSheet(DAY_HOURS, '23:59');
    await flushUpdates(() => networkService.setOnline(false));

    await advanceTime(60_000);

    expect(screen.queryByText(/09:15/)).toBeNull();
  });

  test.each([
    ['the app resumes', activateApp],
    ['the sheet is reopened', () => pressButton('Close').then(() => pressMarker('Gate'))],
  ])('are fetched again after midnight when %s', async (_event, returnToSheet) => {
    const { placesService } = await openSheet(DAY_HOURS, '23:59');
    placesService.setDetails(GATE.id, createDetails({ openingHoursToday: [] }));
    await advanceTime(60_000);

    await returnToSheet();

    expect(screen.getByText('Closed today')).toBeOnTheScreen();
  });

  test('are not stored with a tour or a question', async () => {
    const { storageService } = await openSheet(DAY_HOURS);
    const setItem = jest.spyOn(storageService, 'setItem');

    await pressButton('Listen');
    await submitQuestion('Is it open?');

    expect(String(setItem.mock.calls)).toContain('Is it open?');
    expect(String(setItem.mock.calls)).not.toContain('09:15');
  });
});

describe('a question', () => {
  const places = [GATE, createSightAt('Chapel', [0, 80]), createSightAt('Library', [40, 200])];

  test('is sent with the hours, also from a stored tour', async () => {
    const { narrationService } = await renderTourScreen(createStopTour(GATE), SAMPLE_TOWN);

    await submitQuestion('Is it open?');

    expect(narrationService.requests[0].user).toContain('Opening hours today: 09:00 to 19:00');
  });

  test('is sent with the nearest sights and their direction from this one', async () => {
    const { narrationService } = await renderTourScreen(createStopTour(GATE), { ...SAMPLE_TOWN, places });

    await submitQuestion('What is the building next door?');

    expect(narrationService.requests[0].user).toContain(
      '<nearby_sights>\nLibrary (landmark): 40 m to the east\nChapel (landmark): 120 m to the south\n</',
    );
  });

  test.each([{ failure: 'failed' }, { delayMs: Infinity }] as const)(
    'is answered within 3 s when place requests have %p',
    async (behavior) => {
      const { placesService } = await renderTourScreen(createStopTour(GATE), SAMPLE_TOWN);
      placesService.setBehavior(behavior);

      await submitQuestion('Who built it?');
      await advanceTime(3_000);

      expect(screen.getByText('Read aloud')).toBeOnTheScreen();
    },
  );
});
