import { afterEach, describe, expect, test, vi } from 'vitest';
import { createDetailsApp } from '../support/wikimedia/createTestWikimedia';

const LONG_SENTENCE = `The Pantheon is a temple${', church'.repeat(12)}.`;

async function findSummary({ extract, edition = 'en', language = edition, descriptions = {} }) {
  const { getDetails } = await createDetailsApp({
    record: { wikidataId: 'Q1' },
    pages: [{ language: edition, title: 'Pantheon', extract, wikidataId: 'Q1' }],
    entities: [{ id: 'Q1', descriptions }],
  });
  return (await getDetails({ language })).summary;
}

describe('summary', () => {
  test.each([
    ['en', 'The Pantheon (Latin: Pantheum (old)) is a temple. It is round.', 'The Pantheon is a temple.'],
    ['en', 'St. Mary is a church. It is round.', 'St. Mary is a church.'],
    ['es', 'El Panteón es un templo.\u200B Es redondo.', 'El Panteón es un templo.'],
    ['ja', '概要表\nパンテオン（ぱんておん）は神殿である。丸い。', 'パンテオンは神殿である。'],
  ])('is the first sentence of the %s article "%s"', async (edition, extract, expectedSummary) => {
    expect(await findSummary({ edition, extract })).toBe(expectedSummary);
  });

  test.each([
    ['en', `The Pantheon${', or Rotunda'.repeat(7)}, is a temple.`, 'A temple.'],
    ['it', `Il Pantheon${', o Rotonda'.repeat(7)}, è l'unico tempio.`, "L'unico tempio."],
  ])('omits the subject of a long %s sentence', async (edition, extract, expectedSummary) => {
    expect(await findSummary({ edition, extract })).toBe(expectedSummary);
  });

  test('keeps the subject of a sentence in the past tense', async () => {
    const extract = LONG_SENTENCE.replace(' is ', ' was ');

    expect(await findSummary({ extract })).toMatch(/^The Pantheon was a temple/);
  });

  test("is the item's description when the first sentence is too long", async () => {
    const descriptions = { en: 'temple in Rome' };

    expect(await findSummary({ extract: LONG_SENTENCE, descriptions })).toBe('Temple in Rome');
  });

  test('cuts a long sentence between words when there is no description', async () => {
    expect(await findSummary({ extract: LONG_SENTENCE })).toBe(`A temple${', church'.repeat(9)}…`);
  });

  test('is null when nothing is in the requested language', async () => {
    const descriptions = { en: 'temple in Rome' };

    expect(await findSummary({ extract: 'A temple.', descriptions, language: 'ko' })).toBeNull();
  });

  test('is not taken from the article on a subject', async () => {
    const { getDetails } = await createDetailsApp({
      record: { subject: { wikidataId: null, article: { language: 'en', title: 'Raphael' } } },
      pages: [{ language: 'en', title: 'Raphael', extract: 'Raphael was a painter.' }],
    });

    expect(await getDetails()).toMatchObject({ sources: [{ title: 'Raphael' }], summary: null });
  });

  test("is the catalog's description when Wikimedia fails", async () => {
    const { getDetails, server } = await createDetailsApp({
      record: { wikidataId: 'Q1', descriptions: { en: 'temple in Rome' } },
    });
    server.setInterceptor(() => 'server-error');

    expect((await getDetails()).summary).toBe('Temple in Rome');
  });
});

describe('visitor information', () => {
  afterEach(() => vi.useRealTimers());

  test('has the hours of the day that it is at the sight', async () => {
    vi.setSystemTime('2027-01-11T23:30:00Z');
    const visitorTags = { openingHours: 'Mo off; Tu-Su 09:00-19:00', hasFee: true };
    const { getDetails } = await createDetailsApp({ record: { visitorTags } });

    expect((await getDetails()).visitorInformation).toEqual({
      openingHoursToday: [{ from: '09:00', to: '19:00' }],
      hasFee: true,
      wheelchairAccess: null,
      website: null,
      isClosedIndefinitely: false,
    });
  });

  test.each([
    { city: 'Rome', lat: 41.9, lng: 12.48, expectedOffset: 120 },
    { city: 'Reykjavík', lat: 64.14, lng: -21.9, expectedOffset: 0 },
    { city: "St. John's", lat: 47.56, lng: -52.71, expectedOffset: -150 },
  ])('comes with the UTC offset of a summer day in $city', async ({ lat, lng, expectedOffset }) => {
    vi.setSystemTime('2027-07-01T12:00:00Z');
    const { getDetails } = await createDetailsApp({ record: { lat, lng } });

    expect((await getDetails()).utcOffsetMinutes).toBe(expectedOffset);
  });
});
