import type { Devices } from '@groupware/core/meetings';
import { hasWebRtc } from '../../helpers/webrtc';
import { t } from '../../i18n';
import { useCall } from '../../stores/call';
import { showToast } from '../../stores/toast';
import type { MeetingClient } from './MeetingClient';
import { PeerMeetingClient } from './PeerMeetingClient';
import { SampleMeetingClient } from './SampleMeetingClient';

let client: MeetingClient | undefined;

/** Ends the call before, if there is one: a device is never in two. */
export function joinCall(roomId: string, devices: Devices) {
  leaveCall();
  const visit = (client = hasWebRtc ? new PeerMeetingClient() : new SampleMeetingClient());
  function end(reason: string) {
    if (client !== visit) return;
    leaveCall();
    showToast(reason, { isError: true });
  }
  switchDevice('camera', devices.camera);
  switchDevice('mic', devices.mic);
  visit.onParticipants((me, others) => useCall.setState({ call: { roomId, me, others } }));
  visit.onEnded(end);
  visit.join(roomId).catch(() => end(t('common.unexpected')));
}

export function switchDevice(device: keyof Devices, on: boolean) {
  if (device === 'camera') client?.setCamera(on);
  else client?.setMic(on);
}

export function leaveCall() {
  client?.leave();
  client = undefined;
  useCall.setState({ call: null });
}
