export * from './localizeNames';
export * from './nearby';
export * from './places';
export * from './records';
export * from './searchBundledRecords';
