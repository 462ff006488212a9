import type { MailProgress } from '@groupware/core/auth';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { space } from '../../styles/tokens';

const ICONS = {
  waiting: 'time-outline',
  sent: 'checkmark',
  failed: 'alert-circle-outline',
} as const;

export function MailProgressLine({ state, reason }: MailProgress) {
  const color = state === 'failed' ? 'danger' : 'muted';
  return (
    <Row style={{ paddingHorizontal: space.lg, paddingBottom: space.md }}>
      <Icon name={ICONS[state]} size={16} color={color} />
      <Text variant="small" color={color} style={{ flex: 1 }}>
        {[t(`onboarding.mail.${state}`), reason].filter(Boolean).join(': ')}
      </Text>
    </Row>
  );
}
