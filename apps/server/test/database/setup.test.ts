import { readdirSync } from 'node:fs';
import { userInfo } from 'node:os';
import { noop } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createDatabaseIfMissing } from '../../src/database/createDatabaseIfMissing';
import { buildClientConfig, createPool } from '../../src/database/createPool';
import { migrateDatabase } from '../../src/database/migrateDatabase';
import { runWithClient } from '../../src/database/runWithClient';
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

test('ignores a slash that ends the URL', () => {
  expect(buildClientConfig('postgres://localhost/guide/').database).toBe('guide');
});

test.each([
  ['50%off', '50%off'],
  ['100%', '100%'],
  ['50%25de', '50%de'],
])('reads the password %s as %s', (password, expectedPassword) => {
  expect(buildClientConfig(`postgres://me:${password}@localhost/guide`).password).toBe(expectedPassword);
});

test('explains a % that starts an invalid escape in the password', () => {
  expect(() => buildClientConfig('postgres://me:50%de@localhost/guide')).toThrow('Write % as %25');
});

test('refuses a LATIN1 database', async () => {
  const databaseUrl = reserveDatabaseUrl();
  const config = buildClientConfig(databaseUrl);
  await runWithClient({ ...config, database: 'postgres' }, (client) =>
    client.query(`CREATE DATABASE ${config.database} TEMPLATE template0 ENCODING 'LATIN1' LOCALE 'C'`),
  );

  await expect(migrateDatabase(databaseUrl)).rejects.toThrow('its encoding is LATIN1');
});

test('says how to create a database that is missing', async () => {
  await expect(migrateDatabase(reserveDatabaseUrl())).rejects.toThrow(
    /does not exist\. To create it, run: CREATE DATABASE "tour_guide_test_\w+"/,
  );
});

test('names the CREATEDB right when the database cannot be created', async () => {
  // A test cannot count on being allowed to create a user, so this makes CREATE DATABASE fail in another way.
  const databaseUrl = new URL(reserveDatabaseUrl());
  databaseUrl.searchParams.set('options', '-cdefault_transaction_read_only=on');

  await expect(createDatabaseIfMissing(databaseUrl.href)).rejects.toThrow(
    'The database does not exist. Have a user with the CREATEDB right run: CREATE DATABASE',
  );
});
