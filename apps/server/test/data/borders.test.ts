import { join } from 'node:path';
import { expect, test } from 'vitest';
import { writeCatalog } from '../../src/catalog/writer/writeCatalog';
import { readExtract } from '../../src/commands/osm-import/readExtract';
import { createCatalogClient } from '../catalog/createCatalogClient';
import { useTestDatabase } from '../support/useTestDatabase';

const { pool } = await useTestDatabase();
for (const region of ['monaco', 'liechtenstein', 'utrecht']) {
  const extract = await readExtract(join(process.env.DATA_DIRECTORY, 'osm', `${region}.osm.pbf`));
  await writeCatalog(pool, [{ region, extract }]);
}
const { findAddress } = await createCatalogClient(pool);

test.each([
  ['France, beside Monaco', 43.742, 7.42],
  ['Austria, beside Liechtenstein', 47.266, 9.542],
  ['De Bilt, beside Utrecht', 52.101, 5.165],
])('gives no address in %s, where the extract has no street', async (_title, lat, lng) => {
  expect(await findAddress({ lat, lng })).toBeNull();
});

test.each([
  ['Liechtenstein, beside Austria', 47.228, 9.554, 'Mauren', 'Liechtenstein'],
  ['Beausoleil, beside Monaco', 43.7425, 7.4255, null, 'France'],
])('names nothing across the border in %s', async (_title, lat, lng, city, country) => {
  expect(await findAddress({ lat, lng })).toMatchObject({ city, country });
});
