import { expect, test } from 'vitest';
import { saveNarration } from '../../src/catalog/narrations/saveNarration';
import { createPlace } from '../catalog/catalogFixtures';
import { createTestApp } from '../support/createTestApp';
import { COLOSSEUM_POSITION, GATE, useNarrationSystem } from './useNarrationSystem';

const { catalog, startSystem } = await useNarrationSystem();

const CREDIT = { author: 'Stored author', license: 'CC0', pageUrl: 'https://example.org/photo' };
const PHOTO = { credit: CREDIT, contentType: 'image/png', body: Buffer.from('stored image') };
const MATERIAL = {
  facts: [{ name: 'height', value: '9 m' }],
  sources: [
    { title: 'Stored title', url: 'https://example.org', language: 'en', license: 'CC0', text: 'A gate.' },
  ],
};

function storeNarration(sight = {}) {
  const narration = { ...MATERIAL, language: 'en', length: 'standard', text: 'Look up.' };
  return saveNarration(catalog.pool, { id: GATE.id, wikidataId: 'Q7', photo: PHOTO, ...sight }, narration);
}

test('answers with the narration and what it was written from', async () => {
  const { getDetails } = await startSystem();
  await storeNarration();

  expect(await getDetails({ narrationLength: 'standard' })).toMatchObject({
    ...MATERIAL,
    narration: 'Look up.',
    photo: CREDIT,
    isPartial: false,
  });
});

test.each([
  ['with', PHOTO],
  ['without', null],
])('makes no request to Wikimedia for a sight %s a photo', async (_description, photo) => {
  const { getDetails, postJson, wikimedia } = await startSystem();
  await storeNarration({ photo });

  await getDetails();
  await postJson('/places/photo', { id: GATE.id });

  expect(wikimedia.requests).toEqual([]);
});

test('has the stored sources but no narration for another length', async () => {
  const { getDetails } = await startSystem();
  await storeNarration();

  expect(await getDetails({ narrationLength: 'short' })).toMatchObject({ ...MATERIAL, narration: null });
});

test("has Wikimedia's sources and the stored photo's credit in another language", async () => {
  const { getDetails } = await startSystem();
  await storeNarration();

  expect(await getDetails({ language: 'de' })).toMatchObject({
    narration: null,
    sources: [{ title: 'Gate' }],
    photo: CREDIT,
  });
});

test('keeps the narration through an import, which supplies the new name', async () => {
  const { getDetails } = await startSystem();
  await storeNarration();

  await catalog.importPlaces([{ ...GATE, names: { local: 'New Gate' } }], { isForced: true });

  expect(await getDetails()).toMatchObject({ narration: 'Look up.', place: { name: 'New Gate' } });
});

test("has a summary from the stored source, and the current catalog's hours", async () => {
  const { getDetails } = await startSystem();
  await storeNarration();

  await catalog.importPlaces([{ ...GATE, visitorTags: { openingHours: '09:00-17:00' } }], { isForced: true });

  expect(await getDetails()).toMatchObject({
    summary: 'A gate.',
    visitorInformation: { openingHoursToday: [{ from: '09:00', to: '17:00' }] },
  });
});

test('finds the narration after an import merges its object into another', async () => {
  const { getDetails } = await startSystem();
  await storeNarration();

  await catalog.importPlaces([{ ...GATE, id: 'osm:r9', mergedIds: [GATE.id] }], { isForced: true });

  expect((await getDetails({ id: 'osm:r9' })).narration).toBe('Look up.');
});

test('does not give the narration to another sight that links to the same item', async () => {
  const { getDetails } = await startSystem();
  await storeNarration();

  await catalog.importPlaces([createPlace('Gate Fragment', { id: 'osm:n9', wikidataId: 'Q7' })], {
    region: 'other',
  });

  expect((await getDetails({ id: 'osm:n9' })).narration).toBeNull();
});

test.each(['bundled:rome-colosseum', 'osm:w8', 'osm:n8', 'wikidata:Q7'])(
  'serves a bundled sight as %s while Wikimedia is disabled',
  async (id) => {
    await storeNarration({ id: 'bundled:rome-colosseum' });
    const mapData = { ...COLOSSEUM_POSITION, id: 'osm:w8', mergedIds: ['osm:n8'], category: 'landmark' };
    await catalog.importPlaces([createPlace('Colosseo', mapData)], { region: 'rome' });
    const { postJson } = await createTestApp({ databaseUrl: catalog.url });

    expect((await postJson('/places/details', { id, language: 'en' })).json()).toMatchObject({
      narration: 'Look up.',
      place: { id },
    });
    expect((await postJson('/places/photo', { id })).body).toBe('stored image');
  },
);
