import { describe, expect, inject, test } from 'vitest';
import {
  findStreetChanges,
  getWalkedMeters,
  getWalkedMinutes,
  hasTurn,
  traceWays,
} from '../../support/routing/measurePlan';
import { planAllRealWalks } from '../../support/routing/realWalks';

const walks = await planAllRealWalks();
const legs = walks.flatMap(({ plan }) => plan.legs);

describe.each(walks)('$name', ({ plan, durationMinutes }) => {
  const turns = plan.legs.flatMap((leg) => leg.turns);

  test('is routed', () => {
    expect(plan.isRouted).toBe(true);
  });

  test('takes 80 to 105% of the time asked for', () => {
    const share = getWalkedMinutes(plan) / durationMinutes;

    expect(share).toBeGreaterThanOrEqual(0.8);
    expect(share).toBeLessThanOrEqual(1.05);
  });

  test('has at most 7 turns a kilometer', () => {
    expect((1_000 * turns.length) / getWalkedMeters(plan)).toBeLessThanOrEqual(7);
  });

  test('names a street or a sight at 70% of its turns or more', () => {
    const namedTurns = turns.filter(({ streetName, sightName }) => streetName ?? sightName);

    expect(namedTurns.length / turns.length).toBeGreaterThanOrEqual(0.7);
  });
});

test('every change of street has a turn to its side', async () => {
  const changes = [];
  for (const leg of legs) {
    const ways = await traceWays(inject('routingUrl'), leg);
    changes.push(...findStreetChanges(ways).map((change) => ({ ...change, hasTurn: hasTurn(leg, change) })));
  }

  expect(changes.length).toBeGreaterThan(100);
  expect(changes.filter((change) => !change.hasTurn)).toEqual([]);
});
