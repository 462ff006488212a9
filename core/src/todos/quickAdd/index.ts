export { readSchedule } from './cell';
export * from './entry';
export type * from './types';
