/** What waits for a decision besides documents. Each feature draws and decides its own. */
export const OtherRequests = () => null;

export const useOtherRequestCount = (): number => 0;
