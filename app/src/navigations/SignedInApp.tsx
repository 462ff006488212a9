// A phone has all of its code from the start. The web fetches this part later.
export { SignedInStack as SignedInApp } from './SignedInStack';

export const prefetchSignedInApp = (): void => undefined;
