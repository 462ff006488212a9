import { useEffect, useRef } from 'react';
import type * as native from './webrtc';

/** Browsers offer cameras on HTTPS and localhost only. */
export const hasWebRtc: typeof native.hasWebRtc = 'mediaDevices' in navigator;

export const prepareWebRtc: typeof native.prepareWebRtc = () => Promise.resolve();

export const releaseStream: typeof native.releaseStream = (stream) => {
  for (const track of stream.getTracks()) track.stop();
};

const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

export const StreamView: typeof native.StreamView = ({ stream, isOwn }) => {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (video.current) video.current.srcObject = stream;
  }, [stream]);
  const transform = isOwn ? 'scaleX(-1)' : undefined;
  return <video ref={video} autoPlay playsInline muted={isOwn} style={{ ...FILL, transform }} />;
};
