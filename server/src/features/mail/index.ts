import type { Feature } from '../../platform/feature';

export const mail: Feature = {};
