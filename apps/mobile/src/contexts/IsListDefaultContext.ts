import { createContext } from 'react';

/** True where the home screen opens on the list, although it has a map. */
export const IsListDefaultContext = createContext(false);
