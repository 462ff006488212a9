import type { IceServer, PeerSignal } from '@groupware/core/meetings';
import { SECOND } from '@groupware/core/time';
import type { LinkState } from './MeetingClient';

const CONNECT_TIMEOUT_MS = 15 * SECOND;

type Signal = Omit<PeerSignal, 'to'>;

interface Options {
  iceServers: IceServer[];
  ownStream: MediaStream | undefined;
  /** Of each two participants, exactly one makes the offer. */
  offers: boolean;
  send: (signal: Signal) => void;
  onChange: () => void;
}

/** The WebRTC connection to one other participant. */
export class PeerLink {
  state: LinkState = 'connecting';
  stream?: MediaStream;
  private readonly connection: RTCPeerConnection;
  private readonly timeout = setTimeout(() => this.setState('failed'), CONNECT_TIMEOUT_MS);
  /** Handshake steps run in turn: a candidate is refused before its description is set. */
  private steps: Promise<void> = Promise.resolve();

  constructor(private readonly options: Options) {
    const { iceServers, ownStream, offers, send } = options;
    const connection = (this.connection = new RTCPeerConnection({ iceServers }));
    ownStream?.getTracks().forEach((track) => connection.addTrack(track, ownStream));
    connection.ontrack = ({ streams }) => void (this.stream = streams[0]);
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

  close() {
    clearTimeout(this.timeout);
    this.connection.close();
  }

  private async describe(type: 'offer' | 'answer') {
    const { connection } = this;
    // Someone with no camera or microphone still wants to see and hear.
    const { sdp = '' } = await (type === 'offer'
      ? connection.createOffer({ offerToReceiveAudio: true, offerToReceiveVideo: true })
      : connection.createAnswer());
    await connection.setLocalDescription({ type, sdp });
    this.options.send({ description: { type, sdp } });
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
