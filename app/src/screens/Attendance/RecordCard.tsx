import type { AttendanceRecord } from '@groupware/core/attendance';
import { isStaff } from '@groupware/core/people';
import { Chip } from '../../components/Chips';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIdentity } from '../../context/session';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/format';
import { formatMetres, formatMinutes } from '../../i18n/quantities';
import { openCorrection } from './CorrectionSheet';
import { EarlierLines } from './EarlierLines';
import { ProposalButtons } from './Proposals';
import { formatShift } from './shiftTimes';

const POSITION_DIGITS = 4;

interface Props {
  record: AttendanceRecord;
  named?: boolean;
}

/** One day. HR and admins tap it to correct it. */
export function RecordCard(props: Props) {
  const { record } = props;
  const summary = <Summary {...props} />;
  return (
    <Card flush>
      {isStaff(useIdentity().user.role) ? (
        <Touchable onPress={() => openCorrection(record.userId, record)}>{summary}</Touchable>
      ) : (
        summary
      )}
      {record.forgotten && <ProposalButtons record={record} />}
    </Card>
  );
}

function Summary({ record, named }: Props) {
  const { date, inTime, minutes, lat, lng, accuracy, correction, proposedOutTime } = record;
  const position = lat !== null &&
    lng !== null && { lat: lat.toFixed(POSITION_DIGITS), lng: lng.toFixed(POSITION_DIGITS) };
  return (
    <Column padding="lg" gap="sm">
      <Row>
        <Column grow>
          <Text variant="strong" numberOfLines={2}>
            {named ? record.user.name : formatDay(date)}
          </Text>
          <Text variant="small" color="muted">
            {named ? `${formatDay(date)} · ${formatShift(record)}` : formatShift(record)}
          </Text>
        </Column>
        {minutes !== null && <Text variant="label">{formatMinutes(minutes)}</Text>}
        {record.forgotten && <Chip tone="danger" label={t('attendance.forgotten')} />}
      </Row>
      {record.outsideSite && (
        <Row wrap>
          <Chip
            tone="warning"
            icon="location-outline"
            label={t(position ? 'attendance.outside' : 'attendance.noPosition')}
          />
          {position && (
            <Text variant="caption" color="muted">
              {accuracy
                ? t('attendance.roughPosition', { ...position, distance: formatMetres(accuracy) })
                : t('attendance.position', position)}
            </Text>
          )}
        </Row>
      )}
      {proposedOutTime !== null && (
        <Text variant="small">
          {t('attendance.proposed', { times: formatShift({ inTime, outTime: proposedOutTime }) })}
        </Text>
      )}
      {correction && (
        <Text variant="caption" color="muted">
          {t('attendance.corrected', { name: correction.by.name, note: correction.note })}
        </Text>
      )}
      <EarlierLines earlier={record.earlier} />
    </Column>
  );
}
