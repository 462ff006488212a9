import { useEffect } from 'react';
import { StreamSound } from '../../helpers/webrtc';
import { useCall } from '../../stores/call';
import { leaveCall } from './callControls';

/** Plays the others' voices on every screen, and hangs up on signing out. */
export function MeetingBackground() {
  const others = useCall(({ call }) => call?.others);
  useEffect(() => leaveCall, []);
  return others?.map(({ id, stream }) => stream && <StreamSound key={id} stream={stream} />);
}
