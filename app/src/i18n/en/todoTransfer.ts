export const todoTransfer = {};
