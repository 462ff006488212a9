import type { EarlierTimes } from '@groupware/core/attendance';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { formatInstant } from '../../i18n/format';
import { formatShift } from './shiftTimes';

/** What a day said before each change, the latest first. */
export const EarlierLines = ({ earlier }: { earlier: EarlierTimes[] }) =>
  [...earlier].reverse().map((version, index) => (
    <Text key={index} variant="caption" color="muted">
      {t('attendance.earlier', {
        times: formatShift(version),
        name: version.by.name,
        when: formatInstant(version.at),
      })}
    </Text>
  ));
