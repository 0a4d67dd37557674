import type { Language, Outline, Place, PlaceDetails } from '@tour-guide/contracts';
import type { EncodedImage } from '../../src/services/PlacesService';

/** Less prominent sights have only a name, as many real ones do. */
export const MIN_DOCUMENTED_PROMINENCE = 0.3;
/** Enough material for a narration of standard length. */
const SOURCE_SENTENCE_COUNT = 40;
const OUTLINE_HALF_SIZE_DEGREES = 0.0002;

const COLUMNS = [190, 236, 282, 328, 374, 420]
  .map((x) => `<rect x="${x}" y="196" width="30" height="134" fill="#f3e7d0"/>`)
  .join('');

export const SAMPLE_PHOTO: EncodedImage = {
  mediaType: 'image/svg+xml',
  base64: btoa(`<svg xmlns="http://www.w3.org/2000/svg" width="640" height="400" viewBox="0 0 640 400">
    <rect width="640" height="400" fill="#b5d6e8"/>
    <circle cx="540" cy="110" r="34" fill="#fdf3d3"/>
    <path d="M140 340V210a180 130 0 0 1 360 0v130z" fill="#c49a74"/>
    <rect x="190" y="196" width="260" height="134" fill="#6d5847"/>
    <path d="M176 200v-22l144-58 144 58v22z" fill="#e6d5b8"/>
    ${COLUMNS}
    <rect y="330" width="640" height="70" fill="#9a9188"/>
  </svg>`),
};

export function createPlaceDetails(place: Place | undefined, language: Language): PlaceDetails {
  if (!place || place.prominence < MIN_DOCUMENTED_PROMINENCE) {
    return { facts: [], sources: [], photo: null, outline: null, isPartial: false };
  }

  return {
    summary: 'This is a sample summary, in place of the first sentence of an article.',
    visitorInformation: {
      openingHoursToday: [{ from: '09:00', to: '19:00' }],
      hasFee: true,
      wheelchairAccess: 'yes',
      website: 'https://example.org/sample-website',
      isClosedIndefinitely: false,
    },
    utcOffsetMinutes: 60,
    facts: [{ name: 'description', value: 'A sample fact' }],
    sources: [
      {
        title: `${place.name} (sample source)`,
        url: 'https://example.org/sample-source',
        language,
        license: 'CC BY-SA 4.0',
        text: `This is sample source text about ${place.name}. `.repeat(SOURCE_SENTENCE_COUNT),
      },
    ],
    photo: { author: 'Sample drawing', license: 'CC0', pageUrl: 'https://example.org/sample-photo' },
    outline: createRectangularOutline(place),
    isPartial: false,
  };
}

function createRectangularOutline({ lat, lng }: Place): Outline {
  const [west, east] = [lng - OUTLINE_HALF_SIZE_DEGREES, lng + OUTLINE_HALF_SIZE_DEGREES];
  const [south, north] = [lat - OUTLINE_HALF_SIZE_DEGREES, lat + OUTLINE_HALF_SIZE_DEGREES];
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}
