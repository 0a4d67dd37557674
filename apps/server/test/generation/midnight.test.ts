import { noop } from 'es-toolkit';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { DailyLimit } from '../../src/features/generation/DailyLimit';
import { createLogger } from '../../src/http/Logger';

beforeEach(() => vi.setSystemTime('2027-01-07T23:59:59.999Z'));
afterEach(() => vi.useRealTimers());

function chargeAcrossMidnight(counter) {
  const charge = new DailyLimit(10, counter, createLogger(noop)).chargeGeneration(1);
  vi.setSystemTime('2027-01-08T00:00:00.001Z');
  return charge;
}

test('a refusal for the day that has just ended asks for a retry in 1 s', async () => {
  const counter = { incrementCount: async () => null };

  await expect(chargeAcrossMidnight(counter)).rejects.toMatchObject({ retryAfterSeconds: 1 });
});

test('a refund goes to the day that was charged', async () => {
  const counter = { incrementCount: async () => 1, decrementCount: vi.fn() };
  const refundGeneration = await chargeAcrossMidnight(counter);

  await refundGeneration();

  expect(counter.decrementCount).toHaveBeenCalledWith('2027-01-07');
});
