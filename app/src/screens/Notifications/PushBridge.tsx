export const PushBridge = () => null;
