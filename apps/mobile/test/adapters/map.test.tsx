import '../support/native/installNativeMocks';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import { isMapAvailable } from '../../src/adapters/device/mapAvailability';
import { NativeSightMap } from '../../src/adapters/device/NativeSightMap';
import { nativeMap } from '../support/native/nativeMap';

const ROME = { lat: 41.9, lng: 12.5, latDelta: 1, lngDelta: 2 };
const PARIS = { lat: 48.9, lng: 2.3, latDelta: 1, lngDelta: 2 };
const NATIVE_PARIS = { latitude: 48.9, longitude: 2.3, latitudeDelta: 1, longitudeDelta: 2 };

function createMarker(name: string) {
  return {
    key: name,
    lat: 41.9,
    lng: 12.5,
    icon: <View />,
    accessibilityLabel: name,
    zIndex: 1,
    onPress: jest.fn(),
  };
}

function emitMapEvent(eventName: string, event = {}) {
  return fireEvent(screen.getByTestId('sight-map'), eventName, event);
}

async function renderMap({ isReady = true, ...overrides } = {}) {
  const props = {
    targetRegion: ROME,
    markers: [],
    showsUserLocation: false,
    onRegionChange: jest.fn(),
    onBackgroundPress: jest.fn(),
    ...overrides,
  };
  await render(<NativeSightMap {...props} />);
  if (isReady) await emitMapEvent('mapReady');

  const updateProps = (changes) => screen.rerender(<NativeSightMap {...props} {...changes} />);
  return { ...props, updateProps };
}

test('is unavailable in an Android build without a Google Maps key', () => {
  expect(isMapAvailable()).toBe(Platform.select({ ios: true, android: false }));
});

describe('targetRegion', () => {
  test('moves the map', async () => {
    const { updateProps } = await renderMap();

    await updateProps({ targetRegion: PARIS });

    expect(nativeMap.targetRegions).toEqual([NATIVE_PARIS]);
  });

  test('is applied only when the map becomes ready', async () => {
    const { updateProps } = await renderMap({ isReady: false });
    await updateProps({ targetRegion: PARIS });
    expect(nativeMap.targetRegions).toEqual([]);

    await emitMapEvent('mapReady');

    expect(nativeMap.targetRegions).toEqual([NATIVE_PARIS]);
  });

  test('is not applied again when the markers change', async () => {
    const { updateProps } = await renderMap();

    await updateProps({ markers: [createMarker('Pantheon')] });

    expect(nativeMap.targetRegions).toEqual([]);
  });
});

describe('onRegionChange', () => {
  test('fires once for a completed change', async () => {
    const { onRegionChange } = await renderMap();

    await emitMapEvent('regionChangeStart', { nativeEvent: { region: NATIVE_PARIS } });
    await emitMapEvent('regionChangeComplete', { nativeEvent: { region: NATIVE_PARIS } });
    await jest.advanceTimersByTimeAsync(1_000);

    expect(onRegionChange.mock.calls).toEqual([[PARIS]]);
    expect(nativeMap.getMapBoundaries).not.toHaveBeenCalled();
  });

  test('reports a positive extent across the antimeridian', async () => {
    const { onRegionChange } = await renderMap();

    const region = { latitude: -17, longitude: 180, latitudeDelta: 1, longitudeDelta: -358 };
    await emitMapEvent('regionChangeComplete', { nativeEvent: { region } });

    expect(onRegionChange).toHaveBeenCalledWith({ lat: -17, lng: 180, latDelta: 1, lngDelta: 2 });
  });

  test('fires on iOS for a change whose completion event is missing', async () => {
    const { onRegionChange } = await renderMap();
    await emitMapEvent('regionChangeComplete', { nativeEvent: { region: NATIVE_PARIS } });
    nativeMap.getMapBoundaries.mockResolvedValue({
      southWest: { latitude: 41, longitude: 12 },
      northEast: { latitude: 42, longitude: 14 },
    });

    await emitMapEvent('regionChangeStart', { nativeEvent: { region: NATIVE_PARIS } });
    await jest.advanceTimersByTimeAsync(1_000);

    expect(onRegionChange).toHaveBeenLastCalledWith(
      Platform.select({ ios: { lat: 41.5, lng: 13, latDelta: 1, lngDelta: 2 }, android: PARIS }),
    );
  });
});

describe('presses', () => {
  test('reports a marker press to that marker only', async () => {
    const marker = createMarker('Pantheon');
    const { onBackgroundPress } = await renderMap({ markers: [marker] });

    await fireEvent(screen.getByLabelText('Pantheon'), 'press', { timeStamp: 1_000 });
    await emitMapEvent('press', { timeStamp: 1_350 });

    expect(marker.onPress).toHaveBeenCalledTimes(1);
    expect(onBackgroundPress).not.toHaveBeenCalled();
  });

  test('reports a press on a label to its marker', async () => {
    const label = {
      key: 'label',
      element: <View testID="label" />,
      width: 100,
      height: 20,
      offset: { x: 0, y: 30 },
    };
    const marker = { ...createMarker('Pantheon'), label };
    await renderMap({ markers: [marker] });

    await fireEvent(screen.getByTestId('label'), 'press', { timeStamp: 1_000 });

    expect(marker.onPress).toHaveBeenCalledTimes(1);
  });

  test('reports a later press on the background', async () => {
    const { onBackgroundPress } = await renderMap({ markers: [createMarker('Pantheon')] });

    await fireEvent(screen.getByLabelText('Pantheon'), 'press', { timeStamp: 1_000 });
    await emitMapEvent('press', { timeStamp: 2_000 });

    expect(onBackgroundPress).toHaveBeenCalledTimes(1);
  });
});

test('keeps the order of the native markers when the list is reordered', async () => {
  const [first, second] = [createMarker('Sight A'), createMarker('Sight B')];
  const { updateProps } = await renderMap({ markers: [first, second] });

  await updateProps({ markers: [second, first] });

  const labels = screen.getAllByLabelText(/Sight/).map((marker) => marker.props.accessibilityLabel);
  expect(labels).toEqual(['Sight A', 'Sight B']);
});
