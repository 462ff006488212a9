import type { MailMessage } from '@groupware/core/mail';
import { excerpt } from '@groupware/core/text';
import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../components/Avatar';
import { Chip } from '../../components/Chips';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { formatWhen } from '../../i18n/format';

const EXCERPT_LENGTH = 120;

export function MailCard({ mail }: { mail: MailMessage }) {
  const { navigate } = useNavigation();
  const { id, folder, read } = mail;
  const isMine = folder === 'sent' || mail.sentAt === null;
  const who = isMine ? mail.to.join(', ') : mail.fromName;
  const start = excerpt(mail.body.slice(0, EXCERPT_LENGTH * 4), EXCERPT_LENGTH);
  const open = () =>
    folder === 'draft'
      ? navigate('MailCompose', { mode: 'draft', id })
      : navigate('MailMessage', { id });
  return (
    <Card onPress={open}>
      <Row gap="md" align="flex-start">
        <Avatar name={who || mail.fromName} />
        <Column grow gap="xxs">
          <Row>
            <Text variant={read ? 'body' : 'strong'} grow numberOfLines={1}>
              {who || t('mail.noRecipients')}
            </Text>
            <Text variant="caption" color={read ? 'muted' : 'accent'}>
              {formatWhen(mail.updatedAt)}
            </Text>
          </Row>
          <Text variant={read ? 'small' : 'label'} numberOfLines={1}>
            {mail.subject || t('mail.noSubject')}
          </Text>
          {start !== '' && (
            <Text variant="small" color="muted" numberOfLines={1}>
              {start}
            </Text>
          )}
          <Marks mail={mail} />
        </Column>
      </Row>
    </Card>
  );
}

function Marks({ mail }: { mail: MailMessage }) {
  const { read, attachments, pending, undelivered, unconfirmed } = mail;
  return (
    <Row wrap gap="xs">
      {!read && <Chip tone="accent" label={t('mail.unread')} />}
      {attachments.length > 0 && (
        <Chip icon="attach" label={t('mail.fileCount', { count: attachments.length })} />
      )}
      {pending.length > 0 && <Chip tone="warning" label={t('mail.sending')} />}
      {unconfirmed.length > 0 && <Chip tone="warning" label={t('mail.unconfirmed')} />}
      {undelivered.length > 0 && <Chip tone="danger" label={t('mail.undelivered')} />}
    </Row>
  );
}
