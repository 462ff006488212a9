export const AttendanceTile = () => null;
