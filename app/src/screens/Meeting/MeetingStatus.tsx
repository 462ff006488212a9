import type { Message } from '@groupware/core/chat';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { meetingQuery } from '../../api/meetings';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chips';
import { t } from '../../i18n';
import { Presence } from './Presence';

/** Under the line that announced a meeting: who is in it and the way in, or that it has ended. */
export function MeetingStatus({ line: { roomId, seq } }: { line: Message }) {
  const navigation = useNavigation();
  const { data: meeting } = useQuery(meetingQuery(roomId));
  if (!meeting) return null;
  if (seq <= meeting.endedUpToSeq) return <Chip label={t('meetings.ended')} />;
  return (
    <>
      {meeting.participants.length > 0 && <Presence participants={meeting.participants} />}
      <Button
        kind="secondary"
        icon="videocam-outline"
        label={t('chat.joinMeeting')}
        onPress={() => navigation.navigate('Meeting', { id: roomId })}
      />
    </>
  );
}
