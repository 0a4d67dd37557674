import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCandidate, searchNames } from './searchNames';

test.each([
  ['Mt Vernon Square', 'Mount Vernon Square'],
  ['Mount Vernon', 'Mt. Vernon'],
  ['Ft Totten', 'Fort Totten'],
  ['Sta. Maria del Mar', 'Santa Maria del Mar'],
  ['Ntra. Sra. del Pilar', 'Nuestra Señora del Pilar'],
  ['P.za Navona', 'Piazza Navona'],
  ['Pg. de Gràcia', 'Passeig de Gràcia'],
  ['Pte Vecchio', 'Ponte Vecchio'],
  ['WWII Memorial', 'World War II Memorial'],
  ['Hbf Berlin', 'Berlin Hauptbahnhof'],
  ['Piazza Esquilino', "Piazza dell'Esquilino"],
  ['musee orsay', 'Musée d’Orsay'],
  ['musee dorsay', 'Musée d’Orsay'],
  ['Muehlendammbruecke', 'Mühlendammbrücke'],
  ['Neue Muehlenbruecke', 'Neue Mühlenbrücke'],
  ['Müllerstöckli', 'Muellerstoeckli'],
  ['John Paul 2 Shrine', 'John Paul II National Shrine'],
  ['Juan Pablo Segundo', 'Juan Pablo II'],
  ['Via XX Settembre', 'Via 20 Settembre'],
  ['5th Avenue', 'Fifth Avenue'],
  ['2条城', '二条城'],
])('%s matches %s', (query, name) => {
  expect(searchNames(query, [createCandidate(name)])).toEqual([name]);
});

test.each([
  ['경복궁', 'ㄱ 겨 경 경ㅂ 경보 경복 경복ㄱ 경복구'],
  ['광화문', '고 과 광 광ㅎ 광호 광화 광홤 광화무'],
  ['불국사', '부 불 붉 불구 불국 불굯'],
])('%s matches at every keystroke', (name, queries) => {
  const candidates = [createCandidate(name)];

  expect(queries.split(' ').filter((query) => searchNames(query, candidates).length === 0)).toEqual([]);
});

test('a word that could be a contraction ranks the name that has it first', () => {
  const candidates = [
    createCandidate('Albert Hall', { prominence: 0.7 }),
    createCandidate('Modern Art Hall'),
  ];

  expect(searchNames('art hall', candidates)[0]).toBe('Modern Art Hall');
});

test('a syllable does not match one that further keystrokes cannot make of it', () => {
  expect(searchNames('경부', [createCandidate('경복궁')])).toEqual([]);
});

test.each(['リンダウ関所', 'リンダウの関所', '関所 リンダウ'])('%s matches a name and its city', (query) => {
  expect(searchNames(query, [createCandidate('関所', { localities: ['リンダウ'] })])).toEqual(['関所']);
});

test('a name matches at every keystroke', () => {
  const names = fc.stringMatching(/^Q[a-zäöü']{1,9}( [a-z0-9']{1,9}){0,3}$/);
  const property = fc.property(names, fc.integer({ min: 1, max: 40 }), (name, length) => {
    expect(searchNames(name.slice(0, length), [createCandidate(name)])).toEqual([name]);
  });

  fc.assert(property, { seed: 1, numRuns: 300 });
});

test.each(['%', "'; --", '😀', '\0', ''])('%j matches nothing', (query) => {
  expect(searchNames(query, [createCandidate('Kranturm')])).toEqual([]);
});
