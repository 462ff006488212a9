import { ActivityIndicator, View } from 'react-native';
import { useSession } from '../context/session';
import { t } from '../i18n';
import { onboardingEntryScreens } from '../screens/Onboarding/entry';
import { signInScreens } from '../screens/SignIn';
import { brandPalette } from '../styles/palettes';
import { ScreenStack } from './ScreenStack';
import { SignedInStack } from './SignedInStack';

const signedOutScreens = { ...signInScreens, ...onboardingEntryScreens };

/** Picks what the app shows: loading, sign-in or the workspace. */
export function RootGate() {
  const { identity, deferLink } = useSession();
  if (identity === undefined) return <Starting />;
  if (identity === null)
    return <ScreenStack screens={signedOutScreens} onUnknownLink={deferLink} />;
  return <SignedInStack key={identity.user.id} />;
}

const Starting = () => (
  <View style={{ flex: 1, justifyContent: 'center', backgroundColor: brandPalette.page }}>
    <ActivityIndicator size="large" color={brandPalette.text} aria-label={t('common.loading')} />
  </View>
);
