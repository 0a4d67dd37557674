import { fireEvent, screen } from '@testing-library/react-native';
import { createFixAt } from '../../../dev/fixtures/walks';
import { submitQuestion, typeSearchText } from '../../support/app/interactions';
import { renderMapScreen, renderTourScreen } from '../../support/app/renderApp';
import { SAMPLE_TOWN } from '../../support/app/sampleTown';
import { TestSightMap } from '../../support/app/TestSightMap';
import { flushUpdates } from '../../support/app/timers';

describe('the map does not render again', () => {
  test('for a keystroke in the search field', async () => {
    await renderMapScreen();
    await typeSearchText('T');
    TestSightMap.mockClear();

    await fireEvent.changeText(screen.getByRole('searchbox'), 'Tr');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('Tr');
    expect(TestSightMap).toHaveBeenCalledTimes(0);
  });

  test('for a location fix', async () => {
    const { locationService } = await renderMapScreen(SAMPLE_TOWN);
    TestSightMap.mockClear();

    await flushUpdates(() => locationService.emitFix(createFixAt([0, 100])));

    expect(screen.getByText('Monument · 100 m')).toBeOnTheScreen();
    expect(TestSightMap).toHaveBeenCalledTimes(0);
  });

  test('for a question and its answer', async () => {
    await renderTourScreen();
    TestSightMap.mockClear();

    await submitQuestion('Who built it?');

    expect(screen.getByText('Read aloud')).toBeOnTheScreen();
    expect(TestSightMap).toHaveBeenCalledTimes(0);
  });
});
