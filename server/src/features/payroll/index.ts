import type { Feature } from '../../platform/feature';

export const payroll: Feature = {};
