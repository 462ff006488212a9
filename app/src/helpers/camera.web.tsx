// expo-camera leaves the microphone open after asking, and a camera too if its view goes early.
import { useEffect, useEffectEvent, useState } from 'react';
import type * as native from './camera';
import { StreamView } from './webrtc';

async function capture(constraints: MediaStreamConstraints) {
  try {
    return await navigator.mediaDevices.getUserMedia(constraints);
  } catch {
    return undefined;
  }
}

const stop = (stream?: MediaStream) => stream?.getTracks().forEach((track) => track.stop());

export const mayUse: typeof native.mayUse = async (device) => {
  const stream = await capture(device === 'camera' ? { video: true } : { audio: true });
  stop(stream);
  return stream !== undefined;
};

export const Mirror: typeof native.Mirror = ({ onError }) => {
  const [stream, setStream] = useState<MediaStream>();
  const fail = useEffectEvent(onError);
  useEffect(() => {
    const opening = capture({ video: { facingMode: 'user' } });
    void opening.then((opened) => (opened ? setStream(opened) : fail()));
    return () => void opening.then(stop);
  }, []);
  return <>{stream && <StreamView stream={stream} isOwn />}</>;
};
