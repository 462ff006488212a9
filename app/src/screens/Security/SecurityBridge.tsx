export const SecurityBridge = () => null;
