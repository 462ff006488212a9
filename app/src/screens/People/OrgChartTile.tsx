export const OrgChartTile = () => null;
