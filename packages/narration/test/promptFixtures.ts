export function createSampleSight(overrides = {}) {
  const names = { id: 'bundled:rome-pantheon', name: 'Pantheon', localName: null };
  const location = { lat: 41.8986, lng: 12.4769, address: 'Piazza della Rotonda, Rome' };
  return { ...names, ...location, category: 'landmark', prominence: 0.9, ...overrides };
}

export function createSampleSource(overrides = {}) {
  const text = 'This is sample source text about a Roman temple.';
  return { title: 'Pantheon, Rome', language: 'en', text, ...overrides };
}

export function createReadyTour(overrides = {}) {
  const material = { facts: [], sources: [createSampleSource()] };
  return {
    ...material,
    sight: createSampleSight(),
    language: 'en',
    narration: 'Look up.',
    followUps: [],
    ...overrides,
  };
}
