export * from './boundingBoxes';
export * from './coordinates';
export * from './normalizeName';
export * from './paths';
export * from './polygons';
export * from './projection';
