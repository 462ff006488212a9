import type { Devices } from '@groupware/core/meetings';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Column, Row } from '../../components/Layout';
import { Callout } from '../../components/Callout';
import { Text } from '../../components/Text';
import { hasWebRtc, StreamView } from '../../helpers/webrtc';
import { t } from '../../i18n';
import type { MeetingClient, Participant } from './MeetingClient';
import { PeerMeetingClient } from './PeerMeetingClient';
import { SampleMeetingClient } from './SampleMeetingClient';
import { Tile } from './Tile';

interface Props extends Devices {
  roomId: string;
  onEnded: (reason: string) => void;
}

/** The grid of participants. The call lasts as long as this is mounted. */
export function Call(props: Props) {
  // A browser may refuse the lock, which then cannot be released either.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const participants = useParticipants(props);
  const missing = participants.flatMap(({ lacks = [] }) => lacks);
  return (
    <Column grow gap="sm">
      {!hasWebRtc && <Callout>{t('meetings.samples')}</Callout>}
      {missing.map((device) => (
        <Callout key={device} tone="warning">
          {t(`meetings.unavailable.${device}`)}
        </Callout>
      ))}
      {inRows(participants).map((row, index) => (
        <Row key={index} grow align="stretch">
          {row.map((participant) => (
            <Tile key={participant.id} {...participant}>
              {participant.stream && (
                <StreamView stream={participant.stream} isOwn={participant.isMe} />
              )}
            </Tile>
          ))}
        </Row>
      ))}
      {participants.length === 1 && (
        <Text variant="small" color="muted" centered>
          {t('meetings.alone')}
        </Text>
      )}
    </Column>
  );
}

function useParticipants({ roomId, camera, mic, onEnded }: Props) {
  const [participants, setParticipants] = useState<Participant[]>([]);
  const client = useRef<MeetingClient>(null);
  const end = useEffectEvent(onEnded);
  useEffect(() => {
    const visit: MeetingClient = hasWebRtc ? new PeerMeetingClient() : new SampleMeetingClient();
    client.current = visit;
    visit.onParticipants(setParticipants);
    visit.onEnded((reason) => end(reason));
    visit.join(roomId).catch(() => end(t('common.unexpected')));
    return () => visit.leave();
  }, [roomId]);
  useEffect(() => client.current?.setCamera(camera), [camera]);
  useEffect(() => client.current?.setMic(mic), [mic]);
  return participants;
}

/** One column for up to two people, and two columns for more. */
function inRows(participants: Participant[]) {
  const columns = participants.length > 2 ? 2 : 1;
  return Array.from({ length: Math.ceil(participants.length / columns) }, (_, row) =>
    participants.slice(row * columns, (row + 1) * columns),
  );
}
