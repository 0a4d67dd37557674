import { applySurveyedPosition } from '@tour-guide/bundled-sights';
import {
  factSchema,
  languageSchema,
  NARRATION_LENGTHS,
  type Outline,
  photoCreditSchema,
  type PlaceDetails,
  sourceSchema,
} from '@tour-guide/contracts';
import { z } from 'zod';
import { failFollowUp, followUpSchema } from './followUp';
import { type GenerationFailure, generationFailureSchema } from './generationFailure';
import { type Settings } from './settings';
import { type Sight, sightSchema } from './sight';

/** Replaces the contract's `outlineSchema`, whose zod tuples would take most of the time to load tours. */
function isOutline(value: unknown): boolean {
  const isPoint = (point: unknown): boolean =>
    Array.isArray(point) && point.length === 2 && point.every(Number.isFinite);
  return Array.isArray(value) && value.every(isPoint);
}

const tourSchema = z.object({
  id: z.string(),
  sight: sightSchema,
  language: languageSchema,
  length: z.enum(NARRATION_LENGTHS),
  status: z.enum(['generating', 'ready', 'failed']),
  failure: generationFailureSchema.nullable(),
  /** Plain text with a blank line between paragraphs. Empty until the tour is ready. */
  narration: z.string(),
  /** `partial`: one of the backend's sources failed. `missing`: no details arrived. */
  detailsStatus: z.enum(['complete', 'partial', 'missing']),
  facts: z.array(factSchema),
  sources: z.array(sourceSchema),
  outline: z.custom<Outline>(isOutline).nullable(),
  photoCredit: photoCreditSchema.nullable(),
  /** Null until the photo is saved, which happens after the tour is ready. */
  photoFileName: z.string().nullable(),
  followUps: z.array(followUpSchema),
  /** As they were stored. They are not shown, and are written back unchanged. */
  invalidFollowUps: z.array(z.unknown()).optional(),
  /** False while a walk's download has been neither opened nor played, and History does not list it. */
  wasOpened: z.boolean().default(true),
  createdAt: z.iso.datetime(),
});
export type Tour = z.infer<typeof tourSchema>;

/** Sets invalid follow-ups aside, so that they do not hide their tour. */
export const storedTourSchema = tourSchema
  .extend({ followUps: z.array(z.unknown()) })
  .transform((storedTour) => {
    const tour: Tour = { ...storedTour, followUps: [] };
    for (const value of storedTour.followUps) {
      const { data: followUp } = followUpSchema.safeParse(value);
      if (followUp) tour.followUps.push(followUp);
      else (tour.invalidFollowUps ??= []).push(value);
    }
    return tour;
  });

export type TourRequest = Pick<Tour, 'sight' | 'language' | 'length'>;

export interface TourContent {
  narration: string;
  /** Null when the details request failed. */
  details: PlaceDetails | null;
}

export function createTourRequest(sight: Sight, settings: Settings): TourRequest {
  return { sight, language: settings.language, length: settings.narrationLength };
}

export function isSameRequest(first: TourRequest, second: TourRequest): boolean {
  return (
    first.sight.id === second.sight.id && first.language === second.language && first.length === second.length
  );
}

/** Two requests have the same key exactly when `isSameRequest` holds. */
export function getRequestKey({ sight, language, length }: TourRequest): string {
  return `${language}:${length}:${sight.id}`;
}

/** `sight` can have another language's names and a bundled position, which `details.place` corrects. */
export function localizeSight(sight: Sight, details: PlaceDetails | null): Sight {
  if (!details?.place) return sight;
  const { name, localName, address } = details.place;
  return {
    ...applySurveyedPosition(sight, details.place),
    name,
    localName,
    address: address ?? sight.address,
  };
}

export function createTour(id: string, { sight, language, length }: TourRequest): Tour {
  return {
    id,
    sight,
    language,
    length,
    status: 'generating',
    failure: null,
    narration: '',
    detailsStatus: 'missing',
    facts: [],
    sources: [],
    outline: null,
    photoCredit: null,
    photoFileName: null,
    followUps: [],
    wasOpened: true,
    createdAt: new Date().toISOString(),
  };
}

export function completeTour(tour: Tour, { narration, details }: TourContent): Tour {
  if (tour.status !== 'generating') return tour;
  if (!details) return { ...tour, status: 'ready', narration };
  return {
    ...tour,
    status: 'ready',
    narration,
    sight: localizeSight(tour.sight, details),
    detailsStatus: details.isPartial ? 'partial' : 'complete',
    facts: details.facts,
    sources: details.sources,
    outline: details.outline,
    photoCredit: details.photo,
  };
}

export function failTour(tour: Tour, failure: GenerationFailure): Tour {
  return tour.status === 'generating' ? { ...tour, status: 'failed', failure } : tour;
}

export function restartTour(tour: Tour): Tour {
  if (tour.status !== 'failed') return tour;
  return { ...tour, status: 'generating', failure: null, createdAt: new Date().toISOString() };
}

/** For a stored tour: its requests ended with the process that made them. */
export function failInterruptedRequests(tour: Tour): Tour {
  const followUps = tour.followUps.map((followUp) => failFollowUp(followUp, 'other'));
  return { ...failTour(tour, 'other'), followUps };
}

export function hasPendingFollowUp(tour: Tour): boolean {
  return tour.followUps.some((followUp) => followUp.status === 'pending');
}

/** True when a failure left the narration without sources, so generating it again can improve it. */
export function isMissingSources(tour: Tour): boolean {
  return tour.status === 'ready' && tour.sources.length === 0 && tour.detailsStatus !== 'complete';
}

export function findTour(
  tours: readonly Tour[],
  request: TourRequest,
  status: Tour['status'],
): Tour | undefined {
  return tours.find((tour) => tour.status === status && isSameRequest(tour, request));
}

/** Returns the tour that makes a new request unnecessary: a ready one, or else one that is generating. */
export function findReusableTour(tours: readonly Tour[], request: TourRequest): Tour | undefined {
  return findTour(tours, request, 'ready') ?? findTour(tours, request, 'generating');
}

export function findUnfinishedTour(tours: readonly Tour[], request: TourRequest): Tour | undefined {
  return findTour(tours, request, 'generating') ?? findTour(tours, request, 'failed');
}

/** Returns a ready tour of either length. */
export function findSavedTour(
  tours: readonly Tour[],
  { sight, language }: Omit<TourRequest, 'length'>,
): Tour | undefined {
  return tours.find(
    (tour) => tour.status === 'ready' && tour.sight.id === sight.id && tour.language === language,
  );
}
