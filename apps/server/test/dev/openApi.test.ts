import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { buildOpenApiDocument, OPENAPI_FILE } from '../../dev/buildOpenApiDocument';

const committedDocument = JSON.parse(readFileSync(OPENAPI_FILE, 'utf8'));

test('docs/openapi.json is current; `npm run openapi` updates it', async () => {
  expect(committedDocument).toEqual(await buildOpenApiDocument());
});

test('every operation describes its successful response and its errors', () => {
  const operations = Object.values(committedDocument.paths).flatMap(Object.values);

  expect(operations.map(({ responses }) => Object.keys(responses).join())).toEqual([
    ...Array(2).fill('204,default'),
    ...Array(7).fill('200,default'),
  ]);
});
