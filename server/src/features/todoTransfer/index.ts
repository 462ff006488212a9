import type { Feature } from '../../platform/feature';

export const todoTransfer: Feature = {};
