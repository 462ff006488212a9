export * from './calculation';
export * from './currencies';
export * from './records';
export * from './schemas';
