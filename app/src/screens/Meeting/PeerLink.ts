import type { Devices, IceServer, PeerSignal } from '@groupware/core/meetings';
import { SECOND } from '@groupware/core/time';
import { releaseStream } from '../../helpers/webrtc';
import type { LinkState } from '../../stores/call';
import { DEVICES } from './MeetingClient';
import type { OwnMedia } from './OwnMedia';

const CONNECT_TIMEOUT_MS = 15 * SECOND;

const KINDS = { camera: 'video', mic: 'audio' };

type Signal = Omit<PeerSignal, 'to'>;

interface Options {
  iceServers: IceServer[];
  media: OwnMedia;
  /** Of each two participants, exactly one makes the offer. */
  offers: boolean;
  send: (signal: Signal) => void;
  onChange: () => void;
}

/** The WebRTC connection to one other participant. */
export class PeerLink {
  state: LinkState = 'connecting';
  readonly stream = new MediaStream();
  private readonly connection: RTCPeerConnection;
  private readonly timeout = setTimeout(() => this.setState('failed'), CONNECT_TIMEOUT_MS);
  /** Handshake steps run in turn: a candidate is refused before its description is set. */
  private steps: Promise<void> = Promise.resolve();

  constructor(private readonly options: Options) {
    const { iceServers, offers, send } = options;
    const connection = (this.connection = new RTCPeerConnection({ iceServers }));
    connection.ontrack = ({ track }) => this.stream.addTrack(track);
    connection.onicecandidate = ({ candidate: found }) => {
      if (!found) return;
      const { candidate, sdpMid, sdpMLineIndex } = found;
      this.inTurn(() => send({ candidate: { candidate, sdpMid, sdpMLineIndex } }));
    };
    connection.onconnectionstatechange = () => {
      const state = connection.connectionState;
      if (state === 'connected' || state === 'failed') this.setState(state);
    };
    if (offers) this.inTurn(() => this.describe('offer'));
  }

  receive({ description, candidate }: Signal) {
    this.inTurn(async () => {
      if (description) await this.connection.setRemoteDescription(description);
      if (description?.type === 'offer') await this.describe('answer');
      // One candidate that cannot be used leaves the others to try.
      if (candidate) await this.connection.addIceCandidate(candidate).catch(() => undefined);
    });
  }

  /** Sends the devices that are on, and nothing at all of the others. */
  followDevices() {
    this.inTurn(() => this.replaceTracks());
  }

  close() {
    clearTimeout(this.timeout);
    this.connection.close();
    releaseStream(this.stream);
  }

  private async describe(type: 'offer' | 'answer') {
    const { connection } = this;
    this.openChannels();
    await this.replaceTracks();
    const { sdp = '' } = await (type === 'offer'
      ? connection.createOffer()
      : connection.createAnswer());
    await connection.setLocalDescription({ type, sdp });
    this.options.send({ description: { type, sdp } });
  }

  /** A channel for each device, even one that is off, so that switching needs no new handshake. */
  private openChannels() {
    const { stream, tracks } = this.options.media;
    if (!stream) return;
    for (const device of DEVICES) {
      const track = tracks[device];
      if (track) this.connection.addTrack(track, stream);
      const channel =
        this.channelOf(device) ??
        this.connection.addTransceiver(KINDS[device], { streams: [stream] });
      channel.direction = 'sendrecv';
      // Apps of 0.1.0 play only tracks that name their stream. Phones lack the method.
      if (!track && 'setStreams' in channel.sender) channel.sender.setStreams(stream);
    }
  }

  private channelOf(device: keyof Devices) {
    return this.connection
      .getTransceivers()
      .find(({ sender, receiver }) => (sender.track ?? receiver.track).kind === KINDS[device]);
  }

  private async replaceTracks() {
    const { media } = this.options;
    for (const device of DEVICES) {
      const sender = this.channelOf(device)?.sender;
      const track = (media.devices[device] && media.tracks[device]) || null;
      if (sender && sender.track !== track) await sender.replaceTrack(track);
    }
  }

  private inTurn(step: () => Promise<void> | void) {
    this.steps = this.steps.then(step).catch(() => this.setState('failed'));
  }

  private setState(state: LinkState) {
    clearTimeout(this.timeout);
    this.state = state;
    this.options.onChange();
  }
}
