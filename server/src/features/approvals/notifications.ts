import type { ApprovalDecision } from '@groupware/core/approvals';
import { byId, defineNotifications, gone, refIdsOf } from '../notifications';
import { visibleDocs } from './docs';

type DocNews =
  | { kind: 'approval_waiting' | 'approval_withdrawn' }
  | { kind: 'approval_decided'; decision: ApprovalDecision['decision'] };

const DEEDS = {
  approval_waiting: 'asks for your approval',
  approval_withdrawn: 'withdrew a document',
};

export const aboutDoc = defineNotifications<DocNews>('approval', {
  home: '/approvals',
  mailed: () => true,
  async describe(scope, rows) {
    const docs = byId(await visibleDocs(scope, refIdsOf(rows)));
    return (news) => {
      const deed =
        news.kind === 'approval_decided' ? `${news.decision} your document` : DEEDS[news.kind];
      const title = `${news.by} ${deed}`;
      const doc = docs.get(news.refId);
      return doc ? { title, body: doc.title, link: `/approvals/${doc.id}` } : gone(title);
    };
  },
});
