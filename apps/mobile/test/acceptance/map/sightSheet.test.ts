import { screen } from '@testing-library/react-native';
import { createStopTour } from '../../../dev/fixtures/tours';
import { getTexts } from '../../support/app/getTexts';
import {
  changeLanguage,
  goBack,
  listenToSight,
  openSightSheet,
  pressButton,
  pressButtonTwice,
  pressElement,
  pressLink,
  pressRow,
  typeSearchText,
} from '../../support/app/interactions';
import { pressMarker } from '../../support/app/mapInteractions';
import { renderMapScreen } from '../../support/app/renderApp';
import { GATE, PALACE, SAMPLE_TOWN } from '../../support/app/sampleTown';
import { advanceTime, flushUpdates } from '../../support/app/timers';

test('shows the name, local name, category, distance from the user and address', async () => {
  await renderMapScreen({ ...SAMPLE_TOWN, places: [{ ...GATE, localName: 'Porta', address: 'Via Alta 1' }] });

  await pressMarker('Gate');

  expect(screen.getByRole('heading', { name: 'Gate' })).toBeOnTheScreen();
  expect(getTexts(/Porta|Monument|Via Alta/).slice(-3)).toEqual(['Porta', 'Monument · 200 m', 'Via Alta 1']);
});

test('shows the name in the new language when that changes while the sheet is open', async () => {
  const { placesService } = await renderMapScreen(SAMPLE_TOWN);
  await pressMarker('Gate');
  placesService.setDetails(GATE.id, { place: { ...GATE, name: 'Tor' } });

  await changeLanguage('Deutsch');
  await goBack();

  expect(screen.getByRole('heading', { name: 'Tor' })).toBeOnTheScreen();
});

test("shows the photo with its credit, which links to the photo's page", async () => {
  const { systemService } = await renderMapScreen(SAMPLE_TOWN);
  await pressMarker('Gate');

  await pressLink('Photo: Sample drawing, CC0');

  expect(systemService.calls.openedUrls).toEqual(['https://example.org/sample-photo']);
});

test('opens no link on a press of the photo', async () => {
  const { systemService } = await renderMapScreen(SAMPLE_TOWN);
  await pressMarker('Gate');

  await pressElement(screen.getByRole('img', { name: 'Photo of Gate' }));

  expect(systemService.calls.openedUrls).toEqual([]);
});

test('shows no distance for a search result while the position is unknown', async () => {
  await renderMapScreen({ ...SAMPLE_TOWN, location: { permission: 'blocked' } });
  await typeSearchText('Gate');

  await pressRow('Gate');

  expect(getTexts(/^Monument/).at(-1)).toBe('Monument');
});

describe('addresses', () => {
  const TOWN_WITHOUT_ADDRESSES = {
    ...SAMPLE_TOWN,
    places: SAMPLE_TOWN.places.map((place) => ({ ...place, address: null })),
  };

  test('fills a missing address', async () => {
    await renderMapScreen();

    await openSightSheet('Elephant and Obelisk');

    expect(screen.getByText('Piazza della Minerva, Rome, Italy')).toBeOnTheScreen();
  });

  test('sends no request for a sight that has an address', async () => {
    const { addressService } = await renderMapScreen(SAMPLE_TOWN);

    await pressMarker('Gate');

    expect(addressService.requests).toEqual([]);
  });

  test('sends at most one request a second, and none for a sheet that closed while it waited', async () => {
    const { addressService } = await renderMapScreen(TOWN_WITHOUT_ADDRESSES);

    for (const name of ['Gate', 'Tower', 'Palace']) await pressMarker(name);
    await advanceTime(900);
    expect(addressService.requests).toHaveLength(1);

    await advanceTime(5_000);
    expect(addressService.requests).toEqual([
      { lat: GATE.lat, lng: GATE.lng, language: 'en' },
      { lat: PALACE.lat, lng: PALACE.lng, language: 'en' },
    ]);
  });

  test.each([{ failure: 'failed' }, { delayMs: Infinity }] as const)(
    'plays the narration at once when the lookup has %p',
    async (behavior) => {
      const { addressService, speechService } = await renderMapScreen(TOWN_WITHOUT_ADDRESSES);
      addressService.setBehavior(behavior);

      await listenToSight('Gate');

      expect(speechService.getCurrentText()).toBe('This is a sample story.');
    },
  );
});

