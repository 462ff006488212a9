import { useKeepAwake } from 'expo-keep-awake';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { hasWebRtc, StreamView } from '../../helpers/webrtc';
import { t } from '../../i18n';
import type { Call, Participant } from '../../stores/call';
import { switchDevice } from './callControls';
import { Controls, MissingDevices } from './Controls';
import { Tile } from './Tile';

/** The grid of participants. It only shows the call, which goes on without it. */
export function CallGrid({ call: { me, others }, onLeave }: { call: Call; onLeave: () => void }) {
  // A browser may refuse the lock, which then cannot be released either.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <>
      <Column grow gap="sm">
        {!hasWebRtc && <Callout>{t('meetings.samples')}</Callout>}
        <MissingDevices lacks={me.lacks} />
        {inRows([me, ...others]).map((row, index) => (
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
        {others.length === 0 && (
          <Text variant="small" color="muted" centered>
            {t('meetings.alone')}
          </Text>
        )}
      </Column>
      <Controls devices={me} onSwitch={switchDevice}>
        <Button grow kind="danger" label={t('meetings.leave')} onPress={onLeave} />
      </Controls>
    </>
  );
}

/** One column for up to two people, and two columns for more. */
function inRows(participants: Participant[]) {
  const columns = participants.length > 2 ? 2 : 1;
  return Array.from({ length: Math.ceil(participants.length / columns) }, (_, row) =>
    participants.slice(row * columns, (row + 1) * columns),
  );
}
