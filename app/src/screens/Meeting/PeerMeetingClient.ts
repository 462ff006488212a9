import { SEAT_RENEWAL_MS } from '@groupware/core/meetings';
import type { Devices, IceServer, Seat } from '@groupware/core/meetings';
import { randomUUID } from 'expo-crypto';
import { useConnection } from '../../api/connection';
import { socket } from '../../api/socket';
import { t } from '../../i18n';
import type { MeetingClient, Participant } from './MeetingClient';
import { OwnMedia } from './OwnMedia';
import { PeerLink } from './PeerLink';

/** Plain WebRTC from everyone to everyone, signalled over the app's own socket. */
export class PeerMeetingClient implements MeetingClient {
  private readonly clientId = randomUUID();
  private readonly media = new OwnMedia();
  private readonly links = new Map<string, PeerLink>();
  private seats: Seat[] = [];
  /** Set while this socket has a seat. */
  private joined?: { seatId: string; iceServers: IceServer[] };
  private cleanUps: (() => void)[] = [];
  private hasLeft = false;
  private participantsListener?: (participants: Participant[]) => void;
  private endedListener?: (reason: string) => void;

  async join(roomId: string) {
    await this.media.open();
    if (this.hasLeft) return;
    const { clientId } = this;
    let resume = false;
    const takeSeat = () =>
      socket.send('meeting.join', { ...this.media.devices, clientId, roomId, resume });
    if (!takeSeat() && !useConnection.getState().online) return this.end(t('common.offline'));

    const renewal = setInterval(() => this.setDevices({}), SEAT_RENEWAL_MS);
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
    this.setDevices({ camera });
  }

  setMic(mic: boolean) {
    this.setDevices({ mic });
  }

  onParticipants(listener: (participants: Participant[]) => void) {
    this.participantsListener = listener;
  }

  onEnded(listener: (reason: string) => void) {
    this.endedListener = listener;
  }

  private get isUnderWay() {
    return this.cleanUps.length > 0;
  }

  private setDevices(changes: Partial<Devices>) {
    this.media.set(changes);
    if (!this.isUnderWay) return;
    socket.send('meeting.update', this.media.devices);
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
        ownStream: this.media.stream,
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
    const { devices, stream, lacks } = this.media;
    const me: Participant = {
      ...devices,
      id: this.clientId,
      name: t('meetings.you'),
      isMe: true,
      state: this.joined ? 'connected' : 'connecting',
      stream,
      lacks,
    };
    const others = this.seats.map((seat): Participant => {
      const link = this.links.get(seat.id);
      return { ...seat, isMe: false, state: link?.state ?? 'connecting', stream: link?.stream };
    });
    this.participantsListener?.([me, ...others]);
  }
}
