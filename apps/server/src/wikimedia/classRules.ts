import type { Category } from '@tour-guide/contracts';

export type EntityKind = Category | 'person' | 'event' | 'nonexistent' | 'street' | 'business';

interface ClassRule {
  kind: EntityKind;
  /** Frequent Wikidata classes with their English labels. They are recognized without a request. */
  classes: Record<string, string>;
  /** Any other class matches when the head noun of its label is one of these, or a label of `classes`. */
  nouns?: string[];
}

/** When an entity is an instance of several classes, the earliest rule decides its kind. */
export const CLASS_RULES: ClassRule[] = [
  {
    kind: 'ruins',
    classes: { Q109607: 'ruins', Q17715832: 'castle ruin', Q839954: 'archaeological site' },
    nouns: ['ruin', 'ancient city', 'roman villa', 'hillfort', 'dolmen', 'menhir', 'stone circle', 'tumulus'],
  },
  { kind: 'person', classes: { Q5: 'human' } },
  {
    kind: 'event',
    classes: { Q198: 'war', Q178561: 'battle', Q188055: 'siege', Q1656682: 'event', Q3199915: 'massacre' },
    nouns: ['attack', 'disaster', 'festival', 'exhibition'],
  },
  {
    kind: 'nonexistent',
    classes: {
      Q19860854: 'destroyed building or structure',
      Q96084375: 'former building or structure',
      Q811683: 'proposed building or structure',
    },
  },
  {
    kind: 'castle',
    classes: {
      Q23413: 'castle',
      Q751876: 'château',
      Q16560: 'palace',
      Q57821: 'fortification',
      Q1785071: 'fort',
    },
    nouns: ['fortress', 'citadel', 'schloss', 'manor house', 'city wall', 'city walls'],
  },
  {
    kind: 'worship',
    classes: {
      Q16970: 'church building',
      Q317557: 'parish church',
      Q2977: 'cathedral',
      Q108325: 'chapel',
      Q44613: 'monastery',
      Q32815: 'mosque',
      Q34627: 'synagogue',
      Q44539: 'temple',
      Q5393308: 'buddhist temple',
      Q845945: 'shinto shrine',
      Q1370598: 'structure of worship',
      Q24398318: 'religious building',
    },
    nouns: [
      'church',
      'basilica',
      'abbey',
      'priory',
      'convent',
      'hermitage',
      'shrine',
      'pagoda',
      'stupa',
      'wat',
    ],
  },
  {
    kind: 'museum',
    classes: { Q33506: 'museum', Q207694: 'art museum', Q1007870: 'art gallery' },
    nouns: ['museum building', 'museum ship', 'planetarium'],
  },
  {
    kind: 'settlement',
    classes: {
      Q486972: 'human settlement',
      Q515: 'city',
      Q1549591: 'big city',
      Q3957: 'town',
      Q532: 'village',
      Q5084: 'hamlet',
      Q123705: 'neighborhood',
      Q15284: 'municipality',
      Q262166: 'municipality of germany',
      Q484170: 'commune of france',
      Q747074: 'comune of italy',
      Q2074737: 'municipality of spain',
    },
    nouns: [
      ...['settlement', 'commune', 'borough', 'suburb', 'quarter', 'neighbourhood', 'locality', 'urban area'],
      ...['civil parish', 'freguesia', 'frazione', 'ortsteil', 'ortschaft', 'municipal part'],
      ...['populated place', 'census-designated place', 'unincorporated community'],
    ],
  },
  {
    kind: 'theater',
    classes: { Q24354: 'theatre building', Q153562: 'opera house' },
    nouns: ['theatre', 'theater', 'theater building', 'amphitheatre', 'concert hall'],
  },
  { kind: 'bridge', classes: { Q12280: 'bridge' }, nouns: ['footbridge', 'skyway', 'viaduct', 'aqueduct'] },
  { kind: 'square', classes: { Q174782: 'square' }, nouns: ['plaza', 'piazza'] },
  { kind: 'market', classes: { Q330284: 'marketplace' }, nouns: ['market', 'market hall', 'bazaar'] },
  {
    kind: 'park',
    classes: { Q22698: 'park', Q1107656: 'garden', Q167346: 'botanical garden', Q43501: 'zoo' },
    nouns: ['arboretum'],
  },
  { kind: 'street', classes: { Q79007: 'street', Q34442: 'road' }, nouns: ['avenue', 'boulevard', 'alley'] },
  { kind: 'plaque', classes: {}, nouns: ['plaque', 'stolperstein'] },
  {
    kind: 'monument',
    classes: { Q4989906: 'monument', Q5003624: 'memorial', Q162875: 'mausoleum' },
    nouns: ['obelisk', 'triumphal arch', 'column', 'cenotaph', 'tomb'],
  },
  {
    kind: 'artwork',
    classes: { Q860861: 'sculpture', Q179700: 'statue', Q483453: 'fountain' },
    nouns: ['mural', 'bust', 'public art'],
  },
  {
    kind: 'nature',
    classes: { Q8502: 'mountain', Q23397: 'lake', Q34038: 'waterfall', Q35509: 'cave', Q40080: 'beach' },
    nouns: [
      'hill',
      'volcano',
      'glacier',
      'canyon',
      'cliff',
      'rock',
      'island',
      'spring',
      'tree',
      'nature reserve',
    ],
  },
  {
    kind: 'landmark',
    classes: {
      Q2319498: 'architectural landmark',
      Q570116: 'tourist attraction',
      Q12518: 'tower',
      Q39715: 'lighthouse',
      Q82117: 'city gate',
      Q38720: 'windmill',
    },
    nouns: ['gate', 'belfry', 'watermill', 'old town'],
  },
  { kind: 'viewpoint', classes: { Q6017969: 'scenic viewpoint' }, nouns: ['observation deck'] },
  { kind: 'other', classes: { Q39614: 'cemetery' }, nouns: ['aquarium', 'observatory', 'funicular'] },
  {
    kind: 'business',
    classes: {
      Q4830453: 'business',
      Q783794: 'company',
      Q43229: 'organization',
      Q27686: 'hotel',
      Q3914: 'school',
    },
    nouns: [
      ...['hospital', 'restaurant', 'station', 'station building', 'office building', 'school building'],
      ...[
        'apartment building',
        'business park',
        'industrial park',
        'retail park',
        'car park',
        'movie theater',
      ],
    ],
  },
  {
    kind: 'building',
    classes: { Q41176: 'building', Q3947: 'house', Q3950: 'villa', Q543654: 'rathaus' },
    nouns: ['town hall', 'city hall', 'mansion', 'palazzo', 'skyscraper'],
  },
];
