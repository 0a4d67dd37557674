import { describe, expect, test } from 'vitest';
import { createModelTestApp } from '../support/createModelTestApp';
import { createErrorBehavior } from '../support/startModelServer';
import { useTestDatabase } from '../support/useTestDatabase';

const database = await useTestDatabase();

describe.each(['anthropic', 'openai', 'openai-compatible'])('%s', (provider) => {
  const createApp = (behavior) => createModelTestApp(database.url, { provider, behavior });

  test('returns the trimmed answer', async () => {
    const { postPrompt } = await createApp({ text: '\nパンテオンへようこそ。\n' });

    expect((await postPrompt()).json()).toEqual({ text: 'パンテオンへようこそ。' });
  });

  test.each([
    ['a refusal', 422, 'content_blocked', { finishReason: 'content-filter' }],
    ['a filtered prompt', 422, 'content_blocked', createErrorBehavior(400, {}, 'content_filter')],
    ['a truncated answer', 502, 'generation_failed', { finishReason: 'length' }],
    ['a blank answer', 502, 'generation_failed', { text: ' \n' }],
    ['HTML in place of JSON', 502, 'generation_failed', { rawResponse: { statusCode: 200, body: '<html>' } }],
    ['HTTP 400', 502, 'generation_failed', createErrorBehavior(400)],
    ['HTTP 401', 502, 'generation_failed', createErrorBehavior(401)],
    ['HTTP 500', 502, 'generation_failed', createErrorBehavior(500)],
    ['HTTP 429', 429, 'rate_limited', createErrorBehavior(429)],
    ['HTTP 503', 429, 'rate_limited', createErrorBehavior(503)],
    ['HTTP 529', 429, 'rate_limited', createErrorBehavior(529)],
    ['HTTP 504', 504, 'timeout', createErrorBehavior(504)],
  ])('maps %s to %i %s', async (_name, expectedStatus, expectedCode, behavior) => {
    const { postPrompt } = await createApp(behavior);

    const response = await postPrompt();

    expect([response.statusCode, response.json().error.code]).toEqual([expectedStatus, expectedCode]);
  });

  test('does not retry a failed call', async () => {
    const { postPrompt, modelServer } = await createApp(createErrorBehavior(429, { 'retry-after': '0' }));

    await postPrompt();

    expect(modelServer.calls).toHaveLength(1);
  });

  test('logs that the provider rejected the key', async () => {
    const { postPrompt, logLines } = await createApp(createErrorBehavior(401));

    await postPrompt();

    expect(logLines).toEqual([
      'The model provider rejected the API key; check MODEL_API_KEY (AI_APICallError HTTP 401)',
    ]);
  });
});

test.each([
  [
    'anthropic',
    { path: '/v1/messages', headers: { 'x-api-key': 'test-api-key' }, body: { max_tokens: 2000 } },
  ],
  [
    'openai',
    {
      path: '/v1/responses',
      headers: { authorization: 'Bearer test-api-key' },
      body: { max_output_tokens: 2000 },
    },
  ],
  [
    'openai-compatible',
    {
      path: '/v1/chat/completions',
      headers: { authorization: 'Bearer test-api-key' },
      body: { max_tokens: 2000 },
    },
  ],
])('calls %s with the key and an output limit', async (provider, expectedCall) => {
  const { postPrompt, modelServer } = await createModelTestApp(database.url, { provider });

  await postPrompt();

  expect(modelServer.calls).toMatchObject([expectedCall]);
});

test('tells OpenAI not to store the request', async () => {
  const { postPrompt, modelServer } = await createModelTestApp(database.url, { provider: 'openai' });

  await postPrompt();

  expect(modelServer.calls[0].body.store).toBe(false);
});

