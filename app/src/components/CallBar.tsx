import { t } from '../i18n';
import { navigationRef } from '../routing/links';
import { useCall } from '../stores/call';
import { Chip } from './Chips';
import { Row } from './Layout';
import { useStyles } from './Page.styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

const backTo = (id: string) => navigationRef.navigate('Meeting', { id }, { pop: true });

/** While a call is live, says what the others get of me, and leads back to it. */
export function CallBar({ onPress = backTo }: { onPress?: (roomId: string) => unknown }) {
  const styles = useStyles();
  const { call } = useCall();
  if (!call) return null;
  const { camera, mic } = call.me;
  return (
    <Touchable onPress={() => onPress(call.roomId)} style={styles.callBar}>
      <Row wrap gap="xs">
        <Text variant="label" color="success" grow>
          {t('meetings.back')}
        </Text>
        <Chip
          icon={camera ? 'videocam' : 'videocam-off'}
          label={t(camera ? 'meetings.cameraOn' : 'meetings.cameraOff')}
          tone={camera ? 'accent' : 'muted'}
        />
        <Chip
          icon={mic ? 'mic' : 'mic-off'}
          label={t(mic ? 'meetings.micOn' : 'meetings.muted')}
          tone={mic ? 'accent' : 'muted'}
        />
      </Row>
    </Touchable>
  );
}
