import type { AttendanceToday } from '@groupware/core/attendance';
import { useQuery } from '@tanstack/react-query';
import { ActivityIndicator } from 'react-native';
import { clockOut, watchedTodayQuery } from '../../api/attendance';
import { Chip } from '../../components/Chips';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import type { IconName } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Callout } from '../../components/Callout';
import { confirm } from '../../components/overlays/prompts';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIdentity } from '../../context/session';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { formatDay, formatTimeOfDay } from '../../i18n/format';
import { formatMinutes } from '../../i18n/quantities';
import { usePalette } from '../../styles/theme';
import { useStyles } from './ClockCard.styles';
import { useClockIn } from './useClockIn';

const STATE_TONES = {
  notIn: 'muted',
  working: 'success',
  done: 'info',
  forgotten: 'danger',
} as const;

export const ClockCard = () => (
  <Loaded query={useQuery(watchedTodayQuery)}>{(today) => <Clock {...today} />}</Loaded>
);

function stateOf(record: AttendanceToday['record']) {
  if (!record) return 'notIn';
  if (record.forgotten) return 'forgotten';
  return record.clockOut ? 'done' : 'working';
}

function Clock({ date, record, mayClockIn }: AttendanceToday) {
  const { user, workspace } = useIdentity();
  const arrive = useClockIn();
  const depart = useAction((_: void, key) => clockOut(key), { refreshes: ['attendance'] });
  const state = stateOf(record);

  async function askToClockOut() {
    const question = {
      title: t('attendance.confirmOutTitle'),
      message: t('attendance.confirmOut'),
      confirmLabel: t('attendance.clockOut'),
    };
    if (await confirm(question)) depart.run();
  }

  const { inTime, outTime, minutes = null } = record ?? {};
  return (
    <Card>
      <Column gap="lg">
        <Row justify="space-between">
          <Text variant="heading">{formatDay(record?.date ?? date)}</Text>
          <Chip tone={STATE_TONES[state]} label={t(`attendance.states.${state}`)} />
        </Row>
        <Row align="flex-start">
          <Figure label={t('attendance.inAt')} value={inTime && formatTimeOfDay(inTime)} />
          <Figure label={t('attendance.outAt')} value={outTime && formatTimeOfDay(outTime)} />
          <Figure
            label={t('attendance.worked')}
            value={minutes === null ? null : formatMinutes(minutes)}
          />
        </Row>
        <Row gap="md" align="stretch">
          <ClockButton
            label={t('attendance.clockIn')}
            icon="log-in-outline"
            ready={mayClockIn}
            busy={arrive.busy}
            onPress={() => arrive.run()}
          />
          <ClockButton
            label={t('attendance.clockOut')}
            icon="log-out-outline"
            ready={state === 'working'}
            busy={depart.busy}
            onPress={askToClockOut}
          />
        </Row>
        {state === 'working' && mayClockIn && (
          <Callout tone="warning">{t('attendance.stillOpen')}</Callout>
        )}
        {record?.outsideSite && (
          <Callout tone="warning">
            {t(record.lat === null ? 'attendance.noPositionNote' : 'attendance.outsideNote')}
          </Callout>
        )}
        {user.timeZone !== workspace.timeZone && (
          <Text variant="caption" color="muted">
            {t('attendance.zoneNote', { timeZone: workspace.timeZone })}
          </Text>
        )}
      </Column>
    </Card>
  );
}

const Figure = ({ label, value }: { label: string; value: string | null | undefined }) => (
  <Column grow>
    <Text variant="caption" color="muted">
      {label}
    </Text>
    <Text variant="strong">{value ?? '–'}</Text>
  </Column>
);

interface ClockButtonProps {
  label: string;
  icon: IconName;
  ready: boolean;
  busy: boolean;
  onPress: () => unknown;
}

function ClockButton({ label, icon, ready, busy, onPress }: ClockButtonProps) {
  const styles = useStyles();
  const colors = usePalette();
  const color = ready ? 'onPrimary' : 'muted';
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={!ready || busy}
      onPress={() => onPress()}
      style={[styles.button, !ready && styles.resting]}
    >
      {busy ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        <Icon name={icon} size={32} color={color} />
      )}
      <Text variant="heading" color={color} centered>
        {label}
      </Text>
    </Touchable>
  );
}
