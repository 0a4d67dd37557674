import { z } from 'zod';
import { narrationLengthSchema } from './generation';
import { languageSchema } from './language';
import { isPartialSchema, placeIdSchema, placeSchema } from './places';
import { visitorInformationSchema } from './visitorInformation';

/** The limit on the sum of all sources' `text` lengths. */
export const MAX_SOURCE_TEXT_LENGTH = 6_000;
export const MAX_PHOTO_BYTES = 1_000_000;

export const detailsRequestSchema = z.object({
  id: placeIdSchema,
  language: languageSchema,
  narrationLength: narrationLengthSchema
    .optional()
    .describe('Selects the stored narration; standard by default'),
});
export type DetailsRequest = z.infer<typeof detailsRequestSchema>;

export const factSchema = z.object({ name: z.string(), value: z.string() });
export type Fact = z.infer<typeof factSchema>;

export const sourceSchema = z.object({
  title: z.string(),
  url: z.string(),
  language: z.string().describe('The Wikipedia edition, which can be outside the ten app languages'),
  license: z.string(),
  text: z.string(),
  isAboutSubject: z
    .boolean()
    .optional()
    .describe('True when the article describes a related subject, such as the person on a memorial'),
});
export type Source = z.infer<typeof sourceSchema>;

export const photoCreditSchema = z.object({ author: z.string(), license: z.string(), pageUrl: z.string() });
export type PhotoCredit = z.infer<typeof photoCreditSchema>;

const outlineSchema = z.array(z.tuple([z.number(), z.number()])).describe('A closed ring of [lng, lat]');
export type Outline = z.infer<typeof outlineSchema>;

export const placeDetailsSchema = z.object({
  place: placeSchema.nullish().describe('In the requested language; null when its source does not answer'),
  summary: z.string().nullish().describe('One or two lines in the requested language, from Wikimedia'),
  visitorInformation: visitorInformationSchema.optional(),
  utcOffsetMinutes: z.int().nullish().describe('At the sight now; tells when openingHoursToday expires'),
  narration: z
    .string()
    .nullish()
    .describe(
      'Checked plain text, written ahead of time from these facts and sources; null when none is stored',
    ),
  facts: z.array(factSchema),
  sources: z.array(sourceSchema),
  photo: photoCreditSchema.nullable(),
  outline: outlineSchema.nullable(),
  isPartial: isPartialSchema,
});
export type PlaceDetails = z.infer<typeof placeDetailsSchema>;

export const photoRequestSchema = z.object({ id: placeIdSchema, size: z.enum(['thumbnail']).optional() });
export type PhotoRequest = z.infer<typeof photoRequestSchema>;
