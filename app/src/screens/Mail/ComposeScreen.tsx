import { draftSchema } from '@groupware/core/mail';
import type { MailDraft, MailMessage } from '@groupware/core/mail';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { mailQuery, saveDraft, sendMail } from '../../api/mail';
import { AttachmentsField } from '../../components/attachments/AttachmentsField';
import { Button, HeaderButton } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { DraftStatus } from '../../components/form/DraftStatus';
import { Submit } from '../../components/form/Submit';
import { TextField } from '../../components/form/TextFields';
import { confirm } from '../../components/overlays/prompts';
import { showToast } from '../../stores/toast';
import { Page } from '../../components/Page';
import { Loaded, Skeletons } from '../../components/States';
import { useIdentity } from '../../context/session';
import { useHeader } from '../../hooks/useHeader';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import type { ScreenParams, ScreenProps } from '../../routing/screens';
import { AddressField } from './AddressField';
import { forwardOf, replyTo } from './answers';
import { styles } from './ComposeScreen.styles';
import { SavedVersion } from './SavedVersion';
import { useMailActions } from './useMailActions';

const BLANK = { to: [], cc: [], subject: '', body: '', attachmentIds: [] };

const TITLES = {
  draft: 'editDraft',
  reply: 'reply',
  replyAll: 'reply',
  forward: 'forward',
} as const;

export const ComposeScreen = ({ route: { params } }: ScreenProps<'MailCompose'>) => (
  <Page>{params?.id ? <FromMail {...params} /> : <MailForm name="new" start={{}} />}</Page>
);

function FromMail({ mode, id }: NonNullable<ScreenParams['MailCompose']>) {
  const { user } = useIdentity();
  const query = useQuery({ ...mailQuery(id), refetchOnMount: 'always' });
  useHeader({
    title: t(`mail.${TITLES[mode]}`),
    actions: mode === 'draft' && <TrashDraft id={id} />,
  });
  // What is typed into an old copy would at once need a choice between the two.
  if (!query.isFetchedAfterMount) return <Skeletons />;

  const form = (mail: MailMessage) => {
    const { to, cc, subject, body, attachmentIds } = mail;
    const name = `${mode}/${id}`;
    if (mode === 'draft') {
      return <MailForm name={name} start={{ to, cc, subject, body, attachmentIds }} saved={mail} />;
    }
    if (mode === 'forward') return <MailForm name={name} start={forwardOf(mail)} />;
    const { left, ...reply } = replyTo(mail, { me: user.email, toAll: mode === 'replyAll' });
    const leftOut = { names: left.join(', '), count: left.length };
    return (
      <>
        {left.length > 0 && <Callout tone="warning">{t('mail.leftOut', leftOut)}</Callout>}
        <MailForm name={name} start={reply} />
      </>
    );
  };
  return <Loaded query={query}>{form}</Loaded>;
}

function TrashDraft({ id }: { id: string }) {
  const { trash } = useMailActions(useNavigation().goBack);
  return <HeaderButton icon="trash-outline" label={t('mail.trash')} onPress={() => trash(id)} />;
}

const confirmEmpty = () =>
  confirm({
    title: t('mail.emptyTitle'),
    message: t('mail.emptyMessage'),
    confirmLabel: t('mail.sendEmpty'),
  });

interface Props {
  /** What is typed stays on the device under this name. */
  name: string;
  start: MailDraft;
  /** The draft on the server that this goes on with. */
  saved?: MailMessage;
}

function MailForm({ name, start, saved }: Props) {
  const { goBack } = useNavigation();
  const intent = useRef(sendMail);
  // A draft may be unfinished, so it is the server that holds a mail to the rules for sending.
  const form = useServerForm({
    schema: draftSchema,
    defaultValues: { ...BLANK, ...start },
    send: (values, key) =>
      intent.current(values, key, saved && { draftId: saved.id, expected: start }),
    refreshes: ['mail'],
    draft: `mail/${name}`,
    editsRecord: saved !== undefined,
    onSaved({ sentAt }) {
      showToast(t(sentAt ? 'mail.sent' : 'mail.draftSaved'));
      goBack();
    },
  });
  function submitAs(action: typeof sendMail) {
    intent.current = action;
    form.submit();
  }
  async function send() {
    const { to = [], subject = '', body = '', attachmentIds = [] } = form.getValues();
    const isEmpty = (subject + body).trim() === '' && attachmentIds.length === 0;
    if (isEmpty && to.length > 0 && !(await confirmEmpty())) return;
    submitAs(sendMail);
  }
  return (
    <>
      <DraftStatus draft={form.draft}>{saved && <SavedVersion mail={saved} />}</DraftStatus>
      <AddressField form={form} name="to" label={t('mail.to')} />
      <AddressField form={form} name="cc" label={t('mail.cc')} />
      <TextField
        form={form}
        name="subject"
        label={t('mail.subject')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <TextField form={form} name="body" label={t('mail.body')} multiline style={styles.body} />
      <AttachmentsField form={form} name="attachmentIds" label={t('mail.attachments')} soleAuthor />
      <Submit form={{ ...form, submit: () => void send() }} label={t('mail.send')} />
      <Button
        kind="plain"
        label={t('mail.saveDraft')}
        disabled={form.busy}
        onPress={() => submitAs(saveDraft)}
      />
    </>
  );
}
