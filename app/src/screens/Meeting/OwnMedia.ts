import type { Devices } from '@groupware/core/meetings';
import { runCallAudio } from '../../helpers/callAudio';
import { prepareWebRtc, releaseStream, releaseTrack } from '../../helpers/webrtc';
import { DEVICES } from './MeetingClient';

type Device = keyof Devices;

const CONSTRAINTS = {
  // Small, since it is sent once to each other participant.
  camera: { video: { facingMode: 'user', width: 640, height: 480, frameRate: 24 } },
  mic: { audio: true },
};

/**
 * This device's camera, microphone and loudspeaker. A camera that is off is released. A muted
 * microphone stays open, since a phone ends a call's sound in the background without one.
 */
export class OwnMedia {
  stream?: MediaStream;
  readonly tracks: Partial<Record<Device, MediaStreamTrack>> = {};
  private readonly wanted: Devices = { camera: true, mic: true };
  private readonly failed = new Set<Device>();
  private readonly closing = new AbortController();
  /** A system asks one question at a time. */
  private asking = Promise.resolve();

  constructor(private readonly onChange: () => void) {}

  async open() {
    await prepareWebRtc();
    if (this.isClosed) return;
    this.stream = new MediaStream();
    void this.acquire('mic');
    await this.acquire('camera');
    await runCallAudio(this.tracks.mic !== undefined, this.closing.signal);
  }

  get lacks() {
    return DEVICES.filter((device) => this.failed.has(device));
  }

  /** On from when a device is asked for, so that a screen never says off while it sends. */
  get devices(): Devices {
    return { ...this.wanted };
  }

  /** Switching on a device that was refused asks for it again. */
  set(device: Device, on: boolean) {
    this.wanted[device] = on;
    this.failed.delete(device);
    const track = this.tracks[device];
    if (track) track.enabled = on;
    if (on) void this.acquire(device);
    else if (device === 'camera') this.release(device);
    this.onChange();
  }

  close() {
    this.closing.abort();
    for (const device of DEVICES) this.release(device);
    if (this.stream) releaseStream(this.stream);
    this.stream = undefined;
  }

  private get isClosed() {
    return this.closing.signal.aborted;
  }

  private needs(device: Device) {
    return (
      this.stream !== undefined && !this.tracks[device] && (device === 'mic' || this.wanted.camera)
    );
  }

  private acquire(device: Device) {
    return (this.asking = this.asking.then(async () => {
      if (!this.needs(device)) return;
      const given = await navigator.mediaDevices
        .getUserMedia(CONSTRAINTS[device])
        .catch(() => undefined);
      const [track] = given?.getTracks() ?? [];
      if (!given || !track) return this.lose(device);
      releaseStream(given);
      // The user may have left, or switched it off, while being asked.
      if (!this.needs(device)) return releaseTrack(track);
      track.enabled = this.wanted[device];
      track.onended = () => this.lose(device);
      this.tracks[device] = track;
      this.stream?.addTrack(track);
      this.onChange();
    }));
  }

  /** It was refused or unplugged. */
  private lose(device: Device) {
    this.release(device);
    this.wanted[device] = false;
    this.failed.add(device);
    this.onChange();
  }

  private release(device: Device) {
    const track = this.tracks[device];
    if (!track) return;
    this.tracks[device] = undefined;
    this.stream?.removeTrack(track);
    releaseTrack(track);
  }
}
