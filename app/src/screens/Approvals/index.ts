import type { Screens } from '../../navigations/screens';
import { ApprovalScreen } from './ApprovalScreen';
import { ApprovalsScreen } from './ApprovalsScreen';

declare module '../../navigations/screens' {
  interface ScreenParams {
    Approvals: undefined;
    Approval: { id: string };
  }
}

export const approvalScreens: Screens = {
  Approvals: { component: ApprovalsScreen, path: 'approvals', title: 'approvals.title' },
  Approval: { component: ApprovalScreen, path: 'approvals/:id', title: 'approvals.document' },
};
