/** The server that served this app. A phone app has none, and asks for an address. */
export const servedFrom: string | null = null;

/** The path under which the app's screens live. */
export const basePath: string = '';

export const isPhoneBrowser: boolean = false;
