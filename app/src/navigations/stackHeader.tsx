/** Options for a stack's header. A phone's own header needs none. */
export const stackHeaderOptions = (_goBack: () => void): object => ({});
