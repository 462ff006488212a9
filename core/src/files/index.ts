export * from './names';
export * from './records';
export * from './schemas';
export * from './uploadId';
