import type { Feature } from '../../platform/feature';

export const meetings: Feature = {};
