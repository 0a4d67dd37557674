import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { createSightAt } from '../../../dev/fixtures/walks';
import { createOnboardedServices } from '../../support/app/createOnboardedServices';
import { getTexts } from '../../support/app/getTexts';
import { pressButton, selectOption } from '../../support/app/interactions';
import { getMarker, getMarkerLabels } from '../../support/app/mapInteractions';
import { renderApp, renderMapScreen, restartApp } from '../../support/app/renderApp';
import { SAMPLE_TOWN } from '../../support/app/sampleTown';
import { advanceTime } from '../../support/app/timers';

test('the three most prominent markers have their names as labels', async () => {
  const well = createSightAt('Well', [-800, -800], { prominence: 0.2 });
  await renderMapScreen({ ...SAMPLE_TOWN, places: [well, ...SAMPLE_TOWN.places] });

  const labelTexts = getMarkerLabels().map((name) => getMarker(name).props.labelText);

  expect(labelTexts).toEqual(['Gate', 'Palace', 'Tower', undefined]);
});

describe('the chips', () => {
  /** The statues fill the response, so the park is not among the loaded sights. */
  async function renderFullList() {
    const statues = range(40).map((index) =>
      createSightAt(`Statue ${index}`, [0, index], { category: 'monument' }),
    );
    const garden = createSightAt('Garden', [0, 900], { category: 'park' });
    const services = await renderMapScreen({ ...SAMPLE_TOWN, places: [...statues, garden] });
    await pressButton('List');
    return services;
  }

  test('find sights that were not loaded', async () => {
    await renderFullList();

    await selectOption('Park');

    expect(getTexts(/^(Garden|Statue)/)).toEqual(['Garden']);
  });

  test('offer only the categories that exist when every sight is loaded', async () => {
    await renderMapScreen(SAMPLE_TOWN);

    await pressButton('List');

    expect(screen.queryByRole('radio', { name: 'Park' })).toBeNull();
  });

  test('say when the area has no sight of a category', async () => {
    await renderFullList();

    await selectOption('Museum');

    expect(screen.getByText('No sights of this kind nearby.')).toBeOnTheScreen();
  });

  test('offer "Retry" after a failure', async () => {
    const { placesService } = await renderFullList();
    placesService.setBehavior({ failure: 'failed' });
    await selectOption('Park');
    placesService.setBehavior({});

    await pressButton('Retry');

    expect(screen.getByText('Garden')).toBeOnTheScreen();
  });

  test('keep their sights for offline use', async () => {
    const services = await renderFullList();
    await selectOption('Park');
    await restartApp(services, { isOnline: false });

    await pressButton('List');
    await selectOption('Park');

    expect(getTexts(/^(Garden|Statue)/)).toEqual(['Garden']);
  });
});

describe("an area's first query", () => {
  const SLOW_RESULTS = [
    ['503', (placesService) => placesService.setBehavior({ failure: 'unavailable' })],
    ['a partial response', (placesService) => placesService.setPartial(true)],
  ] as const;

  async function renderSlowTown(configureService) {
    const services = await createOnboardedServices(SAMPLE_TOWN);
    configureService(services.placesService);
    return renderApp(services, { isListDefault: true });
  }

  test.each(SLOW_RESULTS)('succeeds by itself after %s', async (_result, configureService) => {
    const { placesService } = await renderSlowTown(configureService);
    placesService.setBehavior({});
    placesService.setPartial(false);

    await advanceTime(2_000);

    expect(getTexts(/^(Gate|Retry)$/)).toEqual(['Gate']);
  });

  test.each(SLOW_RESULTS)('is repeated only once after %s', async (_result, configureService) => {
    const { placesService } = await renderSlowTown(configureService);

    await advanceTime(60_000);

    expect(placesService.requests.nearby).toHaveLength(2);
  });
});
