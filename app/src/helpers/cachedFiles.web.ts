/** A page keeps no files of its own. */
export const wipeCachedFiles = (): void => undefined;
