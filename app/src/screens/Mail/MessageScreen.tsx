import type { MailMessage } from '@groupware/core/mail';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { mailQuery } from '../../api/mail';
import { AttachmentList } from '../../components/attachments/AttachmentList';
import { Avatar } from '../../components/Avatar';
import { Button, HeaderButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { LinkedText } from '../../components/LinkedText';
import { Page } from '../../components/Page';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { useIdentity } from '../../context/session';
import { useHeader } from '../../hooks/useHeader';
import { t } from '../../i18n';
import { formatInstant } from '../../i18n/format';
import type { ScreenParams, ScreenProps } from '../../routing/screens';
import { makeTodoItem } from '../Todos';
import { DeliveryStatus } from './DeliveryStatus';
import { markOpened } from './readMarks';
import { useMailActions } from './useMailActions';

const listed = (addresses: string[]) => ({ addresses: addresses.join(', ') });

export function MessageScreen({ route }: ScreenProps<'MailMessage'>) {
  const { id } = route.params;
  const { user } = useIdentity();
  useEffect(() => void markOpened(user.id, id), [user.id, id]);
  return (
    <Page>
      <Loaded query={useQuery(mailQuery(id))}>{(mail) => <Message mail={mail} />}</Loaded>
    </Page>
  );
}

function Message({ mail }: { mail: MailMessage }) {
  const { to, cc } = mail;
  const toDo = makeTodoItem({ kind: 'mail', id: mail.id }, mail.subject);
  useHeader({ actions: <Filing mail={mail} /> });
  return (
    <>
      <Text role="heading" variant="title" selectable>
        {mail.subject || t('mail.noSubject')}
      </Text>
      <DeliveryStatus mail={mail} />
      <Card>
        <Row gap="md">
          <Avatar name={mail.fromName} />
          <Column grow>
            <Text variant="strong">{mail.fromName}</Text>
            <Text variant="small" color="muted" selectable>
              {mail.from}
            </Text>
          </Column>
        </Row>
        <Text variant="small" color="muted" selectable>
          {[
            t('mail.toLine', listed(to)),
            ...(cc.length > 0 ? [t('mail.ccLine', listed(cc))] : []),
            formatInstant(mail.updatedAt),
          ].join('\n')}
        </Text>
        {mail.body !== '' && <LinkedText selectable>{mail.body}</LinkedText>}
      </Card>
      <AttachmentList files={mail.attachments} />
      <Answers mail={mail} />
      {mail.sentAt !== null && (
        <Button kind="plain" icon={toDo.icon} label={toDo.label} onPress={toDo.run} />
      )}
    </>
  );
}

function Filing({ mail: { id, folder } }: { mail: MailMessage }) {
  const { goBack } = useNavigation();
  const { trash, restore, erase, markUnread } = useMailActions(goBack);
  if (folder === 'trash') {
    return (
      <>
        <HeaderButton
          icon="arrow-undo-circle-outline"
          label={t('mail.restore')}
          onPress={() => restore(id)}
        />
        <HeaderButton icon="trash" label={t('mail.erase')} onPress={() => erase(id)} />
      </>
    );
  }
  return (
    <>
      {folder === 'inbox' && (
        <HeaderButton
          icon="mail-unread-outline"
          label={t('mail.markUnread')}
          onPress={() => markUnread(id)}
        />
      )}
      <HeaderButton icon="trash-outline" label={t('mail.trash')} onPress={() => trash(id)} />
    </>
  );
}

function Answers({ mail: { id, sentAt, to, cc } }: { mail: MailMessage }) {
  const { navigate } = useNavigation();
  const compose = (mode: NonNullable<ScreenParams['MailCompose']>['mode']) => () =>
    navigate('MailCompose', { mode, id });
  if (sentAt === null) return <Button label={t('mail.editDraft')} onPress={compose('draft')} />;
  return (
    <Column gap="sm">
      <Button icon="arrow-undo" label={t('mail.reply')} onPress={compose('reply')} />
      <Row>
        {to.length + cc.length > 1 && (
          <Button grow kind="secondary" label={t('mail.replyAll')} onPress={compose('replyAll')} />
        )}
        <Button grow kind="secondary" label={t('mail.forward')} onPress={compose('forward')} />
      </Row>
    </Column>
  );
}
