import { ListRow } from '../../components/ListRow';
import { confirm } from '../../components/overlays/prompts';
import { useIdentity, useSession } from '../../context/session';
import { unsentWork } from '../../helpers/storage';
import { t } from '../../i18n';

export function SignOutRow() {
  const { signOut } = useSession();
  const { user } = useIdentity();
  async function askToSignOut() {
    const count = (await unsentWork<unknown[]>(user.id, 'outbox').read())?.length ?? 0;
    const warning = count > 0 ? `${t('security.unsentWarning', { count })} ` : '';
    const question = { title: t('home.signOutTitle'), message: warning + t('home.signOutMessage') };
    if (await confirm({ ...question, confirmLabel: t('home.signOut'), destructive: true }))
      await signOut();
  }
  return (
    <ListRow
      icon="log-out-outline"
      color="danger"
      title={t('home.signOut')}
      trailing={null}
      onPress={askToSignOut}
    />
  );
}
