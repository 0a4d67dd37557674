/** A valid body for each POST route. The coordinates and the id are those of the bundled Colosseum. */
export const REQUEST_BODIES = {
  '/generate': { system: 'Write in English.', user: 'Tell me about the Pantheon.' },
  '/places/nearby': { lat: 41.89, lng: 12.492, radius: 1500, limit: 40, language: 'en' },
  '/places/search': {
    query: 'Colosseum',
    language: 'en',
    locationBias: { lat: 41.9, lng: 12.5 },
    isSubmitted: true,
  },
  '/places/details': { id: 'bundled:rome-colosseum', language: 'en' },
  '/places/photo': { id: 'bundled:rome-colosseum' },
  '/addresses/reverse': { lat: 41.89, lng: 12.492, language: 'en' },
  '/walks/plan': {
    start: { lat: 41.89, lng: 12.492 },
    durationMinutes: 60,
    isRoundTrip: false,
    language: 'en',
  },
};

export const SAMPLE_PROMPT = REQUEST_BODIES['/generate'];
