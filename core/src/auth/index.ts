export * from '../mfaMethods';
export * from './codes';
export * from './records';
export * from './schemas';
export * from './security';
