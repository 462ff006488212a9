import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';
import { BrandPage } from '../../components/BrandPage';
import { Button } from '../../components/Button';
import { CallBar } from '../../components/CallBar';
import { Icon } from '../../components/Icon';
import { askPhoneUnlock } from '../../helpers/phoneUnlock';
import { t } from '../../i18n';

export function LockScreen({ onUnlocked }: { onUnlocked: () => void }) {
  async function unlock() {
    // Only someone who knew the phone's PIN can have removed it.
    if ((await askPhoneUnlock(t('appLock.prompt'))) !== 'failed') onUnlocked();
  }
  const askAtOnce = useEffectEvent(unlock);
  useEffect(() => {
    Keyboard.dismiss();
    void askAtOnce();
  }, []);

  return (
    <BrandPage
      title={t('appLock.locked')}
      intro={t('appLock.lockedHint')}
      emblem={<Icon name="lock-closed" size={48} color="text" />}
    >
      <CallBar onPress={unlock} />
      <Button label={t('appLock.unlock')} onPress={unlock} />
    </BrandPage>
  );
}
