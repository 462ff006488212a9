import { connectedTeam, groupOf } from '../server/test/chat/talk';
import { button, expect, scene, test, text } from './support';

const CAMERA = { permissions: ['camera', 'microphone'] };

const tile = (page, name) => page.getByRole('group', { name });
const toggle = (page, name) => page.getByRole('switch', { name });

async function expectMovingPicture(page, name) {
  const frames = () =>
    tile(page, name)
      .locator('video')
      .evaluate((video) => video.getVideoPlaybackQuality().totalVideoFrames);
  const before = await frames();
  await expect.poll(frames).toBeGreaterThan(before + 5);
}

/** Runs in the page, and keeps every connection and captured track. */
function watchMedia() {
  Object.assign(window, { connections: [], captured: [] });
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(options) {
      super(options);
      window.connections.push(this);
    }
  };
  const capture = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const stream = await capture(constraints);
    window.captured.push(...stream.getTracks());
    return stream;
  };
}

const openDevices = (page) =>
  page.evaluate(() => window.captured.filter((t) => t.readyState === 'live').map((t) => t.kind));

/** The sound packets and video frames that have reached a page. */
const packets = (page) =>
  page.evaluate(async () => {
    const received = { audio: 0, video: 0 };
    for (const connection of window.connections)
      for (const report of (await connection.getStats()).values())
        if (report.type === 'inbound-rtp')
          received[report.kind] += report.framesReceived ?? report.packetsReceived;
    return received;
  });

async function expectFlowing(page, kind) {
  const before = (await packets(page))[kind];
  await expect.poll(async () => (await packets(page))[kind]).toBeGreaterThan(before + 5);
}

async function expectPlaying(page) {
  const playedFor = () => page.locator('audio').evaluate((audio) => audio.currentTime);
  const before = await playedFor();
  await expect.poll(playedFor).toBeGreaterThan(before);
}

test('two pages see each other, and each other’s toggles', async ({ server, phone }) => {
  const [ada, ben] = await connectedTeam(server, 'Ben Okafor');
  const path = `/rooms/${(await groupOf(ada, ben)).id}`;
  const [a, b] = [await phone(ada, path, CAMERA), await phone(ben, path, CAMERA)];
  await button(a, 'Start meeting').click();
  await expectMovingPicture(a, 'You');
  await scene(a, 'meeting-preview');
  await button(a, 'Join meeting').click();

  await expect(text(b, 'Ada Admin started a meeting')).toBeVisible();
  await expect(text(b, 'In the meeting: Ada Admin')).toBeVisible();
  await scene(b, 'meeting-line');
  await button(b, 'Join').click();
  await toggle(b, 'Microphone').click();
  await button(b, 'Join meeting').click();
  await expectMovingPicture(a, 'Ben Okafor');
  await expectMovingPicture(b, 'Ada Admin');
  await expect(tile(a, 'Ben Okafor')).toContainText('Muted');
  await scene(a, 'meeting-call');

  await toggle(b, 'Microphone').click();
  await toggle(a, 'Camera').click();
  await expect(tile(a, 'Ben Okafor')).not.toContainText('Muted');
  await expect(tile(b, 'Ada Admin')).toContainText('Camera off');
  await scene(b, 'meeting-camera-off');

  await toggle(a, 'Camera').click();
  await server.restart();
  await expect(tile(b, 'Ada Admin')).not.toContainText(/Connecting|Camera off/);
  await expectMovingPicture(b, 'Ada Admin');

  await button(a, 'Leave meeting').click();
  await expect(text(a, 'Ada Admin started a meeting')).toHaveCount(1);
  await expect(text(b, 'Waiting for others to join.')).toBeVisible();
  await button(b, 'Leave meeting').click();
  await expect(text(a, 'Meeting ended')).toBeVisible();
  await expect(button(a, 'Join')).toHaveCount(0);
});

