import { z } from 'zod';
import { languageSchema } from './language';
import { CATEGORIES, categorySchema, coordinatesSchema, placeIdSchema, placeSchema } from './places';

export const MIN_STOP_COUNT = 2;
export const MAX_STOP_COUNT = 30;
const MAX_EXCLUDED_PLACE_COUNT = 100;

export const WALK_PACES = ['normal', 'relaxed'] as const;
export type WalkPace = (typeof WALK_PACES)[number];

export const walkPlanRequestSchema = z
  .object({
    start: coordinatesSchema,
    durationMinutes: z.number().min(10).max(240),
    isRoundTrip: z.boolean(),
    language: languageSchema,
    pace: z.enum(WALK_PACES).default('normal').describe('1.25 m/s, or 0.9 m/s when relaxed'),
    stopDurationSeconds: z.number().min(0).max(1_800).default(180),
    interests: z.array(categorySchema).max(CATEGORIES.length).default([]).describe('Empty means all'),
    shouldAvoidStairs: z.boolean().default(false),
    stopIds: z
      .array(placeIdSchema)
      .max(MAX_STOP_COUNT)
      .optional()
      .describe('To edit a plan: its stops. They keep their order, and the planner chooses no others'),
    includedPlaceIds: z
      .array(placeIdSchema)
      .max(MAX_STOP_COUNT)
      .default([])
      .describe('Each becomes a stop where it adds the least walking, also beyond durationMinutes'),
    excludedPlaceIds: z.array(placeIdSchema).max(MAX_EXCLUDED_PLACE_COUNT).default([]),
  })
  .refine(
    ({ stopIds = [], includedPlaceIds }) => stopIds.length + includedPlaceIds.length <= MAX_STOP_COUNT,
    {
      path: ['includedPlaceIds'],
      error: `must hold at most ${MAX_STOP_COUNT} ids together with stopIds`,
    },
  );
export type WalkPlanRequest = z.input<typeof walkPlanRequestSchema>;

const plannedStopSchema = z.object({
  place: placeSchema,
  arrivalPoint: coordinatesSchema.describe("On a public path; the sight's own point in an estimated plan"),
  isClosedIndefinitely: z.boolean(),
});
export type PlannedStop = z.infer<typeof plannedStopSchema>;

const turnSchema = z.object({
  ...coordinatesSchema.shape,
  turnDirection: z.enum(['left', 'right', 'back']),
  streetName: z.string().nullable().describe('The street that the path follows after the turn'),
  sightName: z.string().nullable().describe('A sight at the turn'),
});
export type Turn = z.infer<typeof turnSchema>;

export const legSchema = z.object({
  distanceMeters: z.number(),
  durationSeconds: z.number().describe('The walking alone'),
  path: z.array(z.tuple([z.number(), z.number()])).describe('Two or more of [lng, lat]'),
  turns: z.array(turnSchema).describe('In walking order, each at a point of path'),
});
export type Leg = z.infer<typeof legSchema>;

export const walkPlanResponseSchema = z.object({
  stops: z.array(plannedStopSchema),
  legs: z.array(legSchema).describe('One to each stop, and one back on a round trip'),
  durationSeconds: z.number().describe('All legs, and the time at each stop'),
  isRouted: z.boolean().describe('False when the legs are straight lines with estimated distances'),
  failure: z
    .enum(['too-few-sights', 'too-few-matches', 'too-little-time'])
    .nullable()
    .describe('Why stops is empty'),
  suggestions: z.array(placeSchema).describe('Sights near the path that the user can add, best first'),
  omittedPlaceIds: z
    .array(placeIdSchema)
    .describe('Those of stopIds and includedPlaceIds that are unknown or cannot be reached'),
});
export type WalkPlanResponse = z.infer<typeof walkPlanResponseSchema>;
