export type { RouteSpec } from './route';
export * from './routes';
export * from './socket';
export type * from './types';
