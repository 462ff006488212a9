import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Page } from '../../components/Page';
import { useIdentity, useSession } from '../../context/session';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routing/screens';
import { invitePath } from '../Joining';

export function InviteWhileSignedInScreen({ route, navigation }: ScreenProps<'AcceptInvite'>) {
  const { user } = useIdentity();
  const { signOut } = useSession();
  return (
    <Page>
      <Callout>{t('onboarding.alreadySignedIn', { email: user.email })}</Callout>
      <Button label={t('onboarding.staySignedIn')} onPress={navigation.goBack} />
      <Button
        kind="secondary"
        label={t('onboarding.signOutToAccept')}
        onPress={() => signOut(invitePath(route.params ?? {}))}
      />
    </Page>
  );
}
