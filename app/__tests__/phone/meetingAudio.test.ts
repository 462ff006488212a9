import { waitFor } from '@testing-library/react-native';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { service } from 'react-native-background-actions';
import { sound } from 'react-native-incall-manager';
import { OwnMedia } from '../../src/screens/Meeting/OwnMedia';
import { onAndroid } from '../support/platforms';

jest.mock('../../src/helpers/webrtc', () => ({
  prepareWebRtc: async () => undefined,
  releaseStream: () => undefined,
  releaseTrack: (track) => (track.isReleased = true),
}));

let media;
let given;

/** Opens the devices of a phone that allows only these kinds. */
function open(...kinds) {
  given = [];
  async function getUserMedia(constraints) {
    const [kind] = Object.keys(constraints);
    if (!kinds.includes(kind)) throw new Error('Not allowed');
    const track = { kind };
    given.push(track);
    return { getTracks: () => [track] };
  }
  globalThis.navigator = { mediaDevices: { getUserMedia } };
  globalThis.MediaStream = class {
    addTrack() {}
    removeTrack() {}
  };
  media = new OwnMedia(() => undefined);
  return media.open();
}

beforeEach(() => {
  AppState.currentState = 'active';
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
});

afterEach(async () => {
  media.close();
  await waitFor(() => expect([sound.output, service.types]).toEqual(['earpiece', null]));
});

test('a meeting plays through the loudspeaker until it is left', async () => {
  await open('audio', 'video');
  expect(sound.output).toBe('loudspeaker');
});

test('leaving while the phone still asks for permission starts nothing', async () => {
  const opening = open('audio');
  media.close();
  await opening;
  expect([sound.output, service.types]).toEqual(['earpiece', null]);
});

test('a refused device is off, and a camera that comes after it was switched off is released', async () => {
  await open('video');
  expect([media.devices, media.lacks]).toEqual([{ camera: true, mic: false }, ['mic']]);
  media.set('camera', false);
  media.set('camera', true);
  await Promise.resolve();
  media.set('camera', false);
  await waitFor(() => expect(given.map(({ isReleased }) => isReleased)).toEqual([true, true]));
});

onAndroid(() => {
  test('a service keeps the microphone alive, and a headset is asked for', async () => {
    await open('audio', 'video');
    expect(service.types).toEqual(['microphone']);
    expect(PermissionsAndroid.request).toHaveBeenCalledWith('android.permission.BLUETOOTH_CONNECT');
  });

  test('someone who refused the microphone keeps listening, once the app is back in front', async () => {
    AppState.currentState = 'background';
    await open('video');
    expect(service.types).toBeNull();
    AppState.currentState = 'active';
    AppState.addEventListener.mock.lastCall[1]('active');
    expect(service.types).toEqual(['mediaPlayback']);
  });
});
