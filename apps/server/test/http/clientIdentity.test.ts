import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { createTestApp } from '../support/createTestApp';
import { repeatRequest } from '../support/repeatRequest';
import { SAMPLE_PROMPT } from '../support/requestBodies';
import { useTestDatabase } from '../support/useTestDatabase';

const database = await useTestDatabase();

/** Each sender is [socket address, X-Forwarded-For]. */
async function isSameClient(firstSender, secondSender, trustedProxies) {
  const environment = { RATE_LIMIT_GENERATE_PER_MINUTE: '1', TRUSTED_PROXIES: trustedProxies };
  const { app } = await createTestApp({ databaseUrl: database.url, environment });
  const postFrom = ([remoteAddress, forwardedFor]) => {
    const headers = forwardedFor ? { 'x-forwarded-for': forwardedFor } : {};
    return app.inject({ method: 'POST', url: '/generate', payload: SAMPLE_PROMPT, remoteAddress, headers });
  };

  expect((await postFrom(firstSender)).statusCode).toBe(200);
  return (await postFrom(secondSender)).statusCode === 429;
}

test.each([
  ['two IPv4 addresses', false, ['192.0.2.1'], ['192.0.2.2']],
  ['an IPv4 address and its IPv6 form', true, ['192.0.2.1'], ['::ffff:192.0.2.1']],
  ['the IPv6 forms of two IPv4 addresses', false, ['::ffff:192.0.2.1'], ['::ffff:192.0.2.2']],
  ['two addresses of one /64 prefix', true, ['2001:db8:0:1::1'], ['2001:DB8:0:1:ffff::2']],
  ['two /64 prefixes', false, ['2001:db8:0:1::1'], ['2001:db8:0:2::1']],
  ['two forged headers', true, ['192.0.2.1', '198.51.100.1'], ['192.0.2.1', '198.51.100.2']],
])('without trusted proxies, %s are one client: %s', async (_name, expected, firstSender, secondSender) => {
  expect(await isSameClient(firstSender, secondSender)).toBe(expected);
});

test.each([
  ['two forwarded addresses', false, ['10.0.0.1', '192.0.2.1'], ['10.0.0.1', '192.0.2.2']],
  [
    'forged entries before the real one',
    true,
    ['10.0.0.1', '198.51.100.1, 192.0.2.1'],
    ['10.0.0.2', '198.51.100.2, 192.0.2.1'],
  ],
  ['headers that bypass the proxy', true, ['192.0.2.1', '198.51.100.1'], ['192.0.2.1', '198.51.100.2']],
  ['two ports of one address', true, ['10.0.0.1', '192.0.2.1:50001'], ['10.0.0.1', '192.0.2.1:50002']],
  ['two addresses with ports', false, ['10.0.0.1', '192.0.2.1:50001'], ['10.0.0.1', '192.0.2.2:50001']],
  ['entries that are not addresses', true, ['10.0.0.1', 'first'], ['10.0.0.1', 'second']],
])('behind a trusted proxy, %s are one client: %s', async (_name, expected, firstSender, secondSender) => {
  expect(await isSameClient(firstSender, secondSender, '10.0.0.0/8')).toBe(expected);
});

test.each([
  ['two users', false, '192.0.2.1', '192.0.2.2'],
  ['forged entries from a private address', true, '192.0.2.1, 192.168.0.5', '192.0.2.2, 192.168.0.5'],
])(
  'behind the proxy of compose.yaml, %s are one client: %s',
  async (_name, expected, firstHeader, secondHeader) => {
    const composeText = readFileSync(new URL('../../../../compose.yaml', import.meta.url), 'utf8');
    const trustedProxies = /TRUSTED_PROXIES: ([^$]+)/.exec(composeText)?.[1];
    const gateway = /gateway: (.+)/.exec(composeText)?.[1];

    expect(await isSameClient([gateway, firstHeader], [gateway, secondHeader], trustedProxies)).toBe(
      expected,
    );
  },
);

test.each([
  ['one /48 prefix', [200, 200, 200, 200, 429], '2001:db8:0:INDEX::1'],
  ['different /48 prefixes', [200, 200, 200, 200, 200], '2001:db8:INDEX::1'],
])('with a limit of 1, five subscribers of %s get %j', async (_name, expectedStatuses, addressPattern) => {
  const environment = { RATE_LIMIT_GENERATE_PER_DAY: '1', TRUSTED_PROXIES: '127.0.0.1' };
  const { postJson } = await createTestApp({ databaseUrl: database.url, environment });

  const statuses = await repeatRequest(5, (index) =>
    postJson('/generate', SAMPLE_PROMPT, {
      'x-forwarded-for': addressPattern.replace('INDEX', String(index)),
    }),
  );

  expect(statuses).toEqual(expectedStatuses);
});

test.each([
  ['a private address, without TRUSTED_PROXIES', 1, '', '172.18.0.1', '192.0.2.1'],
  ['a private address that is not listed', 1, '127.0.0.1', '172.18.0.1', '192.0.2.1'],
  ['an unlisted proxy behind a listed one', 1, '127.0.0.1', '127.0.0.1', '192.0.2.1, 10.0.0.1'],
  ['a listed proxy with a private client', 0, '127.0.0.1', '127.0.0.1', '192.168.0.5'],
  ['a public address', 0, '', '198.51.100.1', '192.0.2.1'],
])(
  'a request forwarded by %s logs %i warnings',
  async (_name, expectedCount, trustedProxies, remoteAddress, forwardedFor) => {
    const environment = { TRUSTED_PROXIES: trustedProxies };
    const { app, logLines } = await createTestApp({ databaseUrl: database.url, environment });

    await app.inject({ url: '/health', remoteAddress, headers: { 'x-forwarded-for': forwardedFor } });

    expect(logLines.filter((line) => line.includes('TRUSTED_PROXIES'))).toHaveLength(expectedCount);
  },
);

test.each([
  ['POST', '/generate', 1],
  ['GET', '/health', 0],
])('%s %s from a proxy that omits X-Forwarded-For logs %i warnings', async (method, url, expectedCount) => {
  const environment = { TRUSTED_PROXIES: '10.0.0.1' };
  const { app, logLines } = await createTestApp({ databaseUrl: database.url, environment });

  await app.inject({ method, url, remoteAddress: '10.0.0.1' });

  expect(logLines.filter((line) => line.includes('without X-Forwarded-For'))).toHaveLength(expectedCount);
});
