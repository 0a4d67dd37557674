import { createContext } from 'react';
import type { SightMapComponent } from '../services/SightMap';

/** Null where no map can be shown. */
export const SightMapContext = createContext<SightMapComponent | null>(null);
