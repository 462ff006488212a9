export const TodosBridge = () => null;
