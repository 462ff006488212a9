import { useEffect, useMemo, useRef } from 'react';
import type * as native from './webrtc';

/** Browsers offer cameras on HTTPS and localhost only. */
export const hasWebRtc: typeof native.hasWebRtc = 'mediaDevices' in navigator;

export const prepareWebRtc: typeof native.prepareWebRtc = () => Promise.resolve();

export const releaseStream: typeof native.releaseStream = () => undefined;

export const releaseTrack: typeof native.releaseTrack = (track) => track.stop();

const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

function usePlayer<Player extends HTMLMediaElement>(stream: MediaStream) {
  const player = useRef<Player>(null);
  useEffect(() => {
    if (player.current) player.current.srcObject = stream;
  }, [stream]);
  return player;
}

export const StreamView: typeof native.StreamView = ({ stream, isOwn }) => {
  const video = usePlayer<HTMLVideoElement>(stream);
  const transform = isOwn ? 'scaleX(-1)' : undefined;
  return <video ref={video} autoPlay playsInline muted style={{ ...FILL, transform }} />;
};

export const StreamSound: typeof native.StreamSound = ({ stream }) => {
  // With the video track too, it would wait for a first frame, which a camera that is off never sends.
  const sound = useMemo(() => new MediaStream(stream.getAudioTracks()), [stream]);
  return <audio ref={usePlayer<HTMLAudioElement>(sound)} autoPlay />;
};
