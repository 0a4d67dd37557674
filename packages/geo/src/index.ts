export * from './boundingBoxes';
export * from './coordinates';
export * from './normalizeName';
