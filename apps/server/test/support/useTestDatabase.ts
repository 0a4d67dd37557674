import { afterAll } from 'vitest';
import { createTestDatabase, type TestDatabase } from './createTestDatabase';

/** Gives a test file its own database: `const database = await useTestDatabase()` at the top level. */
export async function useTestDatabase(): Promise<TestDatabase> {
  const database = await createTestDatabase();
  afterAll(database.drop);
  return database;
}
