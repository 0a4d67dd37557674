import {
  generateResponseSchema,
  type PhotoRequest,
  placeDetailsSchema,
  placesResponseSchema,
  reverseResponseSchema,
  walkPlanResponseSchema,
} from '@tour-guide/contracts';
import type { ZodType } from 'zod';
import { type EncodedImage, PLACES_TIMEOUT_MS } from '../../services/PlacesService';
import type { Services } from '../../services/Services';
import { PLANNING_TIMEOUT_MS } from '../../services/WalkService';
import { postJson } from './postJson';
import { readImage, readJson } from './responseReaders';

export type HttpServices = Pick<
  Services,
  'addressService' | 'narrationService' | 'placesService' | 'walkService'
>;

export function createHttpServices(apiUrl: string): HttpServices {
  const baseUrl = apiUrl.trim().replace(/\/$/, '');

  function postQuery<Result>(
    path: string,
    body: object,
    schema: ZodType<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    return postJson(`${baseUrl}${path}`, {
      body,
      signal,
      timeoutMs: PLACES_TIMEOUT_MS,
      readResponse: (response) => readJson(response, schema),
    });
  }

  function postPhotoQuery(body: PhotoRequest, signal?: AbortSignal): Promise<EncodedImage> {
    return postJson(`${baseUrl}/places/photo`, {
      body,
      signal,
      timeoutMs: PLACES_TIMEOUT_MS,
      readResponse: readImage,
    });
  }

  return {
    addressService: {
      async reverse(request, signal) {
        const { address } = await postQuery('/addresses/reverse', request, reverseResponseSchema, signal);
        return address;
      },
    },
    narrationService: {
      generate: (prompt, { signal, isPrefetch } = {}) =>
        postJson(`${baseUrl}/generate`, {
          body: prompt,
          headers: isPrefetch ? { Purpose: 'prefetch' } : {},
          signal,
          readResponse: (response) => readJson(response, generateResponseSchema),
        }),
    },
    placesService: {
      nearby: (request, signal) => postQuery('/places/nearby', request, placesResponseSchema, signal),
      search: (request, signal) => postQuery('/places/search', request, placesResponseSchema, signal),
      getDetails: (request, signal) => postQuery('/places/details', request, placeDetailsSchema, signal),
      getPhoto: (id, signal) => postPhotoQuery({ id }, signal),
      getThumbnail: (id, signal) => postPhotoQuery({ id, size: 'thumbnail' }, signal),
    },
    walkService: {
      planWalk: (request) =>
        postJson(`${baseUrl}/walks/plan`, {
          body: request,
          timeoutMs: PLANNING_TIMEOUT_MS,
          readResponse: (response) => readJson(response, walkPlanResponseSchema),
        }),
    },
  };
}
