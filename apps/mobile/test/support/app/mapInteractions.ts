import { fireEvent, screen } from '@testing-library/react-native';
import type { MapRegion } from '../../../src/domain/mapRegion';
import { pressButton, pressRow, typeSearchText } from './interactions';
import { flushUpdates } from './timers';

export function getMapProps() {
  return screen.getByTestId('map').props;
}

/** Sorted alphabetically. */
export function getMarkerLabels() {
  const markers = screen.queryAllByTestId('marker', { includeHiddenElements: true });
  return markers.map(({ props }) => props.accessibilityLabel).sort();
}

export function getMarker(label: string) {
  const marker = screen.getAllByTestId('marker').find(({ props }) => props.accessibilityLabel === label);
  if (!marker) throw new RangeError(`label must be one of ${getMarkerLabels()}, received "${label}"`);
  return marker;
}

export async function pressMarker(label: string) {
  await fireEvent.press(getMarker(label));
  await flushUpdates();
}

/** Pans or zooms, as the user does with a gesture. */
export function moveMap(changes: Partial<MapRegion>) {
  const { targetRegion, onRegionChange } = getMapProps();
  return flushUpdates(() => onRegionChange({ ...targetRegion, ...changes }));
}

export async function searchArea({ lat, lng }) {
  await moveMap({ lat, lng });
  await pressButton('Search this area');
}

export async function showSearchResult(name: string) {
  await typeSearchText(name);
  await pressRow(name);
}
