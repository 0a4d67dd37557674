import { screen } from '@testing-library/react-native';
import { createFixAt, createSightAt } from '../../../dev/fixtures/walks';
import { getTexts } from '../../support/app/getTexts';
import { pressButton } from '../../support/app/interactions';
import { showSearchResult } from '../../support/app/mapInteractions';
import { renderMapScreen } from '../../support/app/renderApp';
import { GATE, SAMPLE_TOWN } from '../../support/app/sampleTown';

const DISTANT_CITY = {
  ...SAMPLE_TOWN,
  places: [
    createSightAt('Berlin', [0, 1_000_000], { category: 'settlement' }),
    createSightAt('Dome', [0, 1_000_300], { category: 'worship' }),
    createSightAt('Wall', [0, 999_100], { category: 'ruins' }),
  ],
};

describe('in a searched city far from the user', () => {
  test('measures and sorts from the searched center', async () => {
    await renderMapScreen(DISTANT_CITY);
    await showSearchResult('Berlin');

    await pressButton('List');

    expect(getTexts(/ k?m$/)).toEqual([expect.stringMatching(/ 300 m$/), expect.stringMatching(/ 900 m$/)]);
  });

  test('says where the distances are measured from', async () => {
    await renderMapScreen(DISTANT_CITY);
    await showSearchResult('Berlin');

    await pressButton('List');

    expect(screen.getByText('Distances from the centre of this area')).toBeOnTheScreen();
  });

  test('gives the distance from the user only on the sheet of the sight that is the center', async () => {
    await renderMapScreen(DISTANT_CITY);

    await showSearchResult('Wall');

    expect(getTexts(/ 999\.1 km$/)).toHaveLength(1);
  });
});

test('measures from the user in a searched area that they are in', async () => {
  const rome = createSightAt('Rome', [0, 900], { category: 'settlement' });
  await renderMapScreen({ ...SAMPLE_TOWN, places: [rome, GATE] });

  await showSearchResult('Rome');

  expect(getTexts(/ k?m$/)).toEqual(['Monument · 200 m']);
});

test.each([
  { permission: 'approximate', accuracyMeters: null, expectedText: 'Monument · within 3 km' },
  { permission: 'approximate', accuracyMeters: 5_000, expectedText: 'Monument · within 6 km' },
  { permission: 'precise', accuracyMeters: 150, expectedText: 'Monument · within 400 m' },
  { permission: 'precise', accuracyMeters: 100, expectedText: 'Monument · 200 m' },
] as const)(
  'shows "$expectedText" with $permission location and accuracyMeters $accuracyMeters',
  async ({ permission, accuracyMeters, expectedText }) => {
    const fix = { ...createFixAt([0, 0]), accuracyMeters };

    await renderMapScreen({ places: [GATE], location: { permission, fix } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
