import { SEAT_RENEWAL_MS } from '@groupware/core/meetings';
import type { IceServer, Seat } from '@groupware/core/meetings';
import { randomUUID } from 'expo-crypto';
import { useConnection } from '../../api/connection';
import { socket } from '../../api/socket';
import { t } from '../../i18n';
import type { Participant } from '../../stores/call';
import type { MeetingClient, ParticipantsListener } from './MeetingClient';
import { OwnMedia } from './OwnMedia';
import { PeerLink } from './PeerLink';

/** Plain WebRTC from everyone to everyone, signalled over the app's own socket. */
export class PeerMeetingClient implements MeetingClient {
  private readonly clientId = randomUUID();
  private readonly media = new OwnMedia(() => this.followDevices());
  private readonly links = new Map<string, PeerLink>();
  private seats: Seat[] = [];
  /** Set while this socket has a seat. */
  private joined?: { seatId: string; iceServers: IceServer[] };
  private cleanUps: (() => void)[] = [];
  private hasLeft = false;
  private participantsListener?: ParticipantsListener;
  private endedListener?: (reason: string) => void;

  async join(roomId: string) {
    this.report();
    await this.media.open();
    if (this.hasLeft) return;
    const { clientId } = this;
    let resume = false;
    const takeSeat = () =>
      socket.send('meeting.join', { ...this.media.devices, clientId, roomId, resume });
    if (!takeSeat() && !useConnection.getState().online) return this.end(t('common.offline'));

    const renewal = setInterval(() => this.followDevices(), SEAT_RENEWAL_MS);
    this.cleanUps = [
      () => clearInterval(renewal),
      socket.on('meeting.joined', (joined) => {
        if (joined.clientId !== clientId) return;
        this.joined = joined;
        resume = true;
      }),
      socket.on('meeting.seats', (meeting) => {
        if (meeting.roomId === roomId) this.followSeats(meeting.seats);
      }),
      socket.on('meeting.signal', (signal) => {
        if (signal.to === this.joined?.seatId) this.links.get(signal.from)?.receive(signal);
      }),
      socket.on('error', (error) => {
        if (error.clientId === clientId) this.end(error.message);
      }),
      // The server frees the seat of a socket that drops.
      socket.on('close', () => {
        this.joined = undefined;
        this.closeLinks();
        this.report();
      }),
      socket.on('open', takeSeat),
    ];
    this.report();
  }

  leave() {
    if (this.isUnderWay) socket.send('meeting.leave', {});
    this.hangUp();
  }

  setCamera(camera: boolean) {
    this.media.set('camera', camera);
  }

  setMic(mic: boolean) {
    this.media.set('mic', mic);
  }

  onParticipants(listener: ParticipantsListener) {
    this.participantsListener = listener;
  }

  onEnded(listener: (reason: string) => void) {
    this.endedListener = listener;
  }

  private get isUnderWay() {
    return this.cleanUps.length > 0;
  }

  private followDevices() {
    for (const link of this.links.values()) link.followDevices();
    if (this.isUnderWay) socket.send('meeting.update', this.media.devices);
    this.report();
  }

  private followSeats(seats: Seat[]) {
    if (!this.joined) return;
    const { seatId, iceServers } = this.joined;
    if (!seats.some(({ id }) => id === seatId)) return this.end(t('meetings.seatLost'));
    this.seats = seats.filter(({ id }) => id !== seatId);
    this.closeLinks(this.seats);
    for (const { id } of this.seats) {
      if (this.links.has(id)) continue;
      const link = new PeerLink({
        iceServers,
        media: this.media,
        offers: seatId > id,
        send: (signal) => socket.send('meeting.signal', { ...signal, to: id }),
        onChange: () => this.report(),
      });
      this.links.set(id, link);
    }
    this.report();
  }

  private closeLinks(except: Seat[] = []) {
    for (const [seatId, link] of this.links) {
      if (except.some(({ id }) => id === seatId)) continue;
      link.close();
      this.links.delete(seatId);
    }
  }

  private hangUp() {
    this.hasLeft = true;
    for (const cleanUp of this.cleanUps.splice(0)) cleanUp();
    this.closeLinks();
    this.media.close();
  }

  private end(reason: string) {
    this.hangUp();
    this.endedListener?.(reason);
  }

  private report() {
    if (this.hasLeft) return;
    const { devices, stream, tracks, lacks } = this.media;
    const me: Participant = {
      ...devices,
      id: this.clientId,
      name: t('meetings.you'),
      isMe: true,
      state: this.joined ? 'connected' : 'connecting',
      stream: tracks.camera && stream,
      lacks,
    };
    const others = this.seats.map((seat): Participant => {
      const link = this.links.get(seat.id);
      const state = link?.state ?? 'connecting';
      return {
        ...seat,
        isMe: false,
        state,
        stream: state === 'connected' ? link?.stream : undefined,
      };
    });
    this.participantsListener?.(me, others);
  }
}
