import { lazy, Suspense } from 'react';
import { NativeModules, StyleSheet } from 'react-native';
import type { MediaStream as NativeStream } from 'react-native-webrtc';

/** Expo Go lacks the native module, and the library throws on import without it. */
export const hasWebRtc = Boolean(NativeModules.WebRTCModule);

/** Makes `RTCPeerConnection` and `navigator.mediaDevices` exist, as they do in a browser. */
export async function prepareWebRtc() {
  (await import('react-native-webrtc')).registerGlobals();
}

const asNative = (stream: MediaStream) => stream as unknown as NativeStream;

export function releaseStream(stream: MediaStream) {
  for (const track of stream.getTracks()) track.stop();
  asNative(stream).release();
}

const RTCView = lazy(async () => ({ default: (await import('react-native-webrtc')).RTCView }));

interface Props {
  stream: MediaStream;
  /** One's own picture is mirrored, and one's own voice is not played. */
  isOwn: boolean;
}

/** Fills its parent with a stream's picture, and plays its sound. */
export const StreamView = ({ stream, isOwn }: Props) => (
  <Suspense>
    <RTCView
      streamURL={asNative(stream).toURL()}
      mirror={isOwn}
      objectFit="cover"
      style={StyleSheet.absoluteFill}
    />
  </Suspense>
);
