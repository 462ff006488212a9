import { useEffect, useState } from 'react';
import { Callout } from '../../components/Callout';
import { t } from '../../i18n';
import { describeUnsentWork } from '../../stores/unsentWork';

/** Tells someone whose session has ended that their work is still here. */
export function UnsentWorkCallout() {
  const [work, setWork] = useState('');
  useEffect(() => void describeUnsentWork().then(setWork), []);
  return work !== '' && <Callout tone="warning">{t('unsent.waitsForSignIn', { work })}</Callout>;
}
