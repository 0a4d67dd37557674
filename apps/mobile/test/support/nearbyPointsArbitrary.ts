import { wrapLongitude } from '@tour-guide/geo';
import fc from 'fast-check';

/** Uniform in steps of a microdegree, unlike `fc.double`, which favors values near zero. */
function createDegreesArbitrary(maxDegrees: number) {
  return fc
    .integer({ min: -maxDegrees * 1e6, max: maxDegrees * 1e6 })
    .map((microdegrees) => microdegrees / 1e6);
}

const centerArbitrary = fc.record({
  lat: createDegreesArbitrary(80),
  lng: fc.oneof(createDegreesArbitrary(180), fc.constant(180)),
});
const offsetArbitrary = fc.record({ lat: createDegreesArbitrary(0.02), lng: createDegreesArbitrary(0.02) });

/** 1 to 20 points within a few kilometers of each other. Half of the sets lie at the antimeridian. */
export const nearbyPointsArbitrary = fc
  .tuple(centerArbitrary, fc.array(offsetArbitrary, { minLength: 1, maxLength: 20 }))
  .map(([center, offsets]) =>
    offsets.map(({ lat, lng }) => ({ lat: center.lat + lat, lng: wrapLongitude(center.lng + lng) })),
  );
