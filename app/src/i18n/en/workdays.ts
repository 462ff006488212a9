export const workdays = {};
