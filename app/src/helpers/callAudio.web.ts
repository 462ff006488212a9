import type * as native from './callAudio';

/** A browser chooses the speaker, and keeps a hidden tab's call going, by itself. */
export const runCallAudio: typeof native.runCallAudio = () => Promise.resolve();
