import { describe, expect, test } from 'vitest';
import { createCandidate, DISTANT_POINT, searchNames } from './searchNames';

describe('a kind of place', () => {
  const MUSEUMS = [
    createCandidate('Cavazzen', { category: 'museum' }),
    createCandidate('British Museum', {
      category: 'museum',
      prominence: 0.95,
      localities: ['London'],
      ...DISTANT_POINT,
    }),
    createCandidate('Kranturm'),
  ];

  test.each([
    'museum',
    'museums near me',
    'museos cerca de mí',
    'musées à proximité',
    'Museen in der Nähe',
    'musei vicino a me',
    'museus perto de mim',
    'musea in de buurt',
    '附近的博物馆',
    '近くの美術館',
    '근처 박물관',
    'the best museums near me',
    'musée le plus proche',
    'nächstes Museum',
    'おすすめの美術館',
  ])('%s means those nearby', (query) => {
    expect(searchNames(query, MUSEUMS)).toEqual(['Cavazzen']);
  });

  test.each(['things to do', 'Sehenswürdigkeiten', 'o que ver', '景点', '観光スポット'])(
    '%s means any sight nearby',
    (query) => {
      expect(searchNames(query, MUSEUMS)).toEqual(['Cavazzen', 'Kranturm']);
    },
  );

  test.each(['galleries in London', 'top museums in London'])('%s means those of that city', (query) => {
    expect(searchNames(query, MUSEUMS)).toEqual(['British Museum']);
  });

  test('does not hide a nearby sight of that name in another category', () => {
    const candidates = [createCandidate('Burg Eck', { category: 'castle' }), createCandidate('The Castle')];

    expect(searchNames('the castle', candidates)).toEqual(['The Castle', 'Burg Eck']);
  });

  test('does not hide a distant town of that name', () => {
    expect(
      searchNames('temple', [createCandidate('Temple', { category: 'settlement', ...DISTANT_POINT })]),
    ).toEqual(['Temple']);
  });

  test('ranks below the same word in a name', () => {
    const candidates = [
      createCandidate('National Air and Space Museum', { category: 'museum', prominence: 0.9 }),
      createCandidate('National Gallery of Art', { category: 'museum', prominence: 0.4 }),
    ];

    expect(searchNames('National Gallery', candidates)[0]).toBe('National Gallery of Art');
  });

  test.each(['mosque', 'Lindau Mosque'])('%s finds no church', (query) => {
    const candidates = [
      createCandidate('Lindau Cathedral', { category: 'worship', prominence: 0.9 }),
      createCandidate('St. Stephan Lindau', { category: 'worship' }),
      createCandidate('Lindau Central Mosque', { category: 'worship' }),
    ];

    expect(searchNames(query, candidates)).toEqual(['Lindau Central Mosque']);
  });
});

describe('a name that can also be read as a shorter one with a qualifier', () => {
  test.each([
    [
      'Rambla de Catalunya',
      0.35,
      createCandidate('La Rambla', { prominence: 0.63, localities: ['Catalunya'] }),
    ],
    ['Monaco-Ville', 0.49, createCandidate('Monaco', { prominence: 1, category: 'settlement' })],
    ['Tate Gallery', 0.3, createCandidate('Tate', { prominence: 0.7, category: 'museum' })],
  ])('%s ranks first', (name, prominence, otherCandidate) => {
    const candidates = [otherCandidate, createCandidate(name, { prominence })];

    expect(searchNames(name, candidates)).toEqual([name, otherCandidate.place.id]);
  });

  test('ranks second when it is a minor sight beside a landmark', () => {
    const candidates = [
      createCandidate('Kranturm Lindau', { prominence: 0.2 }),
      createCandidate('Kranturm', { prominence: 0.85 }),
    ];

    expect(searchNames('Kranturm Lindau', candidates)).toEqual(['Kranturm', 'Kranturm Lindau']);
  });
});

describe('a creator', () => {
  const CANDIDATES = [
    createCandidate('Casa Milà', { prominence: 0.8, creators: ['Antoni Gaudí'] }),
    createCandidate('Plaça de Gaudí'),
  ];

  test('ranks famous works before what is named after them', () => {
    expect(searchNames('gaudi', CANDIDATES)).toEqual(['Casa Milà', 'Plaça de Gaudí']);
  });

  test.each(['Gaudi buildings', 'obras de Gaudí', 'Antonio Gaudi', "Gaudi's houses"])(
    'is understood in %s',
    (query) => {
      expect(searchNames(query, CANDIDATES)).toEqual(['Casa Milà']);
    },
  );

  test('can be followed by "near me"', () => {
    expect(searchNames('gaudi near me', CANDIDATES)).toEqual(['Casa Milà', 'Plaça de Gaudí']);
  });

  test('does not match by an unfinished word', () => {
    expect(searchNames('anto', CANDIDATES)).toEqual([]);
  });
});

describe('a correction', () => {
  const PARIS = createCandidate('Paris', { category: 'settlement', prominence: 1 });

  test('of a city precedes a weak literal match', () => {
    expect(searchNames('Pris', [createCandidate('Old Prison', { prominence: 0.7 }), PARIS])).toEqual([
      'Paris',
      'Old Prison',
    ]);
  });

  test('is not offered beside an exact name', () => {
    expect(searchNames('Pris', [createCandidate('Pris'), PARIS])).toEqual(['Pris']);
  });

  test.each([
    ['kids', 'The Kiss of Death', 0.4],
    ['pizza', 'Piazza Navona', 0.9],
    ['dogs', "Doge's Palace", 0.9],
    ['cafe', 'Cape Town', 1],
    ['toilet', 'Tollet Park', 0.2],
    ['ラーメン', 'ロックフェラーセンター', 0.9],
    ['World War 1 Memorial', 'World War II Memorial', 0.9],
  ])('from %s to the distant %s is too far-fetched', (query, name, prominence) => {
    expect(searchNames(query, [createCandidate(name, { prominence })], DISTANT_POINT)).toEqual([]);
  });

  test.each([
    ['eifel', 'Eiffel Tower', 0.9],
    ['sagarda', 'Sagrada Família', 0.9],
    ['krantrum', 'Kranturm', 0.1],
  ])('from %s to the distant %s is offered', (query, name, prominence) => {
    expect(searchNames(query, [createCandidate(name, { prominence })], DISTANT_POINT)).toEqual([name]);
  });

  test('of a short, obscure name is offered nearby', () => {
    expect(searchNames('udck', [createCandidate('Duck')])).toEqual(['Duck']);
  });
});
