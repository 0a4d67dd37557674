import type { WalkPlanResponse } from '@tour-guide/contracts';
import { type Coordinates, getDistanceMeters, toPosition } from '@tour-guide/geo';
import { vi } from 'vitest';
import type { CatalogPlace } from '../../src/catalog/catalogTypes';
import { CENTER, createPlace, getPosition } from '../catalog/catalogFixtures';
import { useCatalog } from '../catalog/useCatalog';
import { createTestApp } from '../support/createTestApp';

export function createSight(
  name: string,
  metersNorth: number,
  metersEast = 0,
  overrides: Partial<CatalogPlace> = {},
) {
  return createPlace(name, { ...getPosition(metersNorth, metersEast), ...overrides });
}

/** Returns a square outline around a point that is `metersNorth` of the start. */
export function createOutline(metersNorth: number, widthMeters: number) {
  const half = widthMeters / 2;
  const corners = [
    [-half, -half],
    [-half, half],
    [half, half],
    [half, -half],
    [-half, -half],
  ];
  return corners.map(([north, east]) => toPosition(getPosition(metersNorth + north, east)));
}

export function isAt(point: Coordinates, other: Coordinates) {
  return getDistanceMeters(point, other) < 1;
}

export function getStopNames({ stops }: WalkPlanResponse) {
  return stops.map(({ place }) => place.name);
}

/** Plans through the real app: by default one hour, one way, from CENTER, without a router. */
export async function useWalkPlanner() {
  const { url, importPlaces } = await useCatalog();
  // On a loaded machine, a plan could otherwise pass its routing timeout and be estimated.
  vi.spyOn(AbortSignal, 'timeout').mockImplementation(() => new AbortController().signal);

  async function postPlan(body = {}, { environment = {} } = {}) {
    const { postJson, logLines } = await createTestApp({ databaseUrl: url, environment });
    const defaults = { start: CENTER, durationMinutes: 60, isRoundTrip: false, language: 'en' };
    return { response: await postJson('/walks/plan', { ...defaults, ...body }), logLines };
  }

  async function planWalk(body = {}, valhalla = {}): Promise<WalkPlanResponse> {
    return (await postPlan(body, valhalla)).response.json();
  }

  return { importPlaces, postPlan, planWalk };
}
