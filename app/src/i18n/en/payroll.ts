export const payroll = {};