describe('"Listen"', () => {
  test('opens a ready tour of the same sight, language and length, with no generation or prefetch', async () => {
    const { narrationService, speechService } = await renderMapScreen({
      ...SAMPLE_TOWN,
      tours: [createStopTour(GATE)],
    });
    await pressMarker('Gate');
    await advanceTime(2_000);

    await pressButton('Listen');

    expect(speechService.getCurrentText()).toBe('About Gate.');
    expect(narrationService.requests).toEqual([]);
  });

  test.each([{ language: 'de' }, { length: 'short' }])('does not reuse a tour with %j', async (overrides) => {
    const { speechService } = await renderMapScreen({
      ...SAMPLE_TOWN,
      tours: [createStopTour(GATE, overrides)],
    });

    await listenToSight('Gate');

    expect(speechService.getCurrentText()).toBe('This is a sample story.');
  });

  test('makes one request and one tour when pressed twice', async () => {
    const { narrationService } = await renderMapScreen(SAMPLE_TOWN);
    await pressMarker('Gate');

    await pressButtonTwice('Listen');
    await goBack();
    await pressButton('History');

    expect(narrationService.requests).toHaveLength(1);
    expect(getTexts(/questions$/)).toEqual(['English · Standard · 0 questions']);
  });
});

describe('prefetch', () => {
  test('fetches details when the sheet opens, and generates after 1 s', async () => {
    const { narrationService, placesService } = await renderMapScreen(SAMPLE_TOWN);

    await pressMarker('Gate');
    expect(placesService.requests.details).toEqual([
      { id: 'bundled:gate', language: 'en', narrationLength: 'standard' },
    ]);

    await advanceTime(900);
    expect(narrationService.requests).toEqual([]);

    await advanceTime(100);
    expect(narrationService.requests).toMatchObject([{ isPrefetch: true }]);
  });

  test('lets "Listen" join the request', async () => {
    const { narrationService, speechService } = await renderMapScreen(SAMPLE_TOWN);
    narrationService.setBehavior({ delayMs: 5_000 });
    await pressMarker('Gate');
    await advanceTime(4_000);

    await pressButton('Listen');
    await advanceTime(2_000);

    expect(speechService.getCurrentText()).toBe('This is a sample story.');
    expect(narrationService.requests).toHaveLength(1);
  });

  test.each([
    { event: 'the sheet closes', leaveSheet: () => pressButton('Close') },
    { event: 'another sight is selected', leaveSheet: () => pressMarker('Tower') },
  ])('aborts the request when $event', async ({ leaveSheet }) => {
    const { narrationService } = await renderMapScreen(SAMPLE_TOWN);
    narrationService.setBehavior({ delayMs: 5_000 });
    await pressMarker('Gate');
    await advanceTime(2_000);

    await leaveSheet();

    expect(narrationService.requests.map(({ signal }) => signal?.aborted)).toEqual([true]);
  });

  test('is neither spoken nor listed in History', async () => {
    const { speechService } = await renderMapScreen(SAMPLE_TOWN);
    await pressMarker('Gate');
    await advanceTime(2_000);

    await pressButton('History');

    expect(screen.getByText('Your tours will appear here.')).toBeOnTheScreen();
    expect(speechService.utterances).toEqual([]);
  });

  test('does not run offline', async () => {
    const { narrationService, networkService, placesService } = await renderMapScreen(SAMPLE_TOWN);
    await flushUpdates(() => networkService.setOnline(false));

    await pressMarker('Gate');
    await advanceTime(2_000);

    expect([...placesService.requests.details, ...narrationService.requests]).toEqual([]);
  });

  describe('that has failed', () => {
    async function failPrefetch() {
      const services = await renderMapScreen(SAMPLE_TOWN);
      services.narrationService.setBehavior({ failure: 'busy' });
      await pressMarker('Gate');
      await advanceTime(2_000);
      return services;
    }

    test('shows no error', async () => {
      await failPrefetch();

      expect(screen.queryByText(/try again/i)).toBeNull();
    });

    test('lets "Listen" make an ordinary request', async () => {
      const { narrationService } = await failPrefetch();
      narrationService.setBehavior({});

      await pressButton('Listen');

      expect(narrationService.requests.map(({ isPrefetch }) => Boolean(isPrefetch))).toEqual([true, false]);
      expect(screen.getByText('This is a sample story.')).toBeOnTheScreen();
    });
  });
});
