import { type WalkPlanRequest, walkPlanResponseSchema } from '@tour-guide/contracts';
import { inject } from 'vitest';
import { postJson } from '../postJson';

export const WALK_STARTS = {
  'Berlin, Hackescher Markt': { lat: 52.525, lng: 13.402 },
  'Berlin, Brandenburg Gate': { lat: 52.516, lng: 13.378 },
  'Barcelona, Plaça de Catalunya': { lat: 41.387, lng: 2.17 },
  'Barcelona, Sagrada Família': { lat: 41.403, lng: 2.174 },
  'Washington, the Mall': { lat: 38.889, lng: -77.035 },
  'Washington, Lafayette Square': { lat: 38.9, lng: -77.036 },
  Seoul: { lat: 37.572, lng: 126.977 },
  Utrecht: { lat: 52.091, lng: 5.118 },
  Helsinki: { lat: 60.171, lng: 24.944 },
  Kyoto: { lat: 34.998, lng: 135.781 },
  Vaduz: { lat: 47.139, lng: 9.522 },
  Monaco: { lat: 43.735, lng: 7.422 },
};

/** Plans on the backend of `provideWalkBackend`: by default a round trip of one hour. */
export async function planRealWalk(start: WalkPlanRequest['start'], options: Partial<WalkPlanRequest> = {}) {
  const request = { start, durationMinutes: 60, isRoundTrip: true, language: 'en', ...options };
  return walkPlanResponseSchema.parse(await postJson(`${inject('apiUrl')}/walks/plan`, request));
}

/** Plans from every start at each duration, as a round trip and one way. */
export async function planAllRealWalks() {
  const walks = [];
  for (const [startName, start] of Object.entries(WALK_STARTS)) {
    for (const durationMinutes of [30, 60, 120]) {
      for (const isRoundTrip of [true, false]) {
        const name = `${startName}, ${durationMinutes} min, ${isRoundTrip ? 'round trip' : 'one way'}`;
        walks.push({
          name,
          durationMinutes,
          plan: await planRealWalk(start, { durationMinutes, isRoundTrip }),
        });
      }
    }
  }
  return walks;
}
