import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { expect, onTestFinished, test, vi } from 'vitest';
import { loadConfig, loadDatabaseUrl, VARIABLE_NAMES } from '../src/config';
import { readEnvironment } from '../src/readEnvironment';

const exampleVariables = parseEnv(readFileSync(new URL('../../../.env.example', import.meta.url), 'utf8'));

function writeEnvFile(text) {
  const directory = mkdtempSync(join(tmpdir(), 'tour-guide-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  writeFileSync(join(directory, '.env'), text);
  return join(directory, '.env');
}

test('has a default for every variable', () => {
  expect(loadConfig({})).toEqual({
    databaseUrl: 'postgres://localhost/tour_guide',
    catalogDatabaseUrl: 'postgres://localhost/tour_guide',
    host: '0.0.0.0',
    port: 3000,
    model: null,
    wikimedia: {
      isEnabled: true,
      contact: null,
      wikipediaApiUrl: 'https://{language}.wikipedia.org/w/api.php',
      wikidataApiUrl: 'https://www.wikidata.org/w/api.php',
      requestsPerMinute: 200,
    },
    routingUrl: null,
    limits: {
      placesPerMinute: 600,
      generationsPerClientPerMinute: 30,
      generationsPerClientPerDay: 500,
      generationsPerDay: 10_000,
      concurrentGenerations: 500,
    },
    trustedProxies: [],
  });
});

test('treats empty and blank variables as unset', () => {
  const environment = Object.fromEntries(VARIABLE_NAMES.map((name, index) => [name, ' '.repeat(index % 2)]));

  expect(loadConfig(environment)).toEqual(loadConfig({}));
});

test.each([
  [{ PORT: ' 8080\r' }, { port: 8080 }],
  [{ WIKIMEDIA_ENABLED: 'FALSE' }, { wikimedia: { isEnabled: false } }],
  [{ MODEL_PROVIDER: 'OpenAI', MODEL_ID: 'a', MODEL_API_KEY: 'b' }, { model: { provider: 'openai' } }],
  [
    { TRUSTED_PROXIES: '10.0.0.0/8, fd00::/8 127.0.0.1,' },
    { trustedProxies: ['10.0.0.0/8', 'fd00::/8', '127.0.0.1'] },
  ],
  [{ DATABASE_URL: 'postgresql://me@/db?host=/tmp' }, { databaseUrl: 'postgresql://me@/db?host=/tmp' }],
])('accepts %j', (environment, expectedConfig) => {
  expect(loadConfig(environment)).toMatchObject(expectedConfig);
});

test.each([
  [{ PORT: '70000' }, 'PORT must be an integer from 0 to 65535, received "70000".'],
  [{ MAX_GENERATIONS_PER_DAY: '10.000' }, 'must be an integer from 0 to 2000000000, received "10.000".'],
  [{ WIKIMEDIA_ENABLED: 'maybe' }, 'WIKIMEDIA_ENABLED must be true or false, received "maybe".'],
  [{ MODEL_PROVIDER: 'acme' }, 'must be one of anthropic, openai, openai-compatible, received "acme".'],
  [{ MODEL_PROVIDER: 'openai' }, 'MODEL_ID must be set when MODEL_PROVIDER is openai.'],
  [
    { MODEL_PROVIDER: 'anthropic', MODEL_ID: 'a' },
    'MODEL_API_KEY must be set when MODEL_PROVIDER is anthropic.',
  ],
  [{ MODEL_PROVIDER: 'openai-compatible', MODEL_ID: 'a' }, 'MODEL_BASE_URL must be set'],
  [{ MODEL_BASE_URL: 'localhost:11434' }, 'MODEL_BASE_URL must be an http:// or https:// URL.'],
  [{ MODEL_API_KEY: '“key”' }, 'MODEL_API_KEY must hold only printable ASCII characters'],
  [{ WIKIMEDIA_CONTACT: 'me' }, 'WIKIMEDIA_CONTACT must hold an email address or an http(s) URL'],
  [{ WIKIMEDIA_CONTACT: 'jörg@example.org' }, 'WIKIMEDIA_CONTACT must hold only printable ASCII characters'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES must list CIDR ranges such as 10.0.0.0/8, received "true".'],
  [{ TRUSTED_PROXIES: '0.0.0.0/0' }, 'TRUSTED_PROXIES must not hold a /0 range'],
])('rejects %j', (environment, expectedMessage) => {
  expect(() => loadConfig(environment)).toThrow(expectedMessage);
});

test('rejects an invalid DATABASE_URL without quoting its password', () => {
  expect(() => loadConfig({ DATABASE_URL: 'postgres://me:se#cret@localhost/db' })).toThrow(
    /^DATABASE_URL must have the form postgres:\/\/USER:PASSWORD@HOST:PORT\/DATABASE, with special characters percent-encoded\.$/,
  );
});

test('loadDatabaseUrl ignores the other variables', () => {
  expect(loadDatabaseUrl({ PORT: 'invalid' })).toBe('postgres://localhost/tour_guide');
});

test('reads a .env file with a byte order mark and CRLF line endings', () => {
  const envFile = writeEnvFile(
    '\uFEFFFIRST_VARIABLE=1\r\nEMPTY_VARIABLE=\r\n# Comment\r\nLAST_VARIABLE="a b"\r\n',
  );

  expect(readEnvironment(envFile)).toMatchObject({
    FIRST_VARIABLE: '1',
    EMPTY_VARIABLE: '',
    LAST_VARIABLE: 'a b',
  });
});

test('an empty variable of the process overrides the .env file', () => {
  vi.stubEnv('MODEL_PROVIDER', '');
  onTestFinished(() => vi.unstubAllEnvs());

  expect(readEnvironment(writeEnvFile('MODEL_PROVIDER=openai')).MODEL_PROVIDER).toBe('');
});

test('.env.example lists every variable', () => {
  expect(Object.keys(exampleVariables)).toEqual(expect.arrayContaining(VARIABLE_NAMES));
});

test('.env.example holds the defaults', () => {
  expect(loadConfig(exampleVariables)).toEqual(loadConfig({}));
});
