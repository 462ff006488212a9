import type { DayRange, LeaveRequest, LeaveState } from '@groupware/core/leave';
import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../components/Avatar';
import { Chip } from '../../components/Chips';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/format';
import { DecisionButtons } from './DecisionButtons';

const STATE_TONES = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'muted',
} as const;

export const StateChip = ({ state }: { state: LeaveState }) => (
  <Chip tone={STATE_TONES[state]} label={t(`leave.states.${state}`)} />
);

export const formatRange = ({ start, end }: DayRange) =>
  start === end
    ? formatDay(start)
    : t('leave.range', { from: formatDay(start), to: formatDay(end) });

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
        <Column padding="md" style={{ paddingTop: 0 }}>
          <DecisionButtons request={request} />
        </Column>
      )}
    </Card>
  );
}
