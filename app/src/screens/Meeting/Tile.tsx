import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Chip } from '../../components/Chips';
import { Row } from '../../components/Layout';
import { useIdentity } from '../../context/session';
import { t } from '../../i18n';
import type { Participant } from '../../stores/call';
import { useStyles } from './Meeting.styles';

type Props = PropsWithChildren<Pick<Participant, 'name' | 'isMe' | 'state' | 'camera' | 'mic'>>;

/** One participant: their picture, or their initials while there is none. */
export function Tile({ name, isMe, state, camera, mic, children }: Props) {
  const styles = useStyles();
  const { user } = useIdentity();
  return (
    <View role="group" aria-label={name} style={styles.tile}>
      {camera && children && state === 'connected' ? (
        children
      ) : (
        <View style={styles.cover}>
          <Avatar name={isMe ? user.name : name} size={72} />
        </View>
      )}
      <Row wrap gap="xs" style={styles.labels}>
        <Chip label={name} />
        {state !== 'connected' && (
          <Chip
            label={t(`meetings.states.${state}`)}
            tone={state === 'failed' ? 'danger' : 'warning'}
          />
        )}
        {!camera && <Chip icon="videocam-off" label={t('meetings.cameraOff')} />}
        {!mic && <Chip icon="mic-off" label={t('meetings.muted')} tone="danger" />}
      </Row>
    </View>
  );
}
