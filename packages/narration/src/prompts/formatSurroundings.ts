import type { Place, VisitorInformation } from '@tour-guide/contracts';
import { formatElement } from './promptData';

export interface CurrentVisitorInformation extends VisitorInformation {
  /** HH:mm at the sight. */
  localTime: string;
  isOpenNow: boolean | null;
}

interface Neighbor extends Pick<Place, 'name' | 'category'> {
  distanceMeters: number;
  /** A point of the compass, as seen from the sight. */
  direction: string;
}

/** What changes from day to day, and so is not stored with a tour. */
export interface Surroundings {
  visitorInformation: CurrentVisitorInformation | null;
  /** Nearest first. */
  neighbors: readonly Neighbor[];
}

function listOpeningLines(information: CurrentVisitorInformation): string[] {
  const { isClosedIndefinitely, openingHoursToday, localTime, isOpenNow } = information;
  if (isClosedIndefinitely) return ['Closed until further notice'];
  if (openingHoursToday === null) return [];
  if (openingHoursToday.length === 0) return ['Closed all day today'];
  return [
    `Opening hours today: ${openingHoursToday.map(({ from, to }) => `${from} to ${to}`).join(', ')}`,
    `Local time: ${localTime}, so it is ${isOpenNow ? 'open' : 'closed'} now`,
  ];
}

function listVisitorLines(information: CurrentVisitorInformation): string[] {
  const { hasFee, wheelchairAccess } = information;
  const lines = listOpeningLines(information);
  if (hasFee !== null) lines.push(`Admission: ${hasFee ? 'for a fee' : 'free'}`);
  if (wheelchairAccess !== null) lines.push(`Wheelchair access: ${wheelchairAccess}`);
  return lines;
}

export function formatSurroundings({ visitorInformation, neighbors }: Surroundings): string[] {
  const visitorLines = visitorInformation ? listVisitorLines(visitorInformation) : [];
  const neighborLines = neighbors.map(
    ({ name, category, distanceMeters, direction }) =>
      `${name} (${category}): ${Math.round(distanceMeters)} m to the ${direction}`,
  );
  const elements: string[] = [];
  if (visitorLines.length > 0) elements.push(formatElement('visitor_information', visitorLines.join('\n')));
  if (neighborLines.length > 0) elements.push(formatElement('nearby_sights', neighborLines.join('\n')));
  return elements;
}
