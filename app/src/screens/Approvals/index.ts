import { APPROVAL_VIEWS } from '@groupware/core/approvals';
import type { Screens } from '../../routing/screens';
import { ApprovalScreen } from './ApprovalScreen';
import { ApprovalsScreen } from './ApprovalsScreen';

export { ApprovalsTile, useWaitingCount } from './ApprovalsTile';

declare module '../../routing/screens' {
  interface ScreenParams {
    Approvals: undefined;
    Approval: { id: string };
  }
}

export const approvalScreens: Screens = {
  Approvals: {
    component: ApprovalsScreen,
    path: 'approvals',
    tabs: APPROVAL_VIEWS,
    title: 'approvals.title',
  },
  Approval: { component: ApprovalScreen, path: 'approvals/:id', title: 'approvals.document' },
};
