export * from './entries';
export * from './fields';
export * from './links';
export * from './listing';
export * from './records';
export * from './repeatRule';
export * from './schemas';
export * from './sections';
