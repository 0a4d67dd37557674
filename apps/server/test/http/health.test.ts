import { expect, test } from 'vitest';
import { createTestApp } from '../support/createTestApp';
import { createTestDatabaseUrl } from '../support/createTestDatabase';
import { useTestDatabase } from '../support/useTestDatabase';

const database = await useTestDatabase();

test.each(['/health', '/ready'])('%s answers 204 when the database answers', async (url) => {
  const { app } = await createTestApp({ databaseUrl: database.url });

  expect((await app.inject(url)).statusCode).toBe(204);
});

test('/health answers 204 without a database', async () => {
  const { app } = await createTestApp({ databaseUrl: createTestDatabaseUrl() });

  expect((await app.inject('/health')).statusCode).toBe(204);
});

test('/ready answers 503 without a database', async () => {
  const { app } = await createTestApp({ databaseUrl: createTestDatabaseUrl() });

  const response = await app.inject('/ready');

  expect(response.statusCode).toBe(503);
  expect(response.json()).toEqual({
    error: { code: 'unavailable', message: 'The database does not answer' },
  });
});
