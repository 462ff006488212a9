import type { Feature } from '../../platform/feature';

export const appointments: Feature = {};
