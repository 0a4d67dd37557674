import { expect, test } from 'vitest';
import { runNarrationCommand } from '../support/runCommand';
import { SAMPLE_NARRATION } from '../support/sampleNarration';
import { createErrorBehavior } from '../support/startModelServer';
import { THUMBNAIL_BYTES } from '../support/wikimedia/startWikimediaServer';
import { GATE, useNarrationSystem } from './useNarrationSystem';

const { catalog, startSystem } = await useNarrationSystem();

test('stores the narration as plain text, with its source and photo credit', async () => {
  const { runCommand, getDetails, wikimedia } = await startSystem({
    text: `**${SAMPLE_NARRATION}**`,
  });

  await runCommand();
  wikimedia.setInterceptor(() => 'server-error');

  expect(await getDetails()).toMatchObject({
    narration: SAMPLE_NARRATION,
    sources: [{ title: 'Gate' }],
    photo: { author: 'Sample author' },
  });
});

test.each([
  ['photo', undefined, THUMBNAIL_BYTES.length],
  ['thumbnail', 'thumbnail', 20],
])('stores the %s', async (_description, size, expectedLength) => {
  const { runCommand, postJson, wikimedia } = await startSystem();

  await runCommand();
  wikimedia.setInterceptor(() => 'server-error');

  expect((await postJson('/places/photo', { id: GATE.id, size })).rawPayload).toHaveLength(expectedLength);
});

test('--limit counts the most prominent sights that have a source', async () => {
  const { runCommand } = await startSystem();

  await runCommand('--limit 1 --narration-length short');

  const { rows } = await catalog.pool.query('SELECT sight_id, narration_length FROM narrations');
  expect(rows).toEqual([{ sight_id: 'osm:w1', narration_length: 'short' }]);
});

test('resumes after a kill without paying for a stored narration again', async () => {
  const { runCommand, model } = await startSystem();
  const killedRun = runCommand('--concurrency 1');
  await model.waitForCall();
  model.setBehavior({ delayMs: Infinity });
  await model.waitForCall();
  killedRun.kill('SIGKILL');
  await killedRun;
  model.setBehavior({ text: SAMPLE_NARRATION });

  const { stdout } = await runCommand();

  expect(stdout).toBe('Stored: 1\nAlready stored: 1\nGave up on: 0');
  expect(model.calls).toHaveLength(3);
});

test.each([
  ['replaces a stored narration', `Look up. ${SAMPLE_NARRATION}`, `Look up. ${SAMPLE_NARRATION}`],
  ['keeps a stored narration when the new one is rejected', 'Look up.', SAMPLE_NARRATION],
])('--overwrite %s', async (_description, text, expectedNarration) => {
  const { runCommand, model, getDetails } = await startSystem();
  await runCommand();
  model.setBehavior({ text });

  await runCommand('--overwrite');

  expect((await getDetails()).narration).toBe(expectedNarration);
});

test('tries a rejected text twice more, then reports it', async () => {
  const { runCommand, model } = await startSystem({ text: `${SAMPLE_NARRATION} It burned in 1732.` });

  const { stdout } = await runCommand('--limit 1');

  expect(model.calls).toHaveLength(3);
  expect(stdout).toBe(
    'Stored: 0\nAlready stored: 0\nGave up on: 1\n  osm:w1 (Gate) in en: The text failed these checks: years',
  );
});

test("waits out the provider's limit", async () => {
  const { runCommand, model } = await startSystem(createErrorBehavior(429, { 'retry-after': '1' }));

  const run = runCommand('--limit 1');
  while (model.calls.length < 3) await model.waitForCall();
  model.setBehavior({ text: SAMPLE_NARRATION });

  expect((await run).stdout).toContain('Stored: 1');
});

test("waits out Wikimedia's limit", async () => {
  const { runCommand, wikimedia } = await startSystem();
  const refusal = { status: 429, headers: { 'retry-after': '2' }, body: '' };
  wikimedia.setInterceptor(() => (wikimedia.requests.length === 1 ? refusal : undefined));

  expect((await runCommand()).stdout).toBe('Stored: 2\nAlready stored: 0\nGave up on: 0');
});

test('does not pay for a sight whose photo cannot be downloaded', async () => {
  const { runCommand, wikimedia, model } = await startSystem();
  wikimedia.setInterceptor(({ site }) => (site === 'thumbnail' ? 'server-error' : undefined));

  const { stdout } = await runCommand('--limit 1');

  expect(stdout).toContain('osm:w1 (Gate) in en: Wikimedia failed');
  expect(model.calls).toEqual([]);
});

test('stops early and fails when the provider rejects the key', async () => {
  const { runCommand, model } = await startSystem(createErrorBehavior(401));
  await catalog.importPlaces(
    Array.from({ length: 40 }, (_, index) => ({ ...GATE, id: `osm:w${index}` })),
    { isForced: true },
  );

  const { exitCode, stderr } = await runCommand();

  expect([exitCode, stderr]).toEqual([1, expect.stringContaining('check MODEL_API_KEY')]);
  expect(model.calls.length).toBeLessThan(40);
});

test('--dry-run prints the count and tokens, and calls no model', async () => {
  const { runCommand, model } = await startSystem();

  const { stdout } = await runCommand('--languages en,DE --dry-run');

  expect(stdout).toMatch(
    /^Dry run: 4 narrations to generate, with about \d{4} input tokens and 1920 output tokens/,
  );
  expect(model.calls).toEqual([]);
});

test.each([
  ['--languages en', { MODEL_PROVIDER: '' }, /^No model is configured/],
  ['--languages en', { WIKIMEDIA_ENABLED: 'false' }, /^WIKIMEDIA_ENABLED must be true/],
  ['--languages en --region atlantis', {}, /^--region: no region is named "atlantis"/],
  ['--languages en --limit 0', {}, /^--limit: must be an integer .*, received "0"$/],
  ['', {}, /^--languages: must list language codes/],
])('refuses "%s" with the variables %j', async (argumentText, variables, expectedMessage) => {
  const { environment } = await startSystem();

  const { exitCode, stderr } = await runNarrationCommand({ ...environment, ...variables }, argumentText);

  expect([exitCode, stderr]).toEqual([1, expect.stringMatching(expectedMessage)]);
});
