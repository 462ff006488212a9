import type { ApprovalView } from '@groupware/core/approvals';
import { APPROVAL_VIEWS } from '@groupware/core/approvals';
import { useInfiniteQuery } from '@tanstack/react-query';
import { approvalsQuery } from '../../api/approvals';
import { CreateButton } from '../../components/Button';
import { SectionTitle } from '../../components/Card';
import { Column } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { TopTabs } from '../../components/TopTabs';
import { t } from '../../i18n';
import { DocumentCard } from './DocumentCard';
import { OtherRequests, useOtherRequestCount } from './OtherRequests';
import { useDrafting } from './useDrafting';

export function ApprovalsScreen() {
  const { fromTemplate } = useDrafting();
  const tabs = APPROVAL_VIEWS.map((view) => ({
    name: view,
    title: t(`approvals.views.${view}`),
    content: <DocumentList view={view} onCreate={fromTemplate} />,
  }));
  return (
    <>
      <CreateButton label={t('approvals.new')} onPress={fromTemplate} />
      <TopTabs tabs={tabs} />
    </>
  );
}

function DocumentList({ view, onCreate }: { view: ApprovalView; onCreate: () => unknown }) {
  const othersWait = useOtherRequestCount() > 0 && view === 'waiting';
  const empty = {
    icon: 'document-text-outline' as const,
    hint: t(`approvals.emptyHints.${view}`),
    action: { label: t('approvals.write'), onPress: onCreate },
  };
  return (
    <PagedList
      query={useInfiniteQuery(approvalsQuery(view))}
      header={othersWait && <OtherRequests />}
      empty={othersWait ? null : empty}
      renderItem={(doc, previous) => (
        <Column gap="sm">
          {othersWait && !previous && <SectionTitle>{t('approvals.documents')}</SectionTitle>}
          <DocumentCard doc={doc} />
        </Column>
      )}
    />
  );
}
