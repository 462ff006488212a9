import { t } from '../../i18n';
import type { MeetingClient, ParticipantsListener } from './MeetingClient';

/** For builds without WebRTC. It calls nobody, and its participants are made up. */
export class SampleMeetingClient implements MeetingClient {
  private readonly devices = { camera: true, mic: true };
  private listener?: ParticipantsListener;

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

  onParticipants(listener: ParticipantsListener) {
    this.listener = listener;
  }

  onEnded() {
    // Only its user ends it.
  }

  private report() {
    const seated = (name: string) => ({ id: name, name, state: 'connected' as const });
    const samples = [1, 2].map((number) => ({
      ...seated(t('meetings.sample', { number })),
      isMe: false,
      camera: false,
      mic: true,
    }));
    this.listener?.({ ...seated(t('meetings.you')), isMe: true, ...this.devices }, samples);
  }
}
