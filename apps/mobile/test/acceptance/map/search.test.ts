import { screen } from '@testing-library/react-native';
import { getTexts } from '../../support/app/getTexts';
import {
  getButton,
  pressButton,
  pressRow,
  queryButton,
  typeSearchText,
} from '../../support/app/interactions';
import { renderMapScreen } from '../../support/app/renderApp';
import { advanceTime, flushUpdates } from '../../support/app/timers';

test('sends one trimmed query after a pause in typing', async () => {
  const { placesService } = await renderMapScreen();

  await typeSearchText(' Trevi ');

  expect(placesService.requests.search).toMatchObject([{ query: 'Trevi', isSubmitted: false }]);
});

test('marks a query as submitted when the user presses the search key', async () => {
  const { placesService } = await renderMapScreen();

  await typeSearchText('Trevi', { submitEditing: true });

  expect(placesService.requests.search).toMatchObject([{ query: 'Trevi', isSubmitted: true }]);
});

test('empties the field on Cancel', async () => {
  await renderMapScreen();
  await typeSearchText('Trevi');

  await pressButton('Cancel');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
});

test('says where each result is', async () => {
  await renderMapScreen();

  await typeSearchText('Trevi');

  expect(getButton(/^Trevi Fountain/)).toHaveTextContent(/Piazza di Trevi, Rome$/);
});

test('opens the sheet of a sight that was found', async () => {
  await renderMapScreen();
  await typeSearchText('Trevi');

  await pressRow('Trevi Fountain');

  expect(screen.getByRole('heading', { name: 'Trevi Fountain' })).toBeOnTheScreen();
});

test('keeps the newer results when the response to an earlier query arrives last', async () => {
  const { placesService } = await renderMapScreen();
  placesService.setBehavior({ delayMs: 5_000 });
  await typeSearchText('Tr');
  placesService.setBehavior({});
  await typeSearchText('evi');

  await advanceTime(5_000);

  expect(getTexts(/^Tr/)).toEqual(['Trevi Fountain']);
});

test('says that nothing matches', async () => {
  await renderMapScreen();

  await typeSearchText('Xyzq');

  expect(screen.getByText(/^Nothing found/)).toBeOnTheScreen();
});

test.each([
  { query: 'Eiffel', expectedText: 'Eiffel Tower' },
  { query: 'Xyzq', expectedText: "Couldn't load sights" },
])(
  'searches the bundled sights for $query while the backend is unreachable',
  async ({ query, expectedText }) => {
    const { placesService } = await renderMapScreen();
    placesService.setBehavior({ failure: 'unreachable' });

    await typeSearchText(query);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('is disabled offline', async () => {
  const { networkService, placesService } = await renderMapScreen();
  await flushUpdates(() => networkService.setOnline(false));

  await typeSearchText('Rome', { submitEditing: true });

  expect(screen.getByText("You're offline.")).toBeOnTheScreen();
  expect(placesService.requests.search).toEqual([]);
});

describe('"Search everywhere"', () => {
  test.each(['Trevi', 'Xyzq'])('submits the query %s', async (query) => {
    const { placesService } = await renderMapScreen();
    await typeSearchText(query);

    await pressButton('Search everywhere');

    expect(placesService.requests.search.at(-1)).toMatchObject({ query, isSubmitted: true });
  });

  test('is not offered for a submitted query', async () => {
    await renderMapScreen();

    await typeSearchText('Trevi', { submitEditing: true });

    expect(queryButton('Search everywhere')).toBeNull();
  });
});

describe('while the backend is slow or down', () => {
  test('shows a loading state, and dims the rows of the previous query', async () => {
    const { placesService } = await renderMapScreen();
    await typeSearchText('Trevi');
    placesService.setBehavior({ delayMs: 5_000 });

    await typeSearchText('so');

    expect(screen.getByText('Searching…')).toBeOnTheScreen();
    const [dimmedRow] = screen.container.queryAll(({ props }) => props.style?.opacity === 0.4);
    expect(dimmedRow).toHaveTextContent(/^Trevi Fountain/);
  });

  test('finds a saved sight that is not bundled, despite a typo', async () => {
    const { placesService } = await renderMapScreen();
    placesService.setBehavior({ failure: 'unreachable' });

    await typeSearchText('torre argnetina');

    expect(getButton(/^Largo di Torre Argentina/)).toBeOnTheScreen();
  });

  test('says that the results are incomplete, until Retry succeeds', async () => {
    const { placesService } = await renderMapScreen();
    placesService.setBehavior({ failure: 'unreachable' });
    await typeSearchText('Trevi');
    expect(screen.getByText('These results may be incomplete.')).toBeOnTheScreen();
    placesService.setBehavior({});

    await pressButton('Retry');

    expect(screen.queryByText('These results may be incomplete.')).toBeNull();
  });

  test('does not blame the spelling for an empty partial response', async () => {
    const { placesService } = await renderMapScreen();
    placesService.setPartial(true);

    await typeSearchText('Milan');

    expect(getTexts(/^(Nothing found|These results)/)).toEqual(['These results may be incomplete.']);
  });
});
