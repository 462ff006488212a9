import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { ownFactorsQuery } from '../../api/security';
import { Banner } from '../../components/Banner';
import { useIdentity } from '../../context/session';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/format';
import { useNewRecoveryCodes } from './useNewRecoveryCodes';

/** What would strand someone later, shown on Home until they have seen to it. */
export function SecurityBanner() {
  const { user, workspace } = useIdentity();
  const { navigate } = useNavigation();
  const hasFactor = user.mfaMethod !== 'none';
  // The server marks this stale when it changes, so moving between tabs asks nothing.
  const { data } = useQuery({ ...ownFactorsQuery, enabled: hasFactor, staleTime: Infinity });
  const askForNewCodes = useNewRecoveryCodes();

  if (!hasFactor && workspace.mfaRequiredFrom) {
    const day = formatDay(workspace.mfaRequiredFrom);
    const message = t('security.requiredFrom', { company: workspace.name, day });
    return <Banner message={message} onPress={() => navigate('MyFactors')} />;
  }
  if (hasFactor && data?.recoveryCodesSaved === false) {
    return <Banner message={t('security.codesNotSaved')} onPress={askForNewCodes} />;
  }
  return null;
}
