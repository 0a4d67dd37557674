import { findBundledPlacesNearby } from '@tour-guide/bundled-sights';
import { pressButton, pressLink, pressRow, typeSearchText } from '../../support/app/interactions';
import { getMarker } from '../../support/app/mapInteractions';
import { renderMapScreen } from '../../support/app/renderApp';
import { SAMPLE_TOWN } from '../../support/app/sampleTown';
import { advanceTime } from '../../support/app/timers';

const SURVEYED_POSITION = { lat: 41.8909, lng: 12.4929 };
const [COLOSSEUM] = findBundledPlacesNearby({ ...SURVEYED_POSITION, radius: 200, limit: 1, language: 'en' });

/** Search returns the bundled position, and the details the surveyed one. */
async function searchColosseum() {
  const services = await renderMapScreen({ ...SAMPLE_TOWN, places: [COLOSSEUM] });
  services.placesService.setDetails(COLOSSEUM.id, { place: { ...COLOSSEUM, ...SURVEYED_POSITION } });
  await typeSearchText('Colosseum');
  return services;
}

test('Directions lead to the surveyed position of a bundled sight', async () => {
  const { systemService } = await searchColosseum();
  await pressRow('Colosseum');

  await pressLink('Directions');

  expect(systemService.calls.directions).toMatchObject([SURVEYED_POSITION]);
});

test('the selected marker moves to the position that nearby gives', async () => {
  const { placesService } = await searchColosseum();
  placesService.setPlaces([{ ...COLOSSEUM, ...SURVEYED_POSITION }]);

  await pressRow('Colosseum');

  expect(getMarker('Colosseum').props).toMatchObject(SURVEYED_POSITION);
});

test('a tour that starts before the details arrive is stored with the surveyed position', async () => {
  const { placesService, storageService } = await searchColosseum();
  placesService.setBehavior({ delayMs: 2_000 });
  await pressRow('Colosseum');

  await pressButton('Listen');
  await advanceTime(10_000);

  const [, storedTour] = [...storageService.items].find(([key]) => key.startsWith('tour:'));
  expect(JSON.parse(storedTour).sight).toMatchObject(SURVEYED_POSITION);
});
