import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { buildOpenApiDocument, OPENAPI_FILE } from './buildOpenApiDocument';

const json = JSON.stringify(await buildOpenApiDocument());
await writeFile(OPENAPI_FILE, await format(json, { ...(await resolveConfig(OPENAPI_FILE)), parser: 'json' }));
