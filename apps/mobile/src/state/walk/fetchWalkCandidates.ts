import { createSight, type Sight } from '../../domain/sight';
import { createCandidateRequest, type WalkOptions } from '../../domain/walk/planWalk';
import type { PlacesService } from '../../services/PlacesService';

const RADIUS_FACTORS = [1, 0.5, 0.25];

/**
 * Returns the sights for `planWalk`, with duplicates. A full response leaves out less prominent sights, which
 * in a city center can be every park, so it is followed by a query for a smaller circle.
 */
export async function fetchWalkCandidates(
  placesService: PlacesService,
  options: WalkOptions,
): Promise<Sight[]> {
  const request = createCandidateRequest(options);
  const sights: Sight[] = [];
  for (const radiusFactor of RADIUS_FACTORS) {
    const { places } = await placesService.nearby({
      ...request,
      radius: Math.ceil(request.radius * radiusFactor),
    });
    sights.push(...places.map(createSight));
    if (places.length < request.limit) break;
  }
  return sights;
}
