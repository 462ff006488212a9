export const LeaveTile = () => null;
