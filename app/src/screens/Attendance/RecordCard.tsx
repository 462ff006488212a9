import type { AttendanceRecord } from '@groupware/core/attendance';
import { isStaff } from '@groupware/core/people';
import { Chip } from '../../components/Chips';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useIdentity } from '../../context/session';
import { t } from '../../i18n';
import { formatDay, formatTimeOfDay } from '../../i18n/format';
import { formatMetres, formatMinutes } from '../../i18n/quantities';
import { openCorrection } from './CorrectionSheet';

const POSITION_DIGITS = 4;

function timesOf({ inTime, outTime }: AttendanceRecord) {
  const from = formatTimeOfDay(inTime);
  if (outTime === null) return t('attendance.rangeOpen', { from });
  const range = outTime < inTime ? 'attendance.rangeOvernight' : 'attendance.range';
  return t(range, { from, to: formatTimeOfDay(outTime) });
}

/** One day. HR and admins tap it to correct it. */
export function RecordCard({ record, named }: { record: AttendanceRecord; named?: boolean }) {
  const { date, minutes, lat, lng, accuracy, correction } = record;
  const mayCorrect = isStaff(useIdentity().user.role);
  const position = lat !== null &&
    lng !== null && { lat: lat.toFixed(POSITION_DIGITS), lng: lng.toFixed(POSITION_DIGITS) };
  return (
    <Card onPress={mayCorrect ? () => openCorrection(record.userId, record) : undefined}>
      <Row>
        <Column grow>
          <Text variant="strong" numberOfLines={2}>
            {named ? record.user.name : formatDay(date)}
          </Text>
          <Text variant="small" color="muted">
            {named ? `${formatDay(date)} · ${timesOf(record)}` : timesOf(record)}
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
      {correction && (
        <Text variant="caption" color="muted">
          {t('attendance.corrected', { name: correction.by.name, note: correction.note })}
        </Text>
      )}
    </Card>
  );
}