test('a call shows on every screen, and nothing leaves a device that says off', async ({
  server,
  phone,
}) => {
  const [ada, ben] = await connectedTeam(server, 'Ben Okafor');
  const room = await groupOf(ada, ben);
  await ben.post('/rooms', { name: 'Lunch', memberIds: [ada.id] });
  const path = `/rooms/${room.id}/meeting`;
  const [a, b] = [await phone(ada, '/', CAMERA), await phone(ben, '/', CAMERA)];
  for (const page of [a, b]) {
    await page.addInitScript(watchMedia);
    await page.goto(`${server.url}/app${path}`);
    await expectMovingPicture(page, 'You');
  }
  await button(b, 'Join meeting').click();
  await toggle(a, 'Camera').click();
  await toggle(a, 'Microphone').click();
  await button(a, 'Join meeting').click();
  await expectMovingPicture(a, 'Ben Okafor');
  expect(await packets(b)).toEqual({ audio: 0, video: 0 });
  expect(await openDevices(a)).toEqual(['audio']);

  await toggle(a, 'Microphone').click();
  await expectFlowing(b, 'audio');
  await expectPlaying(b);
  await toggle(a, 'Camera').click();
  await expectMovingPicture(b, 'Ada Admin');

  await button(a, 'Back').click();
  const bar = a.getByRole('button', { name: /^Back to the meeting/ });
  await expect(bar).toContainText(/Camera on.*Mic on/);
  await scene(a, 'meeting-bar');
  await expectFlowing(b, 'video');
  await expectPlaying(a);
  await text(a, 'Lunch').click();
  await expect(bar).toBeVisible();
  await button(a, 'Start meeting').click();
  await expect(button(a, 'Leave the other meeting')).toBeVisible();
  await expect(a.getByRole('switch')).toHaveCount(0);
  await scene(a, 'meeting-elsewhere');
  await bar.click();

  await toggle(a, 'Camera').click();
  await toggle(a, 'Microphone').click();
  await expect(tile(b, 'Ada Admin')).toContainText(/Camera off.*Muted/);
  expect(await openDevices(a)).toEqual(['audio']);
  // Ben's picture is the clock: what was on its way has arrived, and then no more does.
  await expectMovingPicture(a, 'Ben Okafor');
  const before = await packets(b);
  await expectMovingPicture(a, 'Ben Okafor');
  expect(await packets(b)).toEqual(before);

  await button(a, 'Leave meeting').click();
  await expect.poll(() => openDevices(a)).toEqual([]);
  await expect(bar).toHaveCount(0);
});

test('refused devices show as off, before and after joining', async ({ server, phone }) => {
  const [ada, ben] = await connectedTeam(server, 'Ben Okafor');
  const a = await phone(ada, `/rooms/${(await groupOf(ada, ben)).id}`);
  await a.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
  const switchedOff = a.getByRole('switch', { checked: false });
  await button(a, 'Start meeting').click();
  await expect(switchedOff).toHaveCount(2);
  await scene(a, 'meeting-refused');
  await button(a, 'Join meeting').click();
  await expect(button(a, 'Leave meeting')).toBeVisible();
  await toggle(a, 'Camera').click();
  await expect(a.getByText(/cannot be used/)).toHaveCount(2);
  await expect(switchedOff).toHaveCount(2);
});

test('a peer that never answers shows "Could not connect"', async ({ server, phone }) => {
  const [ada, ben] = await connectedTeam(server, 'Ben Okafor');
  const room = await groupOf(ada, ben);
  ben.socket.emitEvent('meeting.join', { clientId: 'c', roomId: room.id, camera: true, mic: true });
  const a = await phone(ada, `/rooms/${room.id}/meeting`, CAMERA);
  await a.clock.install();
  await button(a, 'Join meeting').click();
  await expect(tile(a, 'Ben Okafor')).toContainText('Connecting…');
  await a.clock.fastForward(15_000);
  await expect(tile(a, 'Ben Okafor')).toContainText('Could not connect');
});
