import type { Devices } from '@groupware/core/meetings';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { roomQuery } from '../../api/chat';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Callout } from '../../components/Callout';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useHeader } from '../../hooks/useHeader';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routing/screens';
import { space } from '../../styles/tokens';
import { Call } from './Call';
import { DeviceToggle } from './DeviceToggle';
import { useStyles } from './Meeting.styles';
import { Preview } from './Preview';

export function MeetingScreen({ route, navigation }: ScreenProps<'Meeting'>) {
  const { id } = route.params;
  const styles = useStyles();
  const [devices, setDevices] = useState<Devices>({ camera: true, mic: true });
  const [inCall, setInCall] = useState(false);
  const [endReason, setEndReason] = useState<string>();
  useHeader({ title: useQuery(roomQuery(id)).data?.title });

  function enter() {
    setEndReason(undefined);
    setInCall(true);
  }

  function end(reason: string) {
    setEndReason(reason);
    setInCall(false);
  }

  return (
    <View style={[styles.screen, { paddingBottom: useBottomInset() + space.lg }]}>
      {endReason !== undefined && <Callout tone="danger">{endReason}</Callout>}
      {inCall ? <Call key={id} roomId={id} {...devices} onEnded={end} /> : <Preview {...devices} />}
      <Row gap="md">
        {(['camera', 'mic'] as const).map((device) => (
          <DeviceToggle
            key={device}
            device={device}
            on={devices[device]}
            onChange={(on) => setDevices({ ...devices, [device]: on })}
          />
        ))}
        {inCall ? (
          <Button
            grow
            kind="danger"
            label={t('meetings.leave')}
            onPress={() => navigation.popTo('Room', { id })}
          />
        ) : (
          <Button grow label={t('meetings.join')} onPress={enter} />
        )}
      </Row>
    </View>
  );
}
