export * from './addresses';
export * from './details';
export * from './errors';
export * from './generation';
export * from './language';
export * from './places';
export * from './walks';
export * from './visitorInformation';
