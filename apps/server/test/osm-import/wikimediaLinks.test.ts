import { expect, test } from 'vitest';
import { readSight } from '../support/osm/TestMap';

const NO_OWN_LINKS = { wikidataId: null, article: null };
const SUBJECT = { wikidataId: 'Q7', article: { language: 'en', title: 'Subject' } };

test.each(['de:Große Burg', 'de:Große_Burg;de:Kleine Burg', 'https://de.wikipedia.org/wiki/Gro%C3%9Fe_Burg'])(
  'reads the article of wikipedia=%s',
  async (wikipedia) => {
    const castle = await readSight({ historic: 'castle', wikipedia });

    expect(castle?.article).toEqual({ language: 'de', title: 'Große Burg' });
  },
);

test.each([
  ['subject tags', { historic: 'monument', 'subject:wikidata': 'Q7', 'subject:wikipedia': 'en:Subject' }],
  ["an aircraft's type", { historic: 'aircraft;memorial', wikidata: 'Q7', wikipedia: 'en:Subject' }],
  ["a grave's article", { historic: 'tomb', cemetery: 'grave', wikidata: 'Q7', wikipedia: 'en:Subject' }],
  [
    "a plaque's article",
    { historic: 'memorial', memorial: 'plaque', wikidata: 'Q7', wikipedia: 'en:Subject' },
  ],
])('reads %s as the subject, not as the own article', async (_description, tags) => {
  expect(await readSight(tags)).toMatchObject({ ...NO_OWN_LINKS, subject: SUBJECT });
});

test.each([
  ['a section', { wikidata: 'Q7', wikipedia: 'de:Dom#Gruft' }],
  ['a list', { wikipedia: 'de:Liste der Denkmäler in Burgstadt' }],
  ["the artist's item", { wikidata: 'Q7', 'artist:wikidata': 'Q7' }],
  ['malformed values', { wikidata: 'Q7x', wikipedia: 'example.com/:Title' }],
])('ignores a link to %s', async (_description, tags) => {
  expect(await readSight({ historic: 'monument', ...tags })).toMatchObject({
    ...NO_OWN_LINKS,
    subject: null,
  });
});
