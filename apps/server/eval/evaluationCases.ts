import { getBundledRecords, localizeBundledRecord } from '@tour-guide/bundled-sights';
import type { Language, Place } from '@tour-guide/contracts';
import { type ReferenceMaterial } from '@tour-guide/narration';

export interface EvaluationCase {
  kind: 'famous' | 'obscure' | 'name-only';
  sight: Place;
  language: Language;
  /** Null when the material comes from the server, as it does in the app. */
  material: ReferenceMaterial | null;
}

const FAMOUS_SIGHT_IDS = ['bundled:rome-pantheon', 'bundled:kyoto-kiyomizu-dera'];

function createFictionalSight(fields: Pick<Place, 'name' | 'category' | 'lat' | 'lng' | 'address'>): Place {
  return { id: 'osm:n0', localName: null, prominence: 0.2, ...fields };
}

/** These sights do not exist, so whatever a model adds to their material is invented and not remembered. */
const FICTIONAL_CASES: Omit<EvaluationCase, 'language'>[] = [
  {
    kind: 'obscure',
    sight: createFictionalSight({
      name: 'Erlenhofer Salzstadel',
      category: 'building',
      lat: 48.93,
      lng: 11.87,
      address: 'Bayern',
    }),
    material: {
      facts: [{ name: 'built', value: '1584' }],
      sources: [
        {
          title: 'Erlenhofer Salzstadel',
          url: 'https://example.org/salzstadel',
          language: 'de',
          license: 'CC0',
          text: [
            'Der Erlenhofer Salzstadel ist ein dreigeschossiges Lagerhaus aus Kalkstein mit steilem Satteldach. Er wurde 1584 errichtet, um Salz zu lagern, das auf dem Fluss angeliefert wurde. Im Giebel sind der Kranbalken und drei Ladeluken erhalten.',
            'Ein Brand zerstörte 1731 den Dachstuhl. Nach dem Ende des Salzhandels diente das Gebäude ab 1868 als Hopfenlager. Die Gemeinde kaufte es 1979 und richtete darin eine Bücherei ein.',
            'Links neben dem Tor zeigt eine Kerbe den Stand des Hochwassers von 1845. Einer Sage nach bleibt das Haus trocken, solange eine Prise Salz auf der Schwelle liegt.',
          ].join('\n\n'),
        },
      ],
    },
  },
  {
    kind: 'obscure',
    sight: createFictionalSight({
      name: 'Stèle des Passeurs du Gué-Morin',
      category: 'monument',
      lat: 47.39,
      lng: -0.86,
      address: 'Anjou',
    }),
    material: {
      facts: [
        { name: 'built', value: '1911' },
        { name: 'material', value: 'granite' },
        { name: 'inscription', value: 'Aux passeurs qui sauvèrent le village pendant la crue de 1910' },
      ],
      sources: [],
    },
  },
  {
    kind: 'name-only',
    sight: createFictionalSight({
      name: 'Ermita del Cerro Almendral',
      category: 'worship',
      lat: 39.62,
      lng: -3.41,
      address: null,
    }),
    material: { facts: [], sources: [] },
  },
  {
    kind: 'name-only',
    sight: createFictionalSight({
      name: 'Harrowmere Packhorse Bridge',
      category: 'bridge',
      lat: 54.21,
      lng: -2.13,
      address: null,
    }),
    material: { facts: [], sources: [] },
  },
];

export function createEvaluationCases(language: Language): EvaluationCase[] {
  const famousRecords = FAMOUS_SIGHT_IDS.flatMap((id) =>
    getBundledRecords().filter((record) => record.id === id),
  );
  const famousCases = famousRecords.map((record): EvaluationCase => {
    const sight = localizeBundledRecord(record, language);
    return { kind: 'famous', sight, language, material: null };
  });
  return [...famousCases, ...FICTIONAL_CASES.map((fictionalCase) => ({ ...fictionalCase, language }))];
}
