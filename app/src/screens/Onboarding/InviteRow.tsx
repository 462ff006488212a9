import type { Invite } from '@groupware/core/onboarding';
import { resendInvite, revokeInvite } from '../../api/onboarding';
import { Chip } from '../../components/Chips';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { copyText } from '../../components/CopyRow';
import { ListRow } from '../../components/ListRow';
import { confirm, showMenu } from '../../components/overlays/prompts';
import { showToast } from '../../stores/toast';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';

const STATUS_TONES = { pending: 'warning', accepted: 'success', expired: 'muted' } as const;

export function InviteRow({ id, email, role, status, link }: Invite) {
  const resend = useAction(resendInvite, {
    refreshes: ['invites'],
    onDone: ({ mailed }) =>
      showToast(t(mailed ? 'onboarding.mailed' : 'onboarding.invited', { count: 1 })),
  });
  const revoke = useAction(revokeInvite, { refreshes: ['invites'] });

  async function askToRevoke() {
    const title = t('onboarding.revokeTitle');
    const message = t('onboarding.revokeMessage', { email });
    if (await confirm({ title, message, confirmLabel: t('onboarding.revoke'), destructive: true }))
      revoke.run(id);
  }
  const openMenu = () =>
    showMenu(email, [
      { label: t('onboarding.resend'), icon: 'refresh', run: () => resend.run(id) },
      { label: t('onboarding.revoke'), icon: 'trash-outline', destructive: true, run: askToRevoke },
    ]);

  const copy = t('onboarding.copyLink', { email });
  return (
    <Card flush>
      <ListRow
        title={email}
        subtitle={t(`people.roles.${role}`)}
        trailing={<Chip tone={STATUS_TONES[status]} label={t(`onboarding.status.${status}`)} />}
        onPress={status === 'accepted' ? undefined : openMenu}
        action={
          link && (
            <IconButton icon="link" color="accent" label={copy} onPress={() => copyText(link)} />
          )
        }
      />
    </Card>
  );
}
