import { assert, onTestFinished } from 'vitest';
import type { CatalogPlace } from '../../../src/catalog/catalogTypes';
import { loadConfig } from '../../../src/config';
import { registerDetailsRoutes } from '../../../src/features/details/registerDetailsRoutes';
import { createHttpServer } from '../../../src/http/HttpServer';
import { createLogger } from '../../../src/http/Logger';
import { createWikipediaPlaceProvider } from '../../../src/wikimedia/fallback/createWikipediaPlaceProvider';
import { createWikimedia } from '../../../src/wikimedia/Wikimedia';
import { createPlace } from '../../catalog/catalogFixtures';
import { startWikimediaServer } from './startWikimediaServer';
import type { WikimediaFixtures } from './wikimediaFixtures';

/** Never reached, however slow the machine is. */
const UNREACHED_TIMEOUT_MS = 60_000;

const SIGHT_ID = 'osm:w1';
export const ROME = { lat: 41.8986, lng: 12.4769 };

export const EMPTY_NARRATION_READER = {
  findSightId: async () => null,
  findDetails: async () => null,
  findPhoto: async () => null,
};

interface DetailsTestOptions extends Partial<WikimediaFixtures> {
  timeoutMs?: number;
  /** The map data of SIGHT_ID, which defaults to a church in Rome that has only a name. */
  record?: Partial<CatalogPlace>;
  isCatalogPartial?: boolean;
}

/** Connects the real Wikimedia clients to a loopback server that closes when the test ends. */
export async function createTestWikimedia(fixtures: Partial<WikimediaFixtures> = {}) {
  const server = await startWikimediaServer(fixtures);
  onTestFinished(server.close);
  const wikimedia = createWikimedia(loadConfig(server.environment).wikimedia, UNREACHED_TIMEOUT_MS);
  assert(wikimedia);
  return { server, wikimedia, placeProvider: createWikipediaPlaceProvider(wikimedia) };
}

export function createSightRecord(overrides: Partial<CatalogPlace> = {}): CatalogPlace {
  return createPlace('Pantheon', {
    id: SIGHT_ID,
    ...ROME,
    category: 'worship',
    city: { local: 'Roma' },
    countryCode: 'IT',
    ...overrides,
  });
}

/** Serves the details and photo routes from a catalog of one sight and a loopback Wikimedia. */
export async function createDetailsApp({
  record,
  isCatalogPartial = false,
  timeoutMs = UNREACHED_TIMEOUT_MS,
  ...fixtures
}: DetailsTestOptions = {}) {
  const { server, wikimedia } = await createTestWikimedia(fixtures);
  const logLines: string[] = [];
  const logger = createLogger((line) => logLines.push(line));
  const app = await createHttpServer(logger);
  onTestFinished(() => app.close());
  registerDetailsRoutes(app, {
    wikimedia,
    logger,
    narrationReader: EMPTY_NARRATION_READER,
    detailsTimeoutMs: timeoutMs,
    findSightRecord: async (id) => ({
      record: id === SIGHT_ID ? createSightRecord(record) : null,
      isPartial: isCatalogPartial,
    }),
  });

  const postDetails = ({ id = SIGHT_ID, language = 'en' } = {}) =>
    app.inject({ method: 'POST', url: '/places/details', payload: { id, language } });
  return {
    server,
    wikimedia,
    logLines,
    postDetails,
    getDetails: async (body?: { id?: string; language?: string }) => (await postDetails(body)).json(),
    postPhoto: (id = SIGHT_ID) => app.inject({ method: 'POST', url: '/places/photo', payload: { id } }),
  };
}
