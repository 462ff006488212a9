export const ChatTab = () => null;
