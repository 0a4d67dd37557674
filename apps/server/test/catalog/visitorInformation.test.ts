import { afterEach, expect, test, vi } from 'vitest';
import { getVisitorInformation } from '../../src/catalog/visitor-information/getVisitorInformation';

const BERLIN = { lat: 52.52, lng: 13.4, countryCode: 'DE' };
const SEOUL = { lat: 37.57, lng: 126.98, countryCode: 'KR' };
const FRIDAY = new Date('2027-01-08T12:00Z');

afterEach(() => vi.unstubAllEnvs().restoreAllMocks());

function evaluateHours(openingHours: string, now = FRIDAY, location = BERLIN) {
  return getVisitorInformation({ ...location, visitorTags: { openingHours } }, now);
}

test('knows nothing about a sight that was stored without visitor tags', () => {
  expect(getVisitorInformation(BERLIN)).toEqual({
    openingHoursToday: null,
    hasFee: null,
    wheelchairAccess: null,
    website: null,
    isClosedIndefinitely: null,
  });
});

test('returns the fee, the wheelchair access and the website', () => {
  const visitorTags = { hasFee: false, wheelchairAccess: 'limited', website: 'https://example.org/' };

  expect(getVisitorInformation({ ...BERLIN, visitorTags })).toMatchObject(visitorTags);
});

test.each([
  [
    'Tu-Su 10:00-12:30,14:00-18:00',
    [
      { from: '10:00', to: '12:30' },
      { from: '14:00', to: '18:00' },
    ],
  ],
  ['24/7', [{ from: '00:00', to: '24:00' }]],
  ['Th 20:00-02:00', [{ from: '00:00', to: '02:00' }]],
  ['Tu-Sa 11:00-18:00 || "by appointment"', [{ from: '11:00', to: '18:00' }]],
  ['Sa,Su 10:00-18:00', []],
  ['"by appointment"', null],
  ['10:00+', null],
  ['Fr,Sa', null],
  ['2020 Mo-Fr 10:00-18:00', null],
  ['ask at the bakery', null],
])("reads Friday's hours from %j", (openingHours, expectedHours) => {
  expect(evaluateHours(openingHours).openingHoursToday).toEqual(expectedHours);
});

test.each([
  ['off', true],
  ['closed "renovation"', true],
  ['Tu-Su 10:00-18:00; 2026 Jan 01-2030 Jan 01 off', true],
  ['May-Sep 10:00-18:00; Oct-Apr off', false],
  ['"by appointment"', false],
  ['Fr off', null],
])('reads an indefinite closure from %j as %s', (openingHours, expectedClosure) => {
  expect(evaluateHours(openingHours).isClosedIndefinitely).toBe(expectedClosure);
});

test.each(['UTC', 'America/Los_Angeles'])("uses the sight's date on a server in %s", (timeZone) => {
  vi.stubEnv('TZ', timeZone);

  const { openingHoursToday } = evaluateHours('Sa 09:00-17:00', new Date('2027-01-08T16:00Z'), SEOUL);

  expect(openingHoursToday).toEqual([{ from: '09:00', to: '17:00' }]);
});

test("gives sunset in the sight's time", () => {
  vi.stubEnv('TZ', 'Asia/Tokyo');

  expect(evaluateHours('10:00-sunset').openingHoursToday).toEqual([{ from: '10:00', to: '16:11' }]);
});

test("leaves the process's time zone as it was", () => {
  vi.stubEnv('TZ', 'Asia/Tokyo');

  evaluateHours('24/7');

  expect(FRIDAY.getHours()).toBe(21);
});

test("closes on the country's holiday", () => {
  expect(evaluateHours('10:00-18:00; PH off', new Date('2027-10-03T12:00Z')).openingHoursToday).toEqual([]);
});

test("closes on the state's holiday", () => {
  const venue = { ...BERLIN, visitorTags: { openingHours: '10:00-18:00; PH off', stateName: 'Berlin' } };

  expect(getVisitorInformation(venue, new Date('2027-03-08T12:00Z')).openingHoursToday).toEqual([]);
});

test("does not guess hours that depend on a country's unknown holidays", () => {
  expect(evaluateHours('10:00-18:00; PH off', FRIDAY, SEOUL).openingHoursToday).toBeNull();
});

test('prints nothing about a value that it cannot evaluate', () => {
  const printError = vi.spyOn(console, 'error');

  evaluateHours('10:00-18:00; PH off', FRIDAY, SEOUL);

  expect(printError).not.toHaveBeenCalled();
});
