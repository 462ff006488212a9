import type { PersonRef } from '@groupware/core/people';
import { Text } from '../../components/Text';
import { t } from '../../i18n';

/** Who is in a room's meeting. */
export const Presence = ({ participants }: { participants: PersonRef[] }) => (
  <Text variant="small" color="muted" centered>
    {participants.length === 0
      ? t('meetings.nobody')
      : t('meetings.present', { names: participants.map(({ name }) => name).join(', ') })}
  </Text>
);
