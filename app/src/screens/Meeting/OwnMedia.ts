import type { Devices } from '@groupware/core/meetings';
import { runCallAudio } from '../../helpers/callAudio';
import { prepareWebRtc, releaseStream } from '../../helpers/webrtc';

/** Small, since it is sent once to each other participant. */
const VIDEO = { facingMode: 'user', width: 640, height: 480, frameRate: 24 };

/** Both if it can, then either: a refused camera must not cost the microphone. */
const ATTEMPTS = [{ audio: true, video: VIDEO }, { audio: true }, { video: VIDEO }];

const deviceOf = ({ kind }: MediaStreamTrack) => (kind === 'video' ? 'camera' : 'mic');

/** This device's camera, microphone and loudspeaker. */
export class OwnMedia {
  stream?: MediaStream;
  private readonly wanted: Devices = { camera: true, mic: true };
  private readonly closing = new AbortController();

  async open() {
    await prepareWebRtc();
    for (const constraints of ATTEMPTS) {
      this.stream ??= await navigator.mediaDevices.getUserMedia(constraints).catch(() => undefined);
    }
    this.set({});
    // The user may have left while being asked for permission.
    if (this.closing.signal.aborted) return this.close();
    await runCallAudio(!this.lacks.includes('mic'), this.closing.signal);
  }

  get lacks() {
    const present = this.stream?.getTracks().map(deviceOf) ?? [];
    return (['camera', 'mic'] as const).filter((device) => !present.includes(device));
  }

  /** What is both wanted and there. */
  get devices(): Devices {
    const isOn = (device: keyof Devices) => this.wanted[device] && !this.lacks.includes(device);
    return { camera: isOn('camera'), mic: isOn('mic') };
  }

  set(changes: Partial<Devices>) {
    Object.assign(this.wanted, changes);
    for (const track of this.stream?.getTracks() ?? [])
      track.enabled = this.wanted[deviceOf(track)];
  }

  close() {
    this.closing.abort();
    if (this.stream) releaseStream(this.stream);
    this.stream = undefined;
  }
}
