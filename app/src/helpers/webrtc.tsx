import { lazy, Suspense } from 'react';
import type { ReactNode } from 'react';
import { NativeModules, StyleSheet } from 'react-native';
import type {
  MediaStream as NativeStream,
  MediaStreamTrack as NativeTrack,
} from 'react-native-webrtc';

/** Expo Go lacks the native module, and the library throws on import without it. */
export const hasWebRtc = Boolean(NativeModules.WebRTCModule);

/** Makes `RTCPeerConnection` and `navigator.mediaDevices` exist, as they do in a browser. */
export async function prepareWebRtc() {
  (await import('react-native-webrtc')).registerGlobals();
}

const asNative = (stream: MediaStream) => stream as unknown as NativeStream;

/** Frees a stream, and leaves its tracks alone. */
export const releaseStream = (stream: MediaStream) => asNative(stream).release(false);

/** Lets go of a camera or microphone. */
export function releaseTrack(track: MediaStreamTrack) {
  track.stop();
  (track as unknown as NativeTrack).release();
}

const RTCView = lazy(async () => ({ default: (await import('react-native-webrtc')).RTCView }));

interface Props {
  stream: MediaStream;
  /** One's own picture is mirrored. */
  isOwn: boolean;
}

/** Fills its parent with a stream's picture. */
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

/** Plays a stream's sound. A phone does that by itself. */
export const StreamSound = (_: Pick<Props, 'stream'>): ReactNode => null;
