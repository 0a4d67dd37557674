import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { selectExpoOfflineValue } from '../selectExpoOfflineValue';

async function createProjectWithFakeExpo(exitCode) {
  const projectDirectory = await mkdtemp(join(tmpdir(), 'expo-'));
  onTestFinished(() => rm(projectDirectory, { recursive: true }));
  const binDirectory = join(projectDirectory, 'node_modules/.bin');
  await mkdir(binDirectory, { recursive: true });
  await writeFile(join(binDirectory, 'expo'), `#!/bin/sh\nexit ${exitCode}\n`, { mode: 0o755 });
  return projectDirectory;
}

test('starts Expo online when its servers confirm the account', async () => {
  expect(await selectExpoOfflineValue(await createProjectWithFakeExpo(0))).toBe('0');
});

test('starts Expo offline when it is signed out or cannot reach its servers', async () => {
  expect(await selectExpoOfflineValue(await createProjectWithFakeExpo(1))).toBe('1');
});
