export * from './entries';
export * from './fields';
export * from './links';
export * from './listing';
export * from './lists';
export * from './records';
export * from './schemas';
export * from './sections';
