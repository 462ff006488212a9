export * from './repeat';
export * from './rule';
