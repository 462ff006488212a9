import type { Invite } from '@groupware/core/onboarding';
import { fetchInviteLink, resendInvite, revokeInvite } from '../../api/onboarding';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chips';
import { copyText } from '../../components/CopyRow';
import { ListRow } from '../../components/ListRow';
import { confirm, showMenu } from '../../components/overlays/prompts';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { showToast } from '../../stores/toast';
import { MailProgressLine } from './MailProgressLine';

const STATUS_TONES = { pending: 'warning', accepted: 'success', expired: 'muted' } as const;

export function InviteRow({ id, email, name, role, status, link, issuedBy, mail }: Invite) {
  const isPending = status === 'pending';
  const resend = useAction(resendInvite, {
    refreshes: ['invites'],
    onDone: ({ mailed }) =>
      showToast(t(mailed ? 'onboarding.mailing' : 'onboarding.invited', { count: 1 })),
  });
  const revoke = useAction(revokeInvite, { refreshes: ['invites'] });
  // The list leaves out a link that needs a fresh sign-in; asking for it brings that up.
  const copy = useAction(async () => copyText(link ?? (await fetchInviteLink(id)).link));

  async function askToResend() {
    const title = t('onboarding.againTitle');
    const message = t('onboarding.resendMessage', { email });
    if (!isPending || (await confirm({ title, message, confirmLabel: t('onboarding.again') })))
      resend.run(id);
  }
  async function askToRevoke() {
    const title = t('onboarding.revokeTitle');
    const message = t('onboarding.revokeMessage', { email });
    if (await confirm({ title, message, confirmLabel: t('onboarding.revoke'), destructive: true }))
      revoke.run(id);
  }
  const openMenu = () =>
    showMenu(email, [
      { label: t('onboarding.resend'), icon: 'refresh', run: askToResend },
      { label: t('onboarding.revoke'), icon: 'trash-outline', destructive: true, run: askToRevoke },
    ]);

  const issuer = issuedBy && t('onboarding.issuedBy', { name: issuedBy.name });
  return (
    <Card flush>
      <ListRow
        title={email}
        subtitle={[name, t(`people.roles.${role}`), issuer].filter(Boolean).join(' · ')}
        trailing={<Chip tone={STATUS_TONES[status]} label={t(`onboarding.status.${status}`)} />}
        onPress={status === 'accepted' ? undefined : openMenu}
        action={
          isPending && (
            <IconButton
              icon="link"
              color="accent"
              label={t('onboarding.copyLink', { email })}
              onPress={() => copy.run()}
            />
          )
        }
      />
      {isPending && mail && <MailProgressLine {...mail} />}
    </Card>
  );
}
