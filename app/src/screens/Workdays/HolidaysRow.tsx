export const HolidaysRow = () => null;
