import { useAction } from '../../hooks/useAction';

/** Takes the whole call as its input: while a menu is open, the list may recycle the row. */
export const useMessageAction = () => useAction((call: () => Promise<unknown>) => call()).run;
