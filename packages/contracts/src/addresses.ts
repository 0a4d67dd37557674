import { z } from 'zod';
import { languageSchema } from './language';
import { coordinatesSchema } from './places';

export const reverseRequestSchema = z.object({ ...coordinatesSchema.shape, language: languageSchema });
export type ReverseRequest = z.infer<typeof reverseRequestSchema>;

const addressSchema = z.object({
  displayName: z.string(),
  city: z.string().nullable(),
  country: z.string().nullable(),
});
export type Address = z.infer<typeof addressSchema>;

export const reverseResponseSchema = z.object({ address: addressSchema.nullable() });