test.each([
  ['gpt-5-mini', 'minimal'],
  ['gpt-4.1-mini', undefined],
  ['ft:gpt-4.1-mini:example', undefined],
])('asks %s for the reasoning effort %s', async (modelId, expectedEffort) => {
  const options = { provider: 'openai', environment: { MODEL_ID: modelId } };
  const { postPrompt, modelServer } = await createModelTestApp(database.url, options);

  await postPrompt();

  expect(modelServer.calls[0].body.reasoning?.effort).toBe(expectedEffort);
});

test.each(['gpt-5-mini', 'o4-mini'])('asks %s for no reasoning summary', async (modelId) => {
  const options = { provider: 'openai', environment: { MODEL_ID: modelId } };
  const { postPrompt, modelServer } = await createModelTestApp(database.url, options);

  await postPrompt();

  expect(modelServer.calls[0].body).not.toHaveProperty('reasoning.summary');
});

test.each([
  ['eos', 200],
  ['end', 200],
  [null, 200],
  ['model_length', 502],
  ['max_tokens', 502],
  ['abort', 502],
])('answers the finish_reason %s with %i', async (finishReason, expectedStatus) => {
  const choice = { message: { role: 'assistant', content: 'Look up.' }, finish_reason: finishReason };
  const rawResponse = { statusCode: 200, body: JSON.stringify({ choices: [choice] }) };
  const { postPrompt } = await createModelTestApp(database.url, { behavior: { rawResponse } });

  expect((await postPrompt()).statusCode).toBe(expectedStatus);
});

test('calls a compatible server without a key', async () => {
  const { postPrompt, modelServer } = await createModelTestApp(database.url, {
    environment: { MODEL_API_KEY: '' },
  });

  await postPrompt();

  expect(modelServer.calls[0].headers).not.toHaveProperty('authorization');
});

test("puts the policy before the client's system text", async () => {
  const { postPrompt, modelServer } = await createModelTestApp(database.url);

  await postPrompt();

  expect(modelServer.calls[0].body.messages).toEqual([
    { role: 'system', content: expect.stringMatching(/^You are the tour guide .+\n\nWrite in English\.$/) },
    { role: 'user', content: 'Tell me about the Pantheon.' },
  ]);
});

test.each([
  ['<think>The user wants\na story.</think>\n\nLook up.', 'Look up.'],
  ['The user wants a story.</think>Look up.', 'Look up.'],
  ['Look up.<think>Add a detail.</think>See the dome.', 'Look up.\nSee the dome.'],
  ['<thinking>Plan it.</thinking>\nLook up.', 'Look up.'],
  ['<thought>Plan it.</thought>Look up.', 'Look up.'],
  ['<reasoning>Plan it.</reasoning>Look up.', 'Look up.'],
  ['[THINK]Plan it.[/THINK]Look up.', 'Look up.'],
])('removes the reasoning from %j', async (text, expectedText) => {
  const { postPrompt } = await createModelTestApp(database.url, { behavior: { text } });

  expect((await postPrompt()).json()).toEqual({ text: expectedText });
});

test.each(['<think>No answer follows.</think>', '[THINK]Never closed.', 'Look up. <think>Never closed.'])(
  'answers 502 to %j',
  async (text) => {
    const { postPrompt } = await createModelTestApp(database.url, { behavior: { text } });

    expect((await postPrompt()).statusCode).toBe(502);
  },
);

test.each([
  [{ 'retry-after': '20' }, '20'],
  [{ 'retry-after': '1.5' }, '2'],
  [{ 'retry-after': 'Wed, 21 Oct 2015 07:28:00 GMT' }, '1'],
  [{ 'retry-after': 'soon' }, '10'],
  [{}, '10'],
])("turns the provider's headers %j into Retry-After %s", async (headers, expectedSeconds) => {
  const { postPrompt } = await createModelTestApp(database.url, {
    behavior: createErrorBehavior(429, headers),
  });

  expect((await postPrompt()).headers['retry-after']).toBe(expectedSeconds);
});

test('answers 502 when the provider is unreachable', async () => {
  const { postPrompt, modelServer } = await createModelTestApp(database.url);
  await modelServer.close();

  expect((await postPrompt()).statusCode).toBe(502);
});
