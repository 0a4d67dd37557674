import { afterEach, expect, test, vi } from 'vitest';
import { createLogger } from '../../src/http/Logger';

afterEach(() => vi.useRealTimers());

function createRecordingLogger() {
  const lines = [];
  return { lines, logger: createLogger((line) => lines.push(line)) };
}

test.each([
  [new TypeError('secret'), 'A model call failed (TypeError)'],
  [Object.assign(new Error('secret'), { code: 'ECONNRESET' }), 'A model call failed (Error ECONNRESET)'],
  [Object.assign(new Error(), { code: 'secret text' }), 'A model call failed (Error)'],
  [
    new Error('secret', { cause: new RangeError('secret') }),
    'A model call failed (Error caused by RangeError)',
  ],
  ['secret', 'A model call failed'],
])('writes only the class of %s', (error, expectedLine) => {
  const { logger, lines } = createRecordingLogger();

  logger.logError('model_failed', error);

  expect(lines).toEqual([expectedLine]);
});

test('writes an identical line once a minute', () => {
  const { logger, lines } = createRecordingLogger();

  for (const time of ['12:00:00', '12:00:59', '12:01:00']) {
    vi.setSystemTime(`2030-05-01T${time}Z`);
    logger.logError('database_failed');
  }

  expect(lines).toHaveLength(2);
});
