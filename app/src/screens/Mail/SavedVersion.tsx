import type { MailMessage } from '@groupware/core/mail';
import { AttachmentList } from '../../components/attachments/AttachmentList';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { t } from '../../i18n';

/** A draft as another device saved it, to compare with what this one holds. */
export function SavedVersion({
  mail: { to, cc, subject, body, attachments },
}: {
  mail: MailMessage;
}) {
  return (
    <Column gap="xxs">
      {to.length > 0 && (
        <Text variant="small">{t('mail.toLine', { addresses: to.join(', ') })}</Text>
      )}
      {cc.length > 0 && (
        <Text variant="small">{t('mail.ccLine', { addresses: cc.join(', ') })}</Text>
      )}
      <Text variant="strong">{subject || t('mail.noSubject')}</Text>
      <Text color="muted" numberOfLines={8}>
        {body}
      </Text>
      <AttachmentList files={attachments} />
    </Column>
  );
}
