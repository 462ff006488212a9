export * from './grid';
export * from './lanes';
export * from './records';
export * from './schemas';
