import { expect, test } from 'vitest';
import { parseImportArguments } from '../../src/commands/osm-import/parseImportArguments';

test.each([
  [['maps/zürich.osm.pbf']],
  [['zürich-latest.osm.pbf']],
  [['zürich-latest (1).osm.pbf']],
  [['zürich-latest.osm.pbf.1']],
  [['zürich-latest.osm (2).pbf']],
  [['zürich-latest.osm(1).pbf']],
  [['zürich-latest-2.osm.pbf']],
  [['zürich-latest.osm.1.pbf']],
  [['zürich-latest.osm_1.pbf']],
  [['zürich-latest.osm.pbf copy']],
  [['zürich-latest[1].osm.pbf']],
  [['zürich-latest - Kopie.osm.pbf']],
  [['zürich - Copy.osm.pbf']],
  [['zürich-2027-01-01.osm.pbf']],
  [['Zu\u0308rich-270101.OSM.PBF']],
  [['--region', ' Zürich ', 'extract.osm.pbf']],
])('names the region zürich for %j', (args) => {
  expect(parseImportArguments(args, '/home').files[0].region).toBe('zürich');
});

test('keeps a number that is part of the name', () => {
  expect(parseImportArguments(['alps-2.osm.pbf'], '/home').files[0].region).toBe('alps-2');
});

test('puts every file in the region that --region names', () => {
  expect(parseImportArguments(['a.pbf', '/data/b.pbf', '--region=alps'], '/home').files).toEqual([
    { path: '/home/a.pbf', region: 'alps' },
    { path: '/data/b.pbf', region: 'alps' },
  ]);
});

test.each([
  [[], 'At least one FILE is required. Usage:'],
  [['--region', ' ', 'a.pbf'], '--region must not be empty. Usage:'],
  [['a-latest.osm.pbf', 'a-latest (1).osm.pbf'], 'are downloads of one region, "a". Pass only the newest'],
  [['--froce', 'a.pbf'], "Unknown option '--froce'. Usage:"],
])('refuses %j', (args, expectedMessage) => {
  expect(() => parseImportArguments(args, '/home')).toThrow(expectedMessage);
});
