export const ApprovalsTile = () => null;
