import { createElement, useEffect, useEffectEvent } from 'react';
import type { SightMapProps } from '../../../src/services/SightMap';

/**
 * Renders its props and markers as host elements, and arrives at each `targetRegion` at once.
 * It is a mock function, so that a test can count its renders.
 */
export const TestSightMap = jest.fn(({ markers, ...mapProps }: SightMapProps) => {
  const { targetRegion, onRegionChange } = mapProps;
  const reportRegion = useEffectEvent(() => onRegionChange?.(targetRegion));
  useEffect(() => void reportRegion(), [targetRegion]);

  return createElement(
    'TestMap',
    { testID: 'map', ...mapProps },
    markers.map(({ icon, label, ...markerProps }) =>
      createElement(
        'TestMarker',
        { testID: 'marker', labelText: label?.element.props.name, ...markerProps },
        icon,
      ),
    ),
  );
});
