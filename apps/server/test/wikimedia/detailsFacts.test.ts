import { expect, test } from 'vitest';
import { createDetailsApp } from '../support/wikimedia/createTestWikimedia';
import {
  createClaim,
  createItemClaims,
  createItemValue,
  createQuantityValue,
  createTimeValue,
  type EntityFixture,
} from '../support/wikimedia/wikimediaFixtures';

const METER_ID = 'Q11573';

async function getFacts(claims: EntityFixture['claims']) {
  const { getDetails } = await createDetailsApp({
    record: { wikidataId: 'Q1' },
    entities: [{ id: 'Q1', claims }],
  });
  return (await getDetails()).facts;
}

test.each([
  ['+1889-03-31', 11, '1889-03-31'],
  ['+1889-03-01', 10, '1889-03'],
  ['+1889-01-01', 9, '1889'],
  ['+1885-00-00', 8, '1880s'],
  ['+1200-00-00', 7, '12th century'],
  ['+1201-00-00', 7, '13th century'],
  ['+0150-00-00', 7, '2nd century'],
  ['-0027-00-00', 9, '27 BCE'],
  ['-0100-00-00', 7, '1st century BCE'],
  ['-3000-00-00', 6, '3rd millennium BCE'],
])('states the time %s with precision %i as %s', async (date, precision, value) => {
  const facts = await getFacts({ P571: [createClaim(createTimeValue(date, precision))] });

  expect(facts).toEqual([{ name: 'inception', value }]);
});

test('keeps the "circa" of an approximate date', async () => {
  const qualifiers = { P1480: createItemValue('Q5727902') };

  const facts = await getFacts({ P571: [createClaim(createTimeValue('+1450-00-00', 9), { qualifiers })] });

  expect(facts).toEqual([{ name: 'inception', value: 'circa 1450' }]);
});

test.each([
  ['is deprecated', { rank: 'deprecated' }, {}],
  ['has ended', { qualifiers: { P582: createTimeValue('+2000-00-00', 9) } }, {}],
  ['is outranked by a preferred one', {}, { rank: 'preferred' }],
])('skips a claim that %s', async (_description, skippedOptions, keptOptions) => {
  const facts = await getFacts({
    P2048: [
      createClaim(createQuantityValue(40, METER_ID), skippedOptions),
      createClaim(createQuantityValue(43.3, METER_ID), keptOptions),
    ],
  });

  expect(facts).toEqual([{ name: 'height', value: '43.3 m' }]);
});

test('states the latest population with its year', async () => {
  const facts = await getFacts({
    P1082: [
      createClaim(createQuantityValue(300), { qualifiers: { P585: createTimeValue('+1900-00-00', 9) } }),
      createClaim(createQuantityValue(820), { qualifiers: { P585: createTimeValue('+2021-00-00', 9) } }),
    ],
  });

  expect(facts).toEqual([{ name: 'population', value: '820 (2021)' }]);
});

test.each([
  ['a quantity in an unknown unit', { P2048: [createClaim(createQuantityValue(12, 'Q9'))] }],
  ['an item without a label', { P84: createItemClaims('Q9') }],
  ['a malformed date', { P571: [createClaim(createTimeValue('soon', 9))] }],
])('omits %s', async (_description, claims) => {
  expect(await getFacts(claims)).toEqual([]);
});

test.each([
  ['de', { de: 'Apollodor', en: 'Apollodorus' }, 'Apollodor'],
  ['de', { mul: 'Gustave Eiffel' }, 'Gustave Eiffel'],
  ['ko', { en: 'Apollodorus' }, 'Apollodorus'],
  ['zh', { zh: '貝聿銘' }, '贝聿铭'],
])('names an architect in %s from the labels %j', async (language, labels, value) => {
  const { getDetails } = await createDetailsApp({
    record: { wikidataId: 'Q1' },
    entities: [
      { id: 'Q1', claims: { P84: createItemClaims('Q2') } },
      { id: 'Q2', labels },
    ],
  });

  expect((await getDetails({ language })).facts).toEqual([{ name: 'architect', value }]);
});

test("prefers a map fact to Wikidata's fact of the same name", async () => {
  const { getDetails } = await createDetailsApp({
    record: { wikidataId: 'Q1', facts: [{ name: 'height', value: '43 m' }] },
    entities: [{ id: 'Q1', claims: { P2048: [createClaim(createQuantityValue(58, METER_ID))] } }],
  });

  expect((await getDetails()).facts).toEqual([{ name: 'height', value: '43 m' }]);
});

test("returns a memorial's inscription, so that the story can quote it", async () => {
  const inscription = { type: 'monolingualtext', value: { text: 'M·AGRIPPA·L·F', language: 'la' } };

  const facts = await getFacts({ P1684: [createClaim(inscription)] });

  expect(facts).toEqual([{ name: 'inscription', value: 'M·AGRIPPA·L·F' }]);
});
