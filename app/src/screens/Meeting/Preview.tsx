import type { Devices } from '@groupware/core/meetings';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { meetingQuery } from '../../api/meetings';
import { Button } from '../../components/Button';
import { Mirror } from '../../helpers/camera';
import { t } from '../../i18n';
import { joinCall } from './callControls';
import { Controls, MissingDevices } from './Controls';
import { DEVICES } from './MeetingClient';
import { Presence } from './Presence';
import { Tile } from './Tile';
import { usePermission } from './usePermission';

interface Props {
  roomId: string;
  wanted: Devices;
  onChange: (wanted: Devices) => void;
}

/** How one will look, and who is there, before joining. */
export function Preview({ roomId, wanted, onChange }: Props) {
  const { data: meeting } = useQuery(meetingQuery(roomId));
  // Under another screen, it would hold the camera unseen.
  const isFocused = useIsFocused();
  const permissions = {
    camera: usePermission('camera', isFocused && wanted.camera),
    mic: usePermission('mic', isFocused && wanted.mic),
  };
  const lacks = DEVICES.filter((device) => permissions[device].isAllowed === false);
  const isOn = (device: keyof Devices) => wanted[device] && !lacks.includes(device);
  const devices = { camera: isOn('camera'), mic: isOn('mic') };
  const showsPicture = isFocused && wanted.camera && permissions.camera.isAllowed;

  function switchDevice(device: keyof Devices, on: boolean) {
    onChange({ ...wanted, [device]: on });
    if (lacks.includes(device)) permissions[device].setAllowed(undefined);
  }

  return (
    <>
      <MissingDevices lacks={lacks} />
      <Tile name={t('meetings.you')} isMe state="connected" {...devices}>
        {showsPicture && <Mirror onError={() => permissions.camera.setAllowed(false)} />}
      </Tile>
      {meeting && <Presence participants={meeting.participants} />}
      <Controls devices={devices} onSwitch={switchDevice}>
        <Button grow label={t('meetings.join')} onPress={() => joinCall(roomId, devices)} />
      </Controls>
    </>
  );
}
