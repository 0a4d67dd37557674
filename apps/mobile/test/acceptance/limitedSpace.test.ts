import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { getTexts } from '../support/app/getTexts';
import { getButton, goBack, queryButton } from '../support/app/interactions';
import { pressMarker } from '../support/app/mapInteractions';
import { renderMapScreen, renderTourScreen } from '../support/app/renderApp';
import { SAMPLE_TOWN } from '../support/app/sampleTown';
import { flushUpdates } from '../support/app/timers';

function emitKeyboardEvent(eventName: 'keyboardDidShow' | 'keyboardDidHide') {
  const endCoordinates = { screenX: 0, screenY: 544, width: 390, height: 300 };
  return flushUpdates(() => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

function setFontScale(fontScale: number) {
  const dimensions = { ...Dimensions.get('window'), fontScale };
  Dimensions.set({ window: dimensions, screen: dimensions });
}

afterEach(() => emitKeyboardEvent('keyboardDidHide'));

test('hides the mini-player for as long as the keyboard is open', async () => {
  await renderTourScreen();
  await goBack();
  await goBack();

  await emitKeyboardEvent('keyboardDidShow');
  expect(queryButton('Stop playing')).toBeNull();

  await emitKeyboardEvent('keyboardDidHide');
  expect(getButton('Stop playing')).toBeOnTheScreen();
});

test('keeps the player controls above the keyboard at the default text size', async () => {
  await renderTourScreen();

  await emitKeyboardEvent('keyboardDidShow');

  expect(getButton('Pause')).toBeOnTheScreen();
});

describe('the suggested questions', () => {
  const SUGGESTION_OR_RATE = /^(Explain it more simply|1×)$/;

  test('follow the story, and take no height from the footer', async () => {
    await renderTourScreen();

    expect(getTexts(SUGGESTION_OR_RATE)).toEqual(['Explain it more simply', '1×']);
  });

  test('move to the question field while the keyboard is open', async () => {
    await renderTourScreen();

    await emitKeyboardEvent('keyboardDidShow');

    expect(getTexts(SUGGESTION_OR_RATE)).toEqual(['1×', 'Explain it more simply']);
  });
});

describe('at 200% text', () => {
  beforeEach(() => setFontScale(2));

  test('hides the player controls while the keyboard is open', async () => {
    await renderTourScreen();

    await emitKeyboardEvent('keyboardDidShow');

    expect(queryButton('Pause')).toBeNull();
    expect(screen.getByLabelText('Your question')).toBeOnTheScreen();
  });

  test("omits the top sights from the map's footer", async () => {
    await renderMapScreen(SAMPLE_TOWN);

    expect(queryButton(/^Gate /)).toBeNull();
    expect(getButton('List')).toBeOnTheScreen();
  });

  test('shows the facts above the photo', async () => {
    await renderMapScreen(SAMPLE_TOWN);

    await pressMarker('Gate');

    expect(getTexts(/^(Entry fee|Photo: )/)).toEqual(['Entry fee', 'Photo: Sample drawing, CC0']);
  });

  test('shows the mini-player on one line', async () => {
    await renderTourScreen();

    await goBack();

    expect(getButton('Stop playing')).toBeOnTheScreen();
    expect(screen.queryByText('Now playing')).toBeNull();
  });
});
