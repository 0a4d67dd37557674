import { expect, test } from 'vitest';
import { createRoutingServer } from '../../dev/routing/createRoutingServer';
import { parseRoutingArguments } from '../../dev/routing/parseRoutingArguments';

test('serves on port 8002 by default, and resolves a file against the working directory', () => {
  expect(parseRoutingArguments(['routingCommand.test.ts'], import.meta.dirname)).toEqual({
    extractPaths: [import.meta.filename],
    port: 8002,
    directory: null,
  });
});

test.each([
  [[], 'At least one FILE is required'],
  [['--directory', 'empty'], 'At least one FILE is required'],
  [['missing.osm.pbf'], 'missing.osm.pbf does not exist'],
  [['--port', 'http'], '--port must be an integer from 0 to 65535, received "http"'],
  [['--tiles'], "Unknown option '--tiles'"],
])('rejects the arguments %j', (args, expectedMessage) => {
  expect(() => parseRoutingArguments(args, import.meta.dirname)).toThrow(`${expectedMessage}. Usage:`);
});

test("answers an error of the engine as Valhalla's own server does", async () => {
  const error = Object.assign(new Error('No path could be found for input'), { code: 442, httpCode: 400 });
  const server = createRoutingServer({ route: () => Promise.reject(error) });

  const response = await server.inject({ method: 'POST', url: '/route', payload: {} });

  expect([response.statusCode, response.json().error_code]).toEqual([400, 442]);
});
