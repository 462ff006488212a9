export const PayrollTile = () => null;
