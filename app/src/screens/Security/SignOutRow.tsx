import { ListRow } from '../../components/ListRow';
import { confirm } from '../../components/overlays/prompts';
import { useSession } from '../../context/session';
import { t } from '../../i18n';

export function SignOutRow() {
  const { signOut } = useSession();
  async function askToSignOut() {
    const question = { title: t('home.signOutTitle'), message: t('home.signOutMessage') };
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
