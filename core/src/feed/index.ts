export * from './markup';
export * from './records';
export * from './schemas';
