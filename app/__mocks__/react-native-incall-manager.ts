/** Where a call's sound comes out with no headset. WebRTC alone uses the earpiece. */
export const sound = { output: 'earpiece' };

export default {
  start: ({ media }) => void (sound.output = media === 'video' ? 'loudspeaker' : 'earpiece'),
  stop: () => void (sound.output = 'earpiece'),
};
