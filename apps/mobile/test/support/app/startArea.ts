import { createFixAt, createSightAt } from '../../../dev/fixtures/walks';
import { pressButton } from './interactions';
import { renderMapScreen } from './renderApp';
import { finishAllSpeech } from './walkInteractions';

export function createSourcedSight(name, offset, overrides = {}) {
  return createSightAt(name, offset, {
    category: 'building',
    prominence: 0.3,
    hasSource: true,
    ...overrides,
  });
}

/** Sights along a street that runs north from the user. */
export const STREET_SIGHTS = [
  createSourcedSight('Gate', [-30, 100]),
  createSourcedSight('Tower', [30, 220]),
  createSourcedSight('Well', [0, 340]),
  createSourcedSight('Palace', [0, 900]),
];

/** Renders the map at offset [0, 0], with a model that answers "About <name>.". */
export async function renderAreaMap(places = STREET_SIGHTS) {
  const services = await renderMapScreen({ places, location: { fix: createFixAt([0, 0]) } });
  for (const { id } of places) services.placesService.setDetails(id, { outline: null });
  const { generate } = services.narrationService;
  services.narrationService.generate = async (prompt, options) => {
    await generate(prompt, options);
    return { text: `About ${/Name: (.+)/.exec(prompt.user)?.[1]}.` };
  };
  return services;
}

export async function startArea(places?) {
  const services = await renderAreaMap(places);
  await pressButton('Guide me');
  await finishAllSpeech(services);
  return services;
}
