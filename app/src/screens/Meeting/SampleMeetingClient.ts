import { t } from '../../i18n';
import type { MeetingClient, Participant } from './MeetingClient';

/** For builds without WebRTC. It calls nobody, and its participants are made up. */
export class SampleMeetingClient implements MeetingClient {
  private readonly devices = { camera: true, mic: true };
  private listener?: (participants: Participant[]) => void;

  join() {
    this.report();
    return Promise.resolve();
  }

  leave() {
    this.listener = undefined;
  }

  setCamera(on: boolean) {
    this.devices.camera = on;
    this.report();
  }

  setMic(on: boolean) {
    this.devices.mic = on;
    this.report();
  }

  onParticipants(listener: (participants: Participant[]) => void) {
    this.listener = listener;
  }

  onEnded() {
    // Only its user ends it.
  }

  private report() {
    const samples = [1, 2].map((number) => {
      const name = t('meetings.sample', { number });
      return { name, isMe: false, camera: false, mic: true };
    });
    const everyone = [{ name: t('meetings.you'), isMe: true, ...this.devices }, ...samples];
    this.listener?.(everyone.map((one) => ({ ...one, id: one.name, state: 'connected' })));
  }
}
