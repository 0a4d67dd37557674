import { createStopTour } from '../../../dev/fixtures/tours';
import { createFixAt, createSamplePlan, createSightAt } from '../../../dev/fixtures/walks';

// Offsets are meters east and north of the user. No two of these sights share a cluster.
export const GATE = createSightAt('Gate', [0, 200], { category: 'monument' });
export const TOWER = createSightAt('Tower', [600, 200], { category: 'landmark' });
export const PALACE = createSightAt('Palace', [600, 1_000], { category: 'castle' });

/** Options for `createOnboardedServices`: the user stands at 41.9, 12.48, with three sights nearby. */
export const SAMPLE_TOWN = { places: [PALACE, GATE, TOWER], location: { fix: createFixAt([0, 0]) } };

/** SAMPLE_TOWN with a stored one-way walk through its sights, and a tour for each. */
export const DOWNLOADED_WALK = {
  ...SAMPLE_TOWN,
  walks: [createSamplePlan([GATE, TOWER, PALACE])],
  tours: [GATE, TOWER, PALACE].map((sight) => createStopTour(sight)),
};
