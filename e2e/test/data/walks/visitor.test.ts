import { describe, expect, test } from 'vitest';
import { createPlan, createPlanRequest } from '../../../../apps/mobile/src/domain/walk/planning';
import { WALK_STARTS } from '../../../../apps/server/test/support/routing/realWalks';
import { launchApp, simulateVisit } from '../../support/simulateVisit';

const DEFAULT_OPTIONS = { pace: 'normal', language: 'en', narrationLength: 'standard', speechRate: 1 };
const CHOICES = [30, 60, 120].flatMap((durationMinutes) =>
  [true, false].map((isRoundTrip) => ({ durationMinutes, isRoundTrip })),
);
const WALKS = Object.entries(WALK_STARTS)
  .flatMap(([startName, start]) => CHOICES.map((choices) => ({ ...choices, startName, start })))
  .map((walk, seed) => ({ ...walk, seed }));

describe('a visitor who follows the path hears every stop once, and no off-route warning', () => {
  test.each(WALKS)(
    '$startName, $durationMinutes min, round trip: $isRoundTrip',
    async ({ seed, ...choices }) => {
      const runtime = await launchApp();
      const options = { ...DEFAULT_OPTIONS, ...choices };
      const plan = createPlan(options, await runtime.walkService.planWalk(createPlanRequest(options)));

      const sentences = await simulateVisit(
        runtime,
        runtime.walkStore.createWalk(plan).id,
        plan.route.legs,
        seed,
      );

      const listSightIds = (text) =>
        sentences.filter((other) => other.text === text).map(({ tour }) => tour.sight.id);
      const expectedIds = plan.stops.map(({ sight }) => sight.id);
      expect(listSightIds('The narration starts.')).toEqual(expectedIds);
      expect(listSightIds('The narration ends.')).toEqual(expectedIds);
      expect(sentences.filter(({ text }) => /left the route|wrong way/.test(text))).toEqual([]);
    },
  );
});
