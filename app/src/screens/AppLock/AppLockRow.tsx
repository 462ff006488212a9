import { SwitchRow } from '../../components/ListRow';
import { useIdentity } from '../../context/session';
import { askPhoneUnlock, hasPhoneUnlock } from '../../helpers/phoneUnlock';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { showToast } from '../../stores/toast';
import { setAppLock, useWantsAppLock } from './setting';

export function AppLockRow() {
  const { user } = useIdentity();
  const isOn = useWantsAppLock(user.id) ?? false;
  // Asked both ways: on, to see that it works; off, since anyone may be holding the phone.
  const change = useAction(async (wanted: boolean) => {
    const answer = await askPhoneUnlock(t('appLock.prompt'));
    if (answer === 'not_set_up' && wanted) showToast(t('appLock.notSetUp'), { isError: true });
    else if (answer !== 'failed') await setAppLock(user.id, wanted);
  });
  if (!hasPhoneUnlock) return null;
  return (
    <SwitchRow
      icon="finger-print"
      title={t('appLock.title')}
      subtitle={t('appLock.hint')}
      on={isOn}
      onChange={change.run}
    />
  );
}
