import { useWaitingLeaveCount, WaitingLeave } from '../Leave';
import { useWaitingExtensionCount, WaitingExtensions } from '../Todos';

/** What waits for a decision besides documents. Each feature draws and decides its own. */
export const OtherRequests = () => (
  <>
    <WaitingLeave />
    <WaitingExtensions />
  </>
);

export const useOtherRequestCount = () => useWaitingLeaveCount() + useWaitingExtensionCount();
