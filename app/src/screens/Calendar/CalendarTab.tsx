export const CalendarTab = () => null;
