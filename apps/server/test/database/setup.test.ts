import { readdirSync } from 'node:fs';
import { userInfo } from 'node:os';
import { noop } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createDatabaseIfMissing } from '../../src/database/createDatabaseIfMissing';
import { buildClientConfig, createPool } from '../../src/database/createPool';
import { migrateDatabase } from '../../src/database/migrateDatabase';
import { createLogger } from '../../src/http/Logger';
import { createTestDatabaseUrl, dropDatabase } from '../support/createTestDatabase';

const migrationNames = readdirSync(new URL('../../migrations', import.meta.url)).map((fileName) =>
  fileName.replace('.sql', ''),
);

function reserveDatabaseUrl() {
  const databaseUrl = createTestDatabaseUrl();
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

test('concurrent callers all succeed in creating a missing database', async () => {
  const databaseUrl = reserveDatabaseUrl();

  await Promise.all([createDatabaseIfMissing(databaseUrl), createDatabaseIfMissing(databaseUrl)]);

  expect(await migrateDatabase(databaseUrl)).toEqual(migrationNames);
});

test('concurrent callers apply each migration once', async () => {
  const databaseUrl = reserveDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  const appliedNames = await Promise.all([migrateDatabase(databaseUrl), migrateDatabase(databaseUrl)]);

  expect(appliedNames.flat()).toEqual(migrationNames);
});

test.each([
  [{}, '2500ms'],
  [{ allowsLongStatements: true }, '0'],
])('a pool with the options %j has the statement timeout %s', async (options, expectedTimeout) => {
  const databaseUrl = reserveDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const pool = createPool(databaseUrl, createLogger(noop), options);
  onTestFinished(() => pool.end());

  expect((await pool.query('SHOW statement_timeout')).rows).toEqual([{ statement_timeout: expectedTimeout }]);
});

test("the default user is the operating system's, even without $USER", () => {
  vi.stubEnv('USER', undefined).stubEnv('PGUSER', undefined);
  onTestFinished(() => vi.unstubAllEnvs());

  expect(buildClientConfig('postgres://localhost/tour_guide').user).toBe(userInfo().username);
});
