import { useWaitingLeaveCount, WaitingLeave } from '../Leave/WaitingLeave';

/** What waits for a decision besides documents. Each feature draws and decides its own. */
export const OtherRequests = () => <WaitingLeave />;

export const useOtherRequestCount = () => useWaitingLeaveCount();
