import type { Feature } from '../../platform/feature';

export const files: Feature = {};
