import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Place } from '@tour-guide/contracts';
import { type Coordinates, getDistanceMeters } from '@tour-guide/geo';
import { describe, expect, test } from 'vitest';
import { queryNearbyRecords } from '../../src/catalog/queries/queryNearbyRecords';
import { selectNearbySights } from '../../src/catalog/selectNearbySights';
import { writeCatalog } from '../../src/catalog/writer/writeCatalog';
import { readExtract } from '../../src/commands/osm-import/readExtract';
import { createCatalogClient } from '../catalog/createCatalogClient';
import { useTestDatabase } from '../support/useTestDatabase';

interface LandmarkArea extends Coordinates {
  extract: string;
  landmarks: { name: string }[];
}

const DATA_DIRECTORY = process.env.DATA_DIRECTORY ?? '';
const HACKESCHER_MARKT = { lat: 52.525, lng: 13.402 };

const { pool } = await useTestDatabase();
for (const fileName of await readdir(join(DATA_DIRECTORY, 'osm'))) {
  await writeCatalog(pool, [
    { region: fileName, extract: await readExtract(join(DATA_DIRECTORY, 'osm', fileName)) },
  ]);
}
const { findNearby, postSearch, searchPlaces, findAddress, findSightRecord } =
  await createCatalogClient(pool);
const landmarkAreas: LandmarkArea[] = JSON.parse(
  await readFile(join(DATA_DIRECTORY, 'landmarks.json'), 'utf8'),
);

function getLocalName({ localName, name }: Place) {
  return localName ?? name;
}

async function findLandmarksMissingFromCatalog({ lat, lng, landmarks }: LandmarkArea) {
  const request = { lat, lng, radius: 1_500, limit: 40, language: 'en' } as const;
  const candidates = await queryNearbyRecords(pool, request);
  const selectedNames = selectNearbySights(candidates, request).map(({ names }) => names.local);
  return landmarks.map(({ name }) => name).filter((name) => !selectedNames.includes(name));
}

describe('nearby', () => {
  test('returns 40 sights within 1,500 m in Berlin, sorted by distance', async () => {
    const distancesMeters = (await findNearby(HACKESCHER_MARKT)).map((place) =>
      getDistanceMeters(HACKESCHER_MARKT, place),
    );

    expect(distancesMeters.filter((distanceMeters) => distanceMeters <= 1_500)).toHaveLength(40);
    expect(distancesMeters).toEqual(distancesMeters.toSorted((first, second) => first - second));
  });

  test('includes the cathedral in Berlin', async () => {
    expect((await findNearby(HACKESCHER_MARKT)).map(getLocalName)).toContain('Berliner Dom');
  });

  test('includes at most two plaques in Berlin', async () => {
    const plaques = (await findNearby(HACKESCHER_MARKT)).filter(({ category }) => category === 'plaque');

    expect(plaques.length).toBeLessThanOrEqual(2);
  });

  test('misses at most 2 of the 40 landmarks without the bundled sights', async () => {
    const missingNames = (await Promise.all(landmarkAreas.map(findLandmarksMissingFromCatalog))).flat();

    expect(missingNames.length, missingNames.join(', ')).toBeLessThanOrEqual(2);
  });

  test.each(landmarkAreas)('returns no sight twice in $extract', async ({ lat, lng }) => {
    const names = (await findNearby({ lat, lng })).map(getLocalName);

    expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
  });

  test.each([
    ['catharijneconvent', 'bundled:utrecht-museum-catharijneconvent'],
    ['sonnenborgh', 'bundled:utrecht-sonnenborgh'],
  ])('returns the museum %s once, although the map names it differently', async (name, expectedId) => {
    const places = await findNearby({ lat: 52.086, lng: 5.127, radius: 300 });

    const museums = places.filter(
      (place) => place.category === 'museum' && place.name.toLowerCase().includes(name),
    );

    expect(museums).toMatchObject([{ id: expectedId }]);
  });
});

