import type { LeaveRequest } from '@groupware/core/leave';
import { useQuery } from '@tanstack/react-query';
import { cancelLeave, leaveRequestQuery } from '../../api/leave';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card, Section, SectionTitle } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Callout } from '../../components/Callout';
import { confirm } from '../../components/overlays/prompts';
import { Page } from '../../components/Page';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { useIdentity } from '../../context/session';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routing/screens';
import { OthersAway } from './Away';
import { DecisionButtons } from './DecisionButtons';
import { StateChip } from './LeaveCard';
import { formatRange } from './leaveText';

export function LeaveRequestScreen({ route }: ScreenProps<'LeaveRequest'>) {
  const query = useQuery(leaveRequestQuery(route.params.id));
  return (
    <Page>
      <Loaded query={query}>{(request) => <Details request={request} />}</Loaded>
    </Page>
  );
}

function Details({ request }: { request: LeaveRequest }) {
  const { id, user, state, can } = request;
  const isMine = useIdentity().user.id === user.id;
  const cancel = useAction(cancelLeave, { refreshes: ['leave', 'payroll'] });

  async function askToCancel() {
    const question = {
      title: t('leave.cancelTitle'),
      message: t('leave.cancelMessage'),
      confirmLabel: t('leave.cancelConfirm'),
      destructive: true,
    };
    if (await confirm(question)) cancel.run(id);
  }

  const stands = state === 'pending' || state === 'approved';
  return (
    <>
      <Section>
        <ListRow
          leading={<Avatar name={user.name} />}
          title={user.name}
          subtitle={formatRange(request)}
          trailing={<StateChip state={state} />}
        />
        <ListRow title={t('leave.type')} value={t(`leave.types.${request.type}`)} />
        <ListRow title={t('leave.workingDays')} value={t('leave.days', { count: request.days })} />
        <ListRow
          title={t(state === 'pending' ? 'leave.waitsFor' : 'leave.approver')}
          value={request.approver.name}
        />
      </Section>
      <Remark title={t('leave.reason')} text={request.reason} />
      <Remark title={t('leave.comment')} text={request.comment} />
      {can.decide && <DecisionButtons request={request} />}
      {can.cancel && (
        <Button kind="danger" label={t('leave.cancel')} busy={cancel.busy} onPress={askToCancel} />
      )}
      {isMine && stands && !can.cancel && <Callout>{t('leave.askHr')}</Callout>}
      {can.decide && <OthersAway request={request} />}
    </>
  );
}

const Remark = ({ title, text }: { title: string; text: string }) =>
  text !== '' && (
    <Card>
      <SectionTitle>{title}</SectionTitle>
      <Text selectable>{text}</Text>
    </Card>
  );
