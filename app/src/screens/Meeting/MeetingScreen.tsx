import type { Devices } from '@groupware/core/meetings';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { roomQuery } from '../../api/chat';
import { Button } from '../../components/Button';
import { CallBar } from '../../components/CallBar';
import { Callout } from '../../components/Callout';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useHeader } from '../../hooks/useHeader';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routing/screens';
import { useCall } from '../../stores/call';
import { space } from '../../styles/tokens';
import { leaveCall } from './callControls';
import { CallGrid } from './CallGrid';
import { useStyles } from './Meeting.styles';
import { Preview } from './Preview';

export function MeetingScreen({ route, navigation }: ScreenProps<'Meeting'>) {
  const { id } = route.params;
  const styles = useStyles();
  const { call } = useCall();
  const [wanted, setWanted] = useState<Devices>({ camera: true, mic: true });
  useHeader({ title: useQuery(roomQuery(id)).data?.title });

  // Should the call drop, the preview starts from how it was left.
  const me = call?.me;
  if (me && (me.camera !== wanted.camera || me.mic !== wanted.mic))
    setWanted({ camera: me.camera, mic: me.mic });

  function leave() {
    navigation.popTo('Room', { id });
    leaveCall();
  }

  const isElsewhere = call !== null && call.roomId !== id;
  return (
    <>
      {isElsewhere && <CallBar />}
      <View style={[styles.screen, { paddingBottom: useBottomInset() + space.lg }]}>
        {call === null && <Preview roomId={id} wanted={wanted} onChange={setWanted} />}
        {call?.roomId === id && <CallGrid call={call} onLeave={leave} />}
        {isElsewhere && (
          // No preview: its switches would say off while the other call still sends.
          <>
            <Callout>{t('meetings.elsewhere')}</Callout>
            <Button kind="danger" label={t('meetings.leaveOther')} onPress={leaveCall} />
          </>
        )}
      </View>
    </>
  );
}
