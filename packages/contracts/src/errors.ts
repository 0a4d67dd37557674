import { z } from 'zod';

const errorCodeSchema = z.enum([
  'invalid_request',
  'not_found',
  'payload_too_large',
  'content_blocked',
  'rate_limited',
  'internal_error',
  'generation_failed',
  'unavailable',
  'timeout',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorResponseSchema = z.object({
  error: z.object({ code: errorCodeSchema, message: z.string() }),
});
