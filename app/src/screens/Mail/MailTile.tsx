export const MailTile = () => null;
