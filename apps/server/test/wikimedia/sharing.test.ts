import { EventEmitter, once } from 'node:events';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestApp } from '../support/createTestApp';
import { repeatRequest } from '../support/repeatRequest';
import { REQUEST_BODIES } from '../support/requestBodies';
import { startColosseumWikimedia } from '../support/startColosseumWikimedia';
import { useTestDatabase } from '../support/useTestDatabase';

const NEARBY_BODY = REQUEST_BODIES['/places/nearby'];
const THUMBNAIL_BODY = { ...REQUEST_BODIES['/places/photo'], size: 'thumbnail' };
const OTHER_CLIENT = { 'x-forwarded-for': '192.0.2.1' };

const database = await useTestDatabase();

/** Timers are fake, so that no deadline passes unless the test advances them. */
async function createApp() {
  const wikimedia = await startColosseumWikimedia();
  const environment = { ...wikimedia.environment, TRUSTED_PROXIES: '127.0.0.1' };
  const { postJson } = await createTestApp({ databaseUrl: database.url, environment });
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'performance'] });
  onTestFinished(wikimedia.close);
  onTestFinished(() => void vi.useRealTimers());

  /** Resolves once Wikimedia holds the next `requestCount` requests, to a function that answers them. */
  async function holdRequests(requestCount) {
    const events = new EventEmitter();
    wikimedia.setInterceptor(async () => {
      if (wikimedia.requests.length === requestCount) events.emit('held');
      if (wikimedia.requests.length <= requestCount) await once(events, 'released');
    });
    await once(events, 'held');
    return () => events.emit('released');
  }

  const getDetails = async () =>
    (await postJson('/places/details', REQUEST_BODIES['/places/details'])).json();
  return { wikimedia, postJson, holdRequests, getDetails };
}

test('details get their source while a nearby query waits for Wikimedia', async () => {
  const { postJson, holdRequests, getDetails } = await createApp();
  void postJson('/places/nearby', { ...NEARBY_BODY, radius: 10_000 }, OTHER_CLIENT);
  await holdRequests(2);

  expect(await getDetails()).toMatchObject({ sources: [{ title: 'Colosseum' }], isPartial: false });
});

test('details do not wait for the thumbnail of the same sight', async () => {
  const { postJson, holdRequests, getDetails } = await createApp();
  void postJson('/places/photo', THUMBNAIL_BODY);
  await holdRequests(1);

  expect(await getDetails()).toMatchObject({ sources: [{ title: 'Colosseum' }], isPartial: false });
});

test('details get their source after the same client has asked for 200 thumbnails', async () => {
  const { postJson, getDetails } = await createApp();
  await repeatRequest(200, (index) =>
    postJson('/places/photo', { ...THUMBNAIL_BODY, id: `wikidata:Q${index + 1}` }),
  );

  expect(await getDetails()).toMatchObject({ sources: [{ title: 'Colosseum' }], isPartial: false });
});

test('a nearby query is complete after another client has asked for 30 areas', async () => {
  const { postJson } = await createApp();
  for (const lng of range(30))
    await postJson('/places/nearby', { ...NEARBY_BODY, lng, radius: 10_000 }, OTHER_CLIENT);

  expect((await postJson('/places/nearby', NEARBY_BODY)).json().isPartial).toBe(false);
});

test('the retry of a nearby query that timed out repeats no request', async () => {
  const { wikimedia, postJson, holdRequests } = await createApp();
  const body = { ...NEARBY_BODY, radius: 100 };
  const firstResponse = postJson('/places/nearby', body);
  const releaseRequests = await holdRequests(1);
  vi.advanceTimersByTime(3_000);
  await firstResponse;
  releaseRequests();

  await postJson('/places/nearby', body);

  expect(wikimedia.requests).toHaveLength(1);
});

test('downloads a thumbnail at 330 pixels', async () => {
  const { wikimedia, postJson } = await createApp();

  await postJson('/places/photo', THUMBNAIL_BODY);

  expect(wikimedia.requests.at(-1)).toMatchObject({ site: 'thumbnail', parameters: { width: '330' } });
});
