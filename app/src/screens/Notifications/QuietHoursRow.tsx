export const QuietHoursRow = () => null;
