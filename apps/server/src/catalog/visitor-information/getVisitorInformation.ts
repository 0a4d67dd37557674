import type { VisitorInformation } from '@tour-guide/contracts';
import { evaluateOpeningHours, type Venue } from './evaluateOpeningHours';

export function getVisitorInformation(venue: Venue, now = new Date()): VisitorInformation {
  const { hasFee = null, wheelchairAccess = null, website = null } = venue.visitorTags ?? {};
  return { ...evaluateOpeningHours(venue, now), hasFee, wheelchairAccess, website };
}
