import { expect, test } from 'vitest';
import { createTestWikimedia, ROME } from '../support/wikimedia/createTestWikimedia';
import {
  createClaim,
  createItemClaims,
  createPlaceFixtures,
  createQuantityValue,
  createTimeValue,
  type EntityFixture,
} from '../support/wikimedia/wikimediaFixtures';

const YEAR = createTimeValue('+1803-00-00', 9);
const DISSOLVED = { P576: [createClaim(YEAR)] };
const PROTECTED = { P1435: createItemClaims('Q9259') };
const INHABITED = { P1082: [createClaim(createQuantityValue(450))] };

async function findCategory(
  classIds: string[],
  claims: EntityFixture['claims'],
  classes: EntityFixture[] = [],
) {
  const { pages, entities } = createPlaceFixtures([
    { language: 'it', title: 'Luogo', coordinates: ROME, classIds, claims },
  ]);
  const { placeProvider } = await createTestWikimedia({ pages, entities: [...entities, ...classes] });
  const records = await placeProvider.findNearby({ ...ROME, radius: 100, limit: 40, language: 'en' });
  return records.at(0)?.category ?? null;
}

test.each([
  ['a castle that houses a museum', 'castle', ['Q33506', 'Q23413'], {}],
  ['a square that is also a street', 'square', ['Q79007', 'Q174782'], {}],
  ['the ruin of a destroyed castle', 'ruins', ['Q17715832', 'Q19860854'], DISSOLVED],
  ['a protected, dissolved monastery', 'worship', ['Q44613'], { ...DISSOLVED, ...PROTECTED }],
  [
    'a church with a deprecated demolition date',
    'worship',
    ['Q16970'],
    { P576: [createClaim(YEAR, { rank: 'deprecated' })] },
  ],
  ['a protected hotel', 'building', ['Q27686'], PROTECTED],
  ['the village itself', 'settlement', ['Q532'], {}],
  ['a village whose municipality was merged', 'settlement', ['Q532'], { ...DISSOLVED, ...INHABITED }],
  ['a town that is an archaeological site', 'settlement', ['Q839954', 'Q3957'], INHABITED],
])('keeps %s as %s', async (_description, expectedCategory, classIds, claims) => {
  expect(await findCategory(classIds, claims)).toBe(expectedCategory);
});

test.each([
  ['a siege', ['Q188055'], {}],
  ['a battle whose site is protected', ['Q178561'], PROTECTED],
  ['a company', ['Q4830453'], {}],
  ['a school in a building of its own', ['Q3914', 'Q41176'], {}],
  ['a protected street', ['Q79007'], PROTECTED],
  ['an item without a class', [], {}],
  ['a church with a demolition date', ['Q16970'], DISSOLVED],
  ['a protected house with a demolition date', ['Q3947'], { ...DISSOLVED, ...PROTECTED }],
  ['a palace that is a destroyed building', ['Q16560', 'Q19860854'], {}],
  ['a bridge whose state is demolished', ['Q12280'], { P5816: createItemClaims('Q56556915') }],
  ['a closed museum', ['Q33506'], { P3999: [createClaim(YEAR)] }],
  ['a village that was given up', ['Q532'], DISSOLVED],
])('drops %s', async (_description, classIds, claims) => {
  expect(await findCategory(classIds, claims)).toBeNull();
});

test.each([
  ['stave church', 'worship'],
  ['Catholic church building', 'worship'],
  ['open-air museum', 'museum'],
  ['municipality of Liechtenstein', 'settlement'],
  ['municipality with town privileges in the Czech Republic', 'settlement'],
  ['urban park', 'park'],
  ['industrial park', null],
  ['office building', null],
  ['theatre company', null],
  ['diocese of the Catholic Church', null],
  ['destroyed church', null],
  ['former lake', null],
])('classifies an instance of the unlisted class "%s" as %s', async (label, expectedCategory) => {
  expect(await findCategory(['Q9'], {}, [{ id: 'Q9', labels: { en: label } }])).toBe(expectedCategory);
});
