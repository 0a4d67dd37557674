import { z } from 'zod';
import { languageSchema } from './language';

export const MAX_RADIUS_METERS = 10_000;
export const MAX_NEARBY_LIMIT = 100;
export const MAX_QUERY_LENGTH = 200;

/** A sight with at least this `prominence` is a landmark: one that most visitors have heard of. */
export const LANDMARK_PROMINENCE = 0.6;

export const CATEGORIES = [
  'landmark',
  'museum',
  'worship',
  'castle',
  'ruins',
  'monument',
  'artwork',
  'plaque',
  'building',
  'theater',
  'square',
  'market',
  'bridge',
  'park',
  'nature',
  'viewpoint',
  'settlement',
  'other',
] as const;

export const categorySchema = z.enum(CATEGORIES);
export type Category = z.infer<typeof categorySchema>;

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export const placeIdSchema = z
  .string()
  .max(100)
  .regex(/^(osm:[nwr]\d+|bundled:[a-z0-9-]+|wikidata:Q\d+)$/)
  .describe('Stable across imports: osm:w313670734, bundled:rome-colosseum or wikidata:Q243');

export const placeSchema = z.object({
  id: placeIdSchema,
  name: z.string().describe('In the requested language when the data has it'),
  localName: z.string().nullable().describe('The name on the sign, or null when it equals name'),
  ...coordinatesSchema.shape,
  category: categorySchema,
  address: z.string().nullable(),
  prominence: z.number().min(0).max(1),
  hasSource: z
    .boolean()
    .optional()
    .describe('True when it links to an article, on itself or on what it commemorates'),
});
export type Place = z.infer<typeof placeSchema>;

export function isLandmark({ prominence }: Pick<Place, 'prominence'>): boolean {
  return prominence >= LANDMARK_PROMINENCE;
}

export function isSettlement({ category }: Pick<Place, 'category'>): boolean {
  return category === 'settlement';
}

export const nearbyRequestSchema = z.object({
  ...coordinatesSchema.shape,
  radius: z.number().min(1).max(MAX_RADIUS_METERS).describe('In meters'),
  limit: z.int().min(1).max(MAX_NEARBY_LIMIT),
  language: languageSchema,
  categories: z
    .array(categorySchema)
    .min(1)
    .max(CATEGORIES.length)
    .optional()
    .describe('Only places of these categories'),
});
export type NearbyRequest = z.infer<typeof nearbyRequestSchema>;

export const searchRequestSchema = z.object({
  query: z.string().trim().min(1).max(MAX_QUERY_LENGTH),
  language: languageSchema,
  locationBias: coordinatesSchema.optional(),
  isSubmitted: z.boolean().optional().describe('True when the user pressed the search key'),
});
export type SearchRequest = z.infer<typeof searchRequestSchema>;

export const isPartialSchema = z
  .boolean()
  .describe('True when a source failed; do not cache the result as fresh');

export const placesResponseSchema = z.object({ places: z.array(placeSchema), isPartial: isPartialSchema });
export type PlacesResponse = z.infer<typeof placesResponseSchema>;
