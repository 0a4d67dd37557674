import { createI18n } from '../../../src/i18n/createI18n';
import { formatDateTime } from '../../../src/i18n/formatDateTime';
import { formatDistance, formatSpokenDistance } from '../../../src/i18n/formatDistance';

const i18n = createI18n('en');

test.each([
  [999.4, 'en', 'metric', '999 m'],
  [999.6, 'en', 'metric', '1.0 km'],
  [1_250, 'de', 'metric', '1,3 km'],
  [1_450, 'de', 'metric', '1,5 km'],
  [1_234_500, 'en', 'metric', '1,234.5 km'],
  [100, 'en', 'imperial', '328 ft'],
  [2_500, 'en', 'imperial', '1.6 mi'],
] as const)('writes %d m in %s, %s, as "%s"', (distanceMeters, language, unitSystem, expectedText) => {
  expect(formatDistance(i18n, distanceMeters, { language, unitSystem })).toBe(expectedText);
});

test.each([
  [2, 'en', 'metric', '10 metres'],
  [347, 'en', 'metric', '350 metres'],
  [1_250, 'de', 'metric', '1,3 Kilometer'],
  [347, 'ja', 'metric', '350メートル'],
  [100, 'en', 'imperial', '330 feet'],
  [1_100, 'fr', 'metric', '1,1 kilomètre'],
  [2_000, 'fr', 'metric', '2 kilomètres'],
  [1_100, 'es', 'metric', '1,1 kilómetros'],
  [1_000, 'en', 'metric', '1 kilometre'],
  [1_610, 'it', 'imperial', '1 miglio'],
] as const)('speaks %d m in %s, %s, as "%s"', (distanceMeters, language, unitSystem, expectedText) => {
  expect(formatSpokenDistance(i18n, distanceMeters, { language, unitSystem })).toBe(expectedText);
});

test.each([
  ['en', 'March 5, 2027 11:30 PM'],
  ['es', '5 de marzo de 2027 23:30'],
  ['fr', '5 mars 2027 23:30'],
  ['de', '5. März 2027 23:30'],
  ['it', '5 marzo 2027 23:30'],
  ['pt', '5 de março de 2027 às 23:30'],
  ['nl', '5 maart 2027 23:30'],
  ['zh', '2027年3月5日晚上11点30分'],
  ['ja', '2027年3月5日 23:30'],
  ['ko', '2027년 3월 5일 오후 11:30'],
] as const)('writes the local date and time in %s as "%s"', (language, expectedText) => {
  expect(formatDateTime(new Date('2027-03-05T23:30:00').toISOString(), language)).toBe(expectedText);
});

test('writes a speech rate with the decimal separator of the language', () => {
  expect(i18n.t('player.rate', { lng: 'de', rate: 0.75 })).toBe('0,75×');
});
