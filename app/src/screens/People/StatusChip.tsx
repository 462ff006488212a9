import type { Profile, UserStatus } from '@groupware/core/people';
import { Chip } from '../../components/Chips';
import { t } from '../../i18n';
import type { Tone } from '../../styles/palettes';

const STATUS_TONES: Record<UserStatus, Tone> = {
  available: 'success',
  busy: 'danger',
  away: 'warning',
  offline: 'muted',
};

export function StatusChip({ status, hasLeft }: Pick<Profile, 'status' | 'hasLeft'>) {
  if (hasLeft) return <Chip label={t('people.hasLeft')} />;
  return <Chip tone={STATUS_TONES[status]} label={t(`people.statuses.${status}`)} />;
}
