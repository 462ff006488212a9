export * from './calculation';
export * from './currencies';
export * from './items';
export * from './records';
export * from './schemas';
