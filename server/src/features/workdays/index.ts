import type { Feature } from '../../platform/feature';

export const workdays: Feature = {};
