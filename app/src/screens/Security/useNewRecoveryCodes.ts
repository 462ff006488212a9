import { renewRecoveryCodes } from '../../api/security';
import { confirm } from '../../components/overlays/prompts';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { showRecoveryCodes } from '../SecondFactor';

/** Gives the function that asks, replaces the recovery codes and shows the new ones. */
export function useNewRecoveryCodes() {
  const renew = useAction(renewRecoveryCodes, {
    refreshes: ['account'],
    onDone: ({ recoveryCodes }) => showRecoveryCodes(recoveryCodes),
  });
  return async () => {
    const question = { title: t('security.renewTitle'), message: t('security.renewMessage') };
    if (await confirm({ ...question, confirmLabel: t('security.replace') })) renew.run();
  };
}
