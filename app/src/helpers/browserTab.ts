/** Puts a count before the title of the browser's tab. A phone has none. */
export const showCountInTab: (count: number) => void = () => undefined;

/** What the browser's tab says for a screen of this title. */
export const tabTitle = (title: string) => title;
