import { fireEvent, screen } from '@testing-library/react-native';
import { configureReanimatedLogger, getAnimatedStyle, ReanimatedLogLevel } from 'react-native-reanimated';
import { getButton, pressButton } from '../../support/app/interactions';
import { pressMarker } from '../../support/app/mapInteractions';
import { renderMapScreen } from '../../support/app/renderApp';
import { SAMPLE_TOWN } from '../../support/app/sampleTown';
import { advanceTime } from '../../support/app/timers';

// Metro bundles the library's source. In its CommonJS build, which Jest selects, worklets capture whole modules.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

const CONTAINER_HEIGHT = 800;
const MAP_SIZE = { width: 390, height: 640 };
const HANDLE_HEIGHT = 20;
const ANIMATION_TIME_MS = 2_000;

beforeAll(() => {
  // The library passes dependency arrays, which Reanimated warns about.
  configureReanimatedLogger({ level: ReanimatedLogLevel.error });
  // The test renderer has no native views, and the library warns about a scroll view without a handle.
  jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);
});

function getAncestors(element) {
  return element.parent ? [element.parent, ...getAncestors(element.parent)] : [];
}

function getSheet() {
  return getAncestors(getButton('Close')).findLast(({ props }) => props.jestAnimatedStyle);
}

function getSheetTop() {
  return getAnimatedStyle(getSheet()).transform[0].translateY;
}

function getMapFrame() {
  return screen.getByTestId('map').parent;
}

function getMapOffset() {
  return getAnimatedStyle(getMapFrame()).transform[0].translateY;
}

async function setContentHeight(height: number) {
  const [scrollView] = getSheet().queryAll(({ type }) => type === 'RCTScrollView');
  await fireEvent(scrollView, 'contentSizeChange', 390, height);
  await advanceTime(ANIMATION_TIME_MS);
}

/** Reports the sizes that a phone would measure. */
async function openSheet(contentHeight: number) {
  const services = await renderMapScreen(SAMPLE_TOWN);
  await fireEvent(getMapFrame(), 'layout', { nativeEvent: { layout: MAP_SIZE } });
  await pressMarker('Gate');
  const handle = getSheet()
    .queryAll(({ props }) => props.onLayout)
    .at(-1);
  await fireEvent(getSheet().parent, 'layout', { nativeEvent: { layout: { height: CONTAINER_HEIGHT } } });
  await fireEvent(handle, 'layout', { nativeEvent: { layout: { height: HANDLE_HEIGHT } } });
  await setContentHeight(contentHeight);
  return services;
}

test.each([
  { contentHeight: 180, expectedTop: 600 },
  { contentHeight: 1_000, expectedTop: 0 },
])(
  'opens to offset $expectedTop for $contentHeight points of content',
  async ({ contentHeight, expectedTop }) => {
    await openSheet(contentHeight);

    expect(getSheetTop()).toBe(expectedTop);
  },
);

test('grows when a photo makes its content taller', async () => {
  await openSheet(180);

  await setContentHeight(430);

  expect(getSheetTop()).toBe(350);
});

test.each([
  { contentHeight: 180, expectedOffset: 0 },
  { contentHeight: 780, expectedOffset: -202 },
])(
  'moves the map by $expectedOffset to keep the marker above $contentHeight points of content',
  async ({ contentHeight, expectedOffset }) => {
    await openSheet(contentHeight);

    expect(getMapOffset()).toBeCloseTo(expectedOffset, 0);
  },
);

test('moves the map back on "Close"', async () => {
  await openSheet(780);

  await pressButton('Close');
  await advanceTime(ANIMATION_TIME_MS);

  expect(getMapOffset()).toBe(0);
});

test('keeps "Listen" out of the part that grows and scrolls', async () => {
  await openSheet(180);

  expect(getSheet()).not.toContainElement(getButton('Listen'));
});

test('starts the narration on "Listen"', async () => {
  const { speechService } = await openSheet(180);

  await pressButton('Listen');

  expect(speechService.getCurrentText()).toBe('This is a sample story.');
});