describe('search', () => {
  const QUERIES_BY_EXPECTED_ID = {
    'bundled:rome': ['Rome', 'roma', 'ROM', 'ローマ', '罗马', '羅馬', '로마'],
    'bundled:barcelona-sagrada-familia': [
      'sagrada familia',
      'Sagrada  Família ',
      'Sagrada Família'.normalize('NFD'),
      'ｓａｇｒａｄａ',
    ],
    'bundled:berlin-brandenburg-gate': [
      'brandenb',
      'brandenburg gate',
      'brandenbruger tor',
      'brandenburger tor berlin',
    ],
    'osm:n597685675': ['ハチ公', 'hachiko statue tokyo'],
  };

  test.each(
    Object.entries(QUERIES_BY_EXPECTED_ID).flatMap(([id, queries]) => queries.map((query) => [query, id])),
  )('%s finds %s first', async (query, expectedId) => {
    expect((await searchPlaces(query))[0].id).toBe(expectedId);
  });

  test.each([
    ['fords theatre', "Ford's Theatre National Historic Site"],
    ['Ford’s Theatre', "Ford's Theatre National Historic Site"],
    ['경복궁', '경복궁'],
    ['清水寺', '清水寺'],
    ['京都清水寺', '清水寺'],
    ['午门', '午门'],
    ['午門', '午门'],
    ['勃兰登堡门', 'Brandenburger Tor'],
    ['勃蘭登堡門', 'Brandenburger Tor'],
    ['Vaduz', 'Vaduz'],
    ['Triesenberg', 'Triesenberg'],
    ['vaduz castle', 'Schloss Vaduz'],
    ['las ramblas', 'La Rambla'],
    ['dom berlin', 'Berliner Dom'],
    ['Bracelona', 'Barcelona'],
    ['Seoul Mosque', '이슬람교서울중앙성원'],
    ['National Gallery Washington', 'National Gallery of Art'],
    ['Mt Vernon Square', 'Mount Vernon Square'],
    ['Hbf Berlin', 'Berlin Hauptbahnhof'],
    ['Piazza Esquilino', "Piazza dell'Esquilino"],
    ['Muehlendammbruecke', 'Mühlendammbrücke'],
    ['John Paul 2 Shrine', 'Pope John Paul II National Shrine'],
    ['경보', '경복궁'],
    ['Gaudi', 'Basílica de la Sagrada Família'],
  ])('%s finds the place named %s first', async (query, expectedName) => {
    expect(getLocalName((await searchPlaces(query))[0])).toBe(expectedName);
  });

  test.each(['%', '_', "'; --", '🏰', '\0'])('%j finds nothing', async (query) => {
    expect((await postSearch(query)).json()).toEqual({ places: [], isPartial: false });
  });

  test('finds minor plaques', async () => {
    expect((await searchPlaces('stolperstein'))[0].category).toBe('plaque');
  });
});

describe('reverse', () => {
  test.each([
    [52.525, 13.402, 'fr', 'Berlin', 'Allemagne'],
    [41.387, 2.17, 'en', 'Barcelona', 'Spain'],
    [37.572, 126.977, 'en', 'Seoul', 'South Korea'],
    [52.091, 5.118, 'nl', 'Utrecht', 'Nederland'],
    [47.139, 9.522, 'de', 'Vaduz', 'Liechtenstein'],
    [60.171, 24.944, 'en', 'Helsinki', 'Finland'],
    [41.895, 12.504, 'de', 'Rom', 'Italien'],
    [34.998, 135.781, 'en', 'Kyoto', 'Japan'],
    [35.659, 139.7, 'en', 'Tokyo', 'Japan'],
    [39.916, 116.391, 'zh', '北京', '中国'],
  ])('names %f, %f in %s as %s, %s', async (lat, lng, language, city, country) => {
    expect(await findAddress({ lat, lng, language })).toMatchObject({ city, country });
  });

  test('names the street in Berlin', async () => {
    expect((await findAddress({ lat: 52.5168, lng: 13.385 }))?.displayName).toMatch(/^Unter den Linden, /);
  });

  test('names a district and no street in Kyoto', async () => {
    expect((await findAddress({ lat: 34.998, lng: 135.781 }))?.displayName).toMatch(/^[^,]+, Kyoto, Japan$/);
  });
});

test('a bundled sight gets the Wikidata id and outline of its catalog duplicate', async () => {
  const { record } = await findSightRecord('bundled:berlin-brandenburg-gate');

  expect(record).toMatchObject({ wikidataId: 'Q82425', outline: expect.any(Array) });
});
