import type { LeaveRequest, LeaveState } from '@groupware/core/leave';
import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../components/Avatar';
import { Chip } from '../../components/Chips';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { t } from '../../i18n';
import { AlsoAway } from './Away';
import { DecisionButtons } from './DecisionButtons';
import { formatRange } from './leaveText';

const STATE_TONES = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'muted',
} as const;

export const StateChip = ({ state }: { state: LeaveState }) => (
  <Chip tone={STATE_TONES[state]} label={t(`leave.states.${state}`)} />
);

const summaryOf = ({ type, days }: LeaveRequest) =>
  `${t(`leave.types.${type}`)} · ${t('leave.days', { count: days })}`;

export function LeaveCard({ request }: { request: LeaveRequest }) {
  const { navigate } = useNavigation();
  return (
    <Card flush>
      <ListRow
        title={formatRange(request)}
        subtitle={summaryOf(request)}
        trailing={<StateChip state={request.state} />}
        onPress={() => navigate('LeaveRequest', { id: request.id })}
      />
    </Card>
  );
}

/** Someone's pending request, with the buttons that settle it. */
export function UndecidedLeaveCard({ request }: { request: LeaveRequest }) {
  const { navigate } = useNavigation();
  return (
    <Card flush>
      <ListRow
        leading={<Avatar name={request.user.name} />}
        title={request.user.name}
        subtitle={`${formatRange(request)}\n${summaryOf(request)}`}
        onPress={() => navigate('LeaveRequest', { id: request.id })}
      />
      {request.can.decide && (
        <Column padding="md" gap="sm" style={{ paddingTop: 0 }}>
          <AlsoAway request={request} />
          <DecisionButtons request={request} />
        </Column>
      )}
    </Card>
  );
}
