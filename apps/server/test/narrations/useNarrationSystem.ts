import { beforeEach, onTestFinished } from 'vitest';
import { CENTER, createPlace } from '../catalog/catalogFixtures';
import { useCatalog } from '../catalog/useCatalog';
import { createTestApp } from '../support/createTestApp';
import { runNarrationCommand } from '../support/runCommand';
import { SAMPLE_NARRATION } from '../support/sampleNarration';
import { startModelServer } from '../support/startModelServer';
import { startWikimediaServer } from '../support/wikimedia/startWikimediaServer';
import { createPlaceFixtures } from '../support/wikimedia/wikimediaFixtures';

/** 97 m from the bundled position. */
export const COLOSSEUM_POSITION = { lat: 41.8909, lng: 12.4929 };

const PAGE = {
  language: 'en',
  extract: 'It burned in 1731. '.repeat(100),
  coordinates: CENTER,
  classIds: [],
};
const WIKIMEDIA_FIXTURES = {
  ...createPlaceFixtures([
    { ...PAGE, title: 'Gate', imageFileName: 'Gate.jpg' },
    { ...PAGE, title: 'Well' },
    { ...PAGE, title: 'Colosseum', coordinates: COLOSSEUM_POSITION },
  ]),
  images: [{ fileName: 'Gate.jpg', byteLengths: { 330: 20 } }],
};

function createLinkedPlace(title, overrides) {
  return createPlace(title, { article: { language: 'en', title }, ...overrides });
}

export const GATE = createLinkedPlace('Gate', { id: 'osm:w1', prominence: 0.5 });
const WELL = createLinkedPlace('Well', { id: 'osm:w2', prominence: 0.4 });
const SIGHTS_WITHOUT_SOURCE = [
  createPlace('Bench', { prominence: 0.9 }),
  createLinkedPlace('Deleted', { prominence: 0.9 }),
];

/** Gives each test the region "main", in which only GATE and the less prominent osm:w2 have an article. */
export async function useNarrationSystem() {
  const catalog = await useCatalog();
  beforeEach(async () => {
    await catalog.pool.query('DELETE FROM narrated_sights');
    await catalog.importPlaces([WELL, GATE, ...SIGHTS_WITHOUT_SOURCE]);
  });

  async function startSystem(modelBehavior = {}) {
    const model = await startModelServer({ text: SAMPLE_NARRATION, ...modelBehavior });
    onTestFinished(model.close);
    const wikimedia = await startWikimediaServer(WIKIMEDIA_FIXTURES);
    onTestFinished(wikimedia.close);
    const environment = { DATABASE_URL: catalog.url, ...model.getEnvironment(), ...wikimedia.environment };
    const { postJson } = await createTestApp({ databaseUrl: catalog.url, environment });
    return {
      model,
      wikimedia,
      environment,
      postJson,
      runCommand: (argumentText = '') =>
        runNarrationCommand(environment, `--region Main --languages en ${argumentText}`),
      getDetails: async (body) =>
        (await postJson('/places/details', { id: GATE.id, language: 'en', ...body })).json(),
    };
  }

  return { catalog, startSystem };
}
