import { createContext } from 'react';

/** True where the home screen opens on the list, although it has a map. */
export const ListByDefaultContext = createContext(false);
