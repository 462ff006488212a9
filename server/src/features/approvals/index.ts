import type { Feature } from '../../platform/feature';

export const approvals: Feature = {};
