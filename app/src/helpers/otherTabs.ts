// A browser's other tabs. A phone has none.

export const tellOtherTabs = (_topic: string, _news: unknown): void => undefined;

/** Gives the function that stops listening. */
export const hearOtherTabs =
  <News>(_topic: string, _hear: (news: News) => void): (() => void) =>
  () =>
    undefined;
