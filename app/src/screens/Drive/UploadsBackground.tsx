import { useEffect, useEffectEvent } from 'react';
import { t } from '../../i18n';
import { useOpenLink } from '../../routing/links';
import { showToast } from '../../stores/toast';
import { allUploads, isStopped } from '../../stores/uploads';
import { runUploads } from '../../components/attachments/uploadQueue';

/** Runs the upload queue, and says at the start what cannot go on by itself. */
export function UploadsBackground() {
  const openLink = useOpenLink();
  const mentionStopped = useEffectEvent(() => {
    const count = allUploads().filter(isStopped).length;
    const action = { label: t('unsent.show'), onPress: () => openLink('/drive') };
    if (count > 0) showToast(t('files.leftUnfinished', { count }), { action, isError: true });
  });
  useEffect(() => {
    const stop = runUploads();
    mentionStopped();
    return stop;
  }, []);
  return null;
}
