import { beforeEach, describe, expect, test } from 'vitest';
import { saveNarration } from '../../src/catalog/narrations/saveNarration';
import { createPlace } from '../catalog/catalogFixtures';
import { COLOSSEUM_POSITION, useNarrationSystem } from './useNarrationSystem';

const { catalog, startSystem } = await useNarrationSystem();

const id = 'bundled:rome-colosseum';

test("details give a bundled sight Wikipedia's position", async () => {
  const { getDetails } = await startSystem();

  expect((await getDetails({ id })).place).toMatchObject(COLOSSEUM_POSITION);
});

test("details prefer the catalog's position to Wikipedia's", async () => {
  await catalog.importPlaces([createPlace('Colosseo', { category: 'ruins', lat: 41.8905, lng: 12.4925 })], {
    region: 'rome',
  });
  const { getDetails } = await startSystem();

  expect((await getDetails({ id })).place).toMatchObject({ lat: 41.8905, lng: 12.4925 });
});

describe('the position that was stored with a narration', () => {
  const surveyedPosition = { lat: 41.8907, lng: 12.4927 };

  beforeEach(async () => {
    const narration = { language: 'en', length: 'standard', text: 'Look up.', facts: [], sources: [] };
    await saveNarration(catalog.pool, { id, wikidataId: null, photo: null, surveyedPosition }, narration);
  });

  test('replaces the bundled one in details', async () => {
    const { getDetails } = await startSystem();

    expect((await getDetails({ id })).place).toMatchObject(surveyedPosition);
  });

  test('replaces the bundled one in nearby', async () => {
    expect(await catalog.findNearby({ lat: 41.8902, lng: 12.4922, radius: 120 })).toMatchObject([
      surveyedPosition,
    ]);
  });

  test('replaces the bundled one in search', async () => {
    expect((await catalog.searchPlaces('Colosseum'))[0]).toMatchObject(surveyedPosition);
  });
});
