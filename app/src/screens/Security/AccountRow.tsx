import type { AccountState } from '@groupware/core/auth';
import { Avatar } from '../../components/Avatar';
import { Chip } from '../../components/Chips';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { formatTime } from '../../i18n/format';

export function AccountRow({ account, onPress }: { account: AccountState; onPress?: () => void }) {
  const { name, email, methods, lockedUntil, recoveryOnly, awaitsEnrollment } = account;
  const without = t(
    awaitsEnrollment ? 'security.awaitsEnrollment' : 'security.filters.without_factor',
  );
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Avatar name={name} />
        <Column grow gap="xs">
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="small" color="muted" numberOfLines={1}>
            {email}
          </Text>
          <Row wrap gap="xs">
            {lockedUntil !== null && (
              <Chip
                tone="danger"
                label={t('security.lockedUntil', { time: formatTime(lockedUntil) })}
              />
            )}
            {recoveryOnly && <Chip tone="danger" label={t('security.events.recovery_only')} />}
            {methods.length === 0 && <Chip tone="warning" label={without} />}
            {methods.map((method) => (
              <Chip key={method} tone="success" label={t(`security.methods.${method}`)} />
            ))}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
