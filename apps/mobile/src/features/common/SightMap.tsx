import { createElement, type ReactElement, use } from 'react';
import { SightMapContext } from '../../contexts/SightMapContext';
import type { SightMapProps } from '../../services/SightMap';

/** Renders the map component that the entry point handed to `App`. */
export function SightMap(props: SightMapProps): ReactElement | null {
  const mapComponent = use(SightMapContext);
  return mapComponent && createElement(mapComponent, props);
}
