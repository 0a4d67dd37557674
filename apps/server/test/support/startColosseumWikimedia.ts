import { startWikimediaServer } from './wikimedia/startWikimediaServer';
import { createClaim, createPlaceFixtures, createStringValue } from './wikimedia/wikimediaFixtures';

const ARCHAEOLOGICAL_SITE_ID = 'Q839954';

/** Starts a loopback Wikimedia that has an article and a photo for the sight of REQUEST_BODIES. */
export function startColosseumWikimedia() {
  const fixtures = createPlaceFixtures([
    {
      language: 'en',
      title: 'Colosseum',
      extract: 'The Colosseum is an amphitheater in Rome.',
      coordinates: { lat: 41.8902, lng: 12.4922 },
      classIds: [ARCHAEOLOGICAL_SITE_ID],
      claims: { P18: [createClaim(createStringValue('Colosseum.jpg'))] },
    },
  ]);
  return startWikimediaServer({ ...fixtures, images: [{ fileName: 'Colosseum.jpg' }] });
}
