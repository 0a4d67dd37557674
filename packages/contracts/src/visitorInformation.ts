import { z } from 'zod';

export const WHEELCHAIR_ACCESS_VALUES = ['yes', 'limited', 'no'] as const;

const localTimeSchema = z.string().describe("HH:mm in the sight's time zone; the day ends at 24:00");

export const visitorInformationSchema = z
  .object({
    openingHoursToday: z
      .array(z.object({ from: localTimeSchema, to: localTimeSchema }))
      .nullable()
      .describe('Empty on a closed day'),
    hasFee: z.boolean().nullable(),
    wheelchairAccess: z.enum(WHEELCHAIR_ACCESS_VALUES).nullable(),
    website: z.string().nullable().describe('An http or https URL'),
    isClosedIndefinitely: z.boolean().nullable(),
  })
  .describe('From OpenStreetMap. Whatever is unknown is null');
export type VisitorInformation = z.infer<typeof visitorInformationSchema>;
