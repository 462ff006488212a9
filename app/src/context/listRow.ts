import { createContext } from 'react';

/** The id of the item that a row shows. A list recycles rows, so it changes without a remount. */
export const ListRowId = createContext<string | undefined>(undefined);
