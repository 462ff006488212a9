export const ChatBridge = () => null;
