export * from './addresses';
export * from './records';
export * from './schemas';
