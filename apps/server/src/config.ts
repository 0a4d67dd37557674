import { mapValues, pickBy } from 'es-toolkit';
import { z } from 'zod';
import { type Environment, readEnvironment } from './readEnvironment';
import { StartupError } from './StartupError';

const MODEL_PROVIDERS = ['anthropic', 'openai', 'openai-compatible'] as const;
const MAX_LIMIT = 2_000_000_000;

export type ModelConfig =
  | { provider: 'anthropic' | 'openai'; modelId: string; apiKey: string; baseUrl: string | undefined }
  | { provider: 'openai-compatible'; modelId: string; apiKey: string | undefined; baseUrl: string };

export interface WikimediaConfig {
  isEnabled: boolean;
  contact: string | null;
  /** `{language}` stands for the Wikipedia edition. */
  wikipediaApiUrl: string;
  wikidataApiUrl: string;
  requestsPerMinute: number;
}

export interface Limits {
  placesPerMinute: number;
  generationsPerClientPerMinute: number;
  generationsPerClientPerDay: number;
  generationsPerDay: number;
  concurrentGenerations: number;
}

export interface Config {
  databaseUrl: string;
  /** Where place and address queries go: a read replica, or else `databaseUrl`. */
  catalogDatabaseUrl: string;
  host: string;
  port: number;
  /** Null when MODEL_PROVIDER is unset. */
  model: ModelConfig | null;
  wikimedia: WikimediaConfig;
  /** A Valhalla server, without a trailing slash. Null when ROUTING_URL is unset. */
  routingUrl: string | null;
  limits: Limits;
  trustedProxies: string[];
}

function createIntegerSchema(minimum: number, maximum: number): z.ZodType<number, string> {
  return z
    .string()
    .refine((text) => /^\d+$/.test(text) && Number(text) >= minimum && Number(text) <= maximum, {
      error: ({ input }) => `must be an integer from ${minimum} to ${maximum}, received "${String(input)}"`,
    })
    .transform(Number);
}

const headerValueSchema = z
  .string()
  .regex(/^[ -~]+$/, 'must hold only printable ASCII characters, because it is sent in an HTTP header');

// Messages about URLs omit the value, because a URL can hold a password.
const httpUrlSchema = z
  .string()
  .refine((url) => /^https?:\/\//i.test(url) && URL.canParse(url), 'must be an http:// or https:// URL');

const databaseUrlSchema = z.string().refine(
  // PostgreSQL allows a user with no host, for Unix sockets; the URL standard does not.
  (url) => /^postgres(ql)?:\/\//i.test(url) && URL.canParse(url.replace('@/', '@localhost/')),
  'must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE, with special characters percent-encoded',
);

const databaseVariablesSchema = z.object({
  DATABASE_URL: databaseUrlSchema.default('postgres://localhost/tour_guide'),
});

const proxyAddressSchema = z
  .union([z.cidrv4(), z.cidrv6(), z.ipv4(), z.ipv6()], {
    error: ({ input }) => `must list CIDR ranges such as 10.0.0.0/8, received "${String(input)}"`,
  })
  .refine(
    (range) => !range.endsWith('/0'),
    'must not hold a /0 range, which lets any client forge its address',
  );

const wikimediaVariablesSchema = z.object({
  WIKIMEDIA_ENABLED: z
    .stringbool({ error: ({ input }) => `must be true or false, received "${String(input)}"` })
    .default(true),
  WIKIMEDIA_CONTACT: headerValueSchema
    .regex(/\S@\S+\.\w|https?:\/\/\S/i, {
      error: ({ input }) => `must hold an email address or an http(s) URL, received "${String(input)}"`,
    })
    .optional(),
  WIKIMEDIA_REQUESTS_PER_MINUTE: createIntegerSchema(1, 100_000).default(200),
  WIKIPEDIA_API_URL: httpUrlSchema.default('https://{language}.wikipedia.org/w/api.php'),
  WIKIDATA_API_URL: httpUrlSchema.default('https://www.wikidata.org/w/api.php'),
});

const variablesSchema = databaseVariablesSchema.extend({
  CATALOG_DATABASE_URL: databaseUrlSchema.optional(),
  HOST: z.string().default('0.0.0.0'),
  PORT: createIntegerSchema(0, 65_535).default(3000),
  MODEL_PROVIDER: z
    .string()
    .toLowerCase()
    .pipe(
      z.enum(MODEL_PROVIDERS, {
        error: ({ input }) => `must be one of ${MODEL_PROVIDERS.join(', ')}, received "${String(input)}"`,
      }),
    )
    .optional(),
  MODEL_ID: z.string().optional(),
  MODEL_API_KEY: headerValueSchema.optional(),
  MODEL_BASE_URL: httpUrlSchema.optional(),
  ...wikimediaVariablesSchema.shape,
  ROUTING_URL: httpUrlSchema.optional(),
  RATE_LIMIT_PLACES_PER_MINUTE: createIntegerSchema(1, MAX_LIMIT).default(600),
  RATE_LIMIT_GENERATE_PER_MINUTE: createIntegerSchema(1, MAX_LIMIT).default(30),
  RATE_LIMIT_GENERATE_PER_DAY: createIntegerSchema(1, MAX_LIMIT).default(500),
  MAX_GENERATIONS_PER_DAY: createIntegerSchema(0, MAX_LIMIT).default(10_000),
  MAX_CONCURRENT_GENERATIONS: createIntegerSchema(1, MAX_LIMIT).default(500),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(proxyAddressSchema))
    .default([]),
});

