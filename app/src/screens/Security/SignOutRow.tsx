import { ListRow } from '../../components/ListRow';
import { confirm } from '../../components/overlays/prompts';
import { useIdentity, useSession } from '../../context/session';
import { t } from '../../i18n';
import { describeUnsentWork } from '../../stores/unsentWork';

export function SignOutRow() {
  const { signOut } = useSession();
  const { user } = useIdentity();
  async function askToSignOut() {
    const work = await describeUnsentWork([user.id]);
    const warning = work && `${t('unsent.lostBySignOut', { work })} `;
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
