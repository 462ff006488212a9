export * from './grid';
export * from './records';
export * from './schemas';
