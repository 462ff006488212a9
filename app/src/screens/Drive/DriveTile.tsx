export const DriveTile = () => null;