export const VARIABLE_NAMES = Object.keys(variablesSchema.shape);

function parseVariables<Variables>(schema: z.ZodType<Variables>, environment: Environment): Variables {
  const trimmedVariables = mapValues(environment, (value) => value?.trim());
  const result = schema.safeParse(pickBy(trimmedVariables, (value) => value !== ''));
  if (result.success) return result.data;
  const messages = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
  throw new StartupError(messages.join('\n'));
}

function buildModelConfig(variables: z.infer<typeof variablesSchema>): ModelConfig | null {
  const { MODEL_PROVIDER: provider, MODEL_API_KEY: apiKey, MODEL_BASE_URL: baseUrl } = variables;
  if (provider === undefined) return null;

  const requireVariable = (name: 'MODEL_ID' | 'MODEL_API_KEY' | 'MODEL_BASE_URL'): string => {
    const value = variables[name];
    if (value === undefined)
      throw new StartupError(`${name} must be set when MODEL_PROVIDER is ${provider}.`);
    return value;
  };

  const modelId = requireVariable('MODEL_ID');
  return provider === 'openai-compatible'
    ? { provider, modelId, apiKey, baseUrl: requireVariable('MODEL_BASE_URL') }
    : { provider, modelId, apiKey: requireVariable('MODEL_API_KEY'), baseUrl };
}

/** Treats an empty variable as unset. Throws a StartupError that names each invalid variable. */
export function loadConfig(environment = readEnvironment()): Config {
  const variables = parseVariables(variablesSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    catalogDatabaseUrl: variables.CATALOG_DATABASE_URL ?? variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    model: buildModelConfig(variables),
    wikimedia: loadWikimediaConfig(environment),
    routingUrl: variables.ROUTING_URL?.replace(/\/+$/, '') ?? null,
    limits: {
      placesPerMinute: variables.RATE_LIMIT_PLACES_PER_MINUTE,
      generationsPerClientPerMinute: variables.RATE_LIMIT_GENERATE_PER_MINUTE,
      generationsPerClientPerDay: variables.RATE_LIMIT_GENERATE_PER_DAY,
      generationsPerDay: variables.MAX_GENERATIONS_PER_DAY,
      concurrentGenerations: variables.MAX_CONCURRENT_GENERATIONS,
    },
    trustedProxies: variables.TRUSTED_PROXIES,
  };
}

/** For commands that need only the database, and so must not fail on the server's other variables. */
export function loadDatabaseUrl(environment = readEnvironment()): string {
  return parseVariables(databaseVariablesSchema, environment).DATABASE_URL;
}

export function loadWikimediaConfig(environment = readEnvironment()): WikimediaConfig {
  const variables = parseVariables(wikimediaVariablesSchema, environment);
  return {
    isEnabled: variables.WIKIMEDIA_ENABLED,
    contact: variables.WIKIMEDIA_CONTACT ?? null,
    wikipediaApiUrl: variables.WIKIPEDIA_API_URL,
    wikidataApiUrl: variables.WIKIDATA_API_URL,
    requestsPerMinute: variables.WIKIMEDIA_REQUESTS_PER_MINUTE,
  };
}

export function requireModelConfig({ model }: Config): ModelConfig {
  if (model) return model;
  throw new StartupError(
    'No model is configured. Set MODEL_PROVIDER (anthropic, openai or openai-compatible), MODEL_ID, and MODEL_API_KEY or MODEL_BASE_URL.',
  );
}

export function assertWikimediaContact({ wikimedia }: Config): void {
  if (!wikimedia.isEnabled || wikimedia.contact) return;
  throw new StartupError(
    'Set WIKIMEDIA_CONTACT to an email address or URL at which Wikimedia can reach you. The server also runs with WIKIMEDIA_ENABLED=false.',
  );
}
