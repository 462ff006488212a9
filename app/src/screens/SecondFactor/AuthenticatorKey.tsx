import { inGroupsOfFour } from '@groupware/core/auth';
import { openURL } from 'expo-linking';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { copyText } from '../../components/CopyRow';
import { Column } from '../../components/Layout';
import { showToast } from '../../stores/toast';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { radius, space } from '../../styles/tokens';
import { useKeyHasChanged } from './shownKey';

const FRAME = { alignSelf: 'center', borderRadius: radius.card, overflow: 'hidden' } as const;

/** A phone cannot scan itself, so the key can also be copied or handed to an app. */
export function AuthenticatorKey({ otpauthUri }: { otpauthUri: string }) {
  const key = /[?&]secret=(\w+)/.exec(otpauthUri)?.[1] ?? '';
  const hasChanged = useKeyHasChanged(key);
  const openApp = () =>
    openURL(otpauthUri).catch(() => showToast(t('security.noAuthenticator'), { isError: true }));
  return (
    <Column gap="sm">
      {hasChanged && <Callout tone="warning">{t('security.keyChanged')}</Callout>}
      <Text color="muted" centered>
        {t('security.scanPrompt')}
      </Text>
      <View accessible role="img" aria-label={t('security.qrCode')} style={FRAME}>
        <QRCode value={otpauthUri} size={184} quietZone={space.lg} />
      </View>
      <Text testID="authenticator-key" variant="label" selectable centered>
        {inGroupsOfFour(key, ' ')}
      </Text>
      <Button
        kind="secondary"
        icon="copy-outline"
        label={t('security.copyKey')}
        onPress={() => copyText(key)}
      />
      <Button
        kind="secondary"
        icon="open-outline"
        label={t('security.openAuthenticator')}
        onPress={openApp}
      />
    </Column>
  );
}
