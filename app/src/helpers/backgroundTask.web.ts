const done = () => Promise.resolve();

/** A closed page runs nothing. */
export const backgroundTask = { define: () => undefined, start: done, stop: done };
