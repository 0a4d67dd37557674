const EVENT_MESSAGES = {
  database_failed: 'A database call failed',
  wikimedia_failed: 'A Wikimedia request failed',
  routing_failed: 'A routing request failed, so a walk was estimated; check ROUTING_URL',
  model_failed: 'A model call failed',
  model_timed_out: 'A model call timed out',
  model_key_rejected: 'The model provider rejected the API key; check MODEL_API_KEY',
  model_not_found: 'The model provider does not know the model; check MODEL_ID and MODEL_BASE_URL',
  model_output_unusable: 'The model returned a truncated or empty answer',
  daily_limit_reached: 'The daily limit MAX_GENERATIONS_PER_DAY is reached; it resets at 00:00 UTC',
  untrusted_proxy:
    'Forwarded requests come from a private address that is not in TRUSTED_PROXIES, so their users share one limit',
  forwarded_for_missing:
    'Requests come from a private address without X-Forwarded-For; if it is a proxy, its users share one limit',
  overloaded: 'The server is overloaded and refuses place requests',
  unexpected_error: 'An unexpected error occurred',
};

export type LogEvent = keyof typeof EVENT_MESSAGES;

const REPEAT_INTERVAL_MS = 60_000;
const MAX_CAUSE_DEPTH = 3;

/** The server's only output. After start-up it accepts no free text, so request data cannot reach the log. */
export interface Logger {
  logStartup: (line: string) => void;
  /** Writes the event's fixed message and the class of `error`. An identical line is written once a minute. */
  logError: (event: LogEvent, error?: unknown) => void;
}

/** Omits messages and stacks, because those of the model client and PostgreSQL quote the request. */
function describeErrorClass(error: Error, depth = 1): string {
  const parts = [error.name.toLowerCase() === 'error' ? error.constructor.name : error.name];
  if ('code' in error && typeof error.code === 'string' && /^[A-Z0-9_]{1,40}$/.test(error.code)) {
    parts.push(error.code);
  }
  if ('statusCode' in error && typeof error.statusCode === 'number') parts.push(`HTTP ${error.statusCode}`);
  if (error.cause instanceof Error && depth < MAX_CAUSE_DEPTH) {
    parts.push(`caused by ${describeErrorClass(error.cause, depth + 1)}`);
  }
  return parts.join(' ');
}

export function createLogger(writeLine: (line: string) => void = console.log): Logger {
  const lastWriteTimes = new Map<string, number>();

  return {
    logStartup: writeLine,
    logError(event, error) {
      const message = EVENT_MESSAGES[event];
      const line = error instanceof Error ? `${message} (${describeErrorClass(error)})` : message;
      if (Date.now() - (lastWriteTimes.get(line) ?? 0) < REPEAT_INTERVAL_MS) return;
      lastWriteTimes.set(line, Date.now());
      writeLine(line);
    },
  };
}
