import type { Feature } from '../../platform/feature';

export const leave: Feature = {};
