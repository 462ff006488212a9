import { USER_STATUSES } from '@groupware/core/people';
import { changeOwnProfile } from '../../api/people';
import { ListRow } from '../../components/ListRow';
import { chooseOne } from '../../components/overlays/prompts';
import { useIdentity } from '../../context/session';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';

export function StatusRow() {
  const { status } = useIdentity().user;
  const change = useAction(changeOwnProfile, { refreshes: ['people'] });
  async function choose() {
    const options = USER_STATUSES.map((value) => ({ value, label: t(`people.statuses.${value}`) }));
    const chosen = await chooseOne(t('people.status'), options, status);
    if (chosen) change.run({ status: chosen.value });
  }
  return (
    <ListRow
      icon="happy-outline"
      title={t('people.status')}
      value={t(`people.statuses.${status}`)}
      onPress={choose}
    />
  );
}
