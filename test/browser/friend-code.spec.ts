import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { launchOptions } from '../support/chromium';
import { writeQrVideo } from '../support/qr-video';
import { expect, expectAccessible, shown, test } from './fixtures';

// Chromium reads the file anew each time the camera starts.
const VIDEO = join(tmpdir(), `debei-camera-${process.pid}.y4m`);

test.use({
  launchOptions: {
    ...launchOptions,
    args: [
      ...launchOptions.args,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${VIDEO}`,
      '--deny-permission-prompts',
    ],
  },
});
test.afterAll(() => rm(VIDEO, { force: true }));

test('two members become friends by QR code, after a refused camera and a foreign code', async ({
  server,
  open,
}) => {
  const mara = await server.member('Mara', { username: 'mara.k' });
  const hers = await open('/friends', { as: mara });
  await hers.getByRole('button', { name: 'QR code' }).click();
  await expect(hers.getByRole('img', { name: 'QR code of @mara.k' })).toBeVisible();
  await expectAccessible(hers);

  await writeQrVideo(VIDEO, 'https://example.org/u/mara.k');
  const his = await open('/friends/code?side=scan', { as: await server.member('Jonas') });
  await his.getByRole('button', { name: 'Continue', exact: true }).click();
  await expect(shown(his, 'No access to the camera')).toBeVisible();
  await his.context().grantPermissions(['camera']);
  await his.getByRole('button', { name: 'Retry' }).click();
  await expect(shown(his, 'That’s not a Debei friend code')).toBeVisible();
  await expectAccessible(his);

  await his.getByRole('radio', { name: 'My code' }).click();
  const { url } = await mara.get('/friends/code');
  await rm(VIDEO);
  await writeQrVideo(VIDEO, url);
  await his.getByRole('radio', { name: 'Scan' }).click();
  await his.getByRole('button', { name: 'Add friend', exact: true }).click();
  await expect(shown(his, 'Request sent')).toBeVisible();

  // She answers without putting her code away, and a phone's own camera opens the same link.
  await hers.getByRole('button', { name: 'Accept Jonas' }).click();
  await his.goto(url);
  await expect(his.getByRole('button', { name: 'Remove friend' })).toBeVisible();
  await expectAccessible(his);
});
