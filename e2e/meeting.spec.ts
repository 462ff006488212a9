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

test('two pages see each other, and each other’s toggles', async ({ server, phone }) => {
  const [ada, ben] = await connectedTeam(server, 'Ben Okafor');
  const path = `/rooms/${(await groupOf(ada, ben)).id}`;
  const [a, b] = [await phone(ada, path, CAMERA), await phone(ben, path, CAMERA)];
  await button(a, 'Start meeting').click();
  await expectMovingPicture(a, 'You');
  await scene(a, 'meeting-preview');
  await button(a, 'Join meeting').click();

  await expect(text(b, 'Ada Admin started a meeting')).toBeVisible();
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
  const ownTracks = tile(a, 'You')
    .locator('video')
    .evaluate(({ srcObject }) => srcObject.getTracks().map((t) => `${t.kind} ${t.enabled}`));
  expect((await ownTracks).sort()).toEqual(['audio true', 'video false']);
  await scene(b, 'meeting-camera-off');

  await toggle(a, 'Camera').click();
  await server.restart();
  await expect(tile(b, 'Ada Admin')).not.toContainText(/Connecting|Camera off/);
  await expectMovingPicture(b, 'Ada Admin');

  await button(a, 'Leave meeting').click();
  await expect(text(a, 'Ada Admin started a meeting')).toHaveCount(1);
  await expect(text(b, 'Waiting for others to join.')).toBeVisible();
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
