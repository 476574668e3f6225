import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { test as base } from './fixtures.js';

const [WIDTH, HEIGHT, FRAMES_A_SECOND] = [480, 960, 2];
const CODE_SIDE = 280;
const NO_COLOUR = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);

async function frameOf(picture) {
  const held = picture && {
    input: await sharp(picture)
      .resize(CODE_SIDE - 32)
      .extend({ top: 16, bottom: 16, left: 16, right: 16, background: 'white' })
      .toBuffer(),
    left: (WIDTH - CODE_SIDE) / 2,
    top: 270,
  };
  const scene = await sharp({ create: { width: WIDTH, height: HEIGHT, channels: 3, background: '#333' } })
    .composite(held ? [held] : [])
    .png()
    .toBuffer();
  return Buffer.concat([
    Buffer.from('FRAME\n'),
    await sharp(scene).extractChannel('green').raw().toBuffer(),
    NO_COLOUR,
  ]);
}

/** A Y4M video, which is plain enough to write by hand. */
async function writeFilm(file, pictures) {
  const frames = await Promise.all(pictures.map(frameOf));
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F${FRAMES_A_SECOND}:1 Ip A1:1 C420jpeg\n`;
  await writeFile(file, [header, ...frames.flatMap((frame) => Array(FRAMES_A_SECOND).fill(frame))]);
}

const filmFile = ({ project, workerIndex }) => path.join(project.outputDir, `camera-${workerIndex}.y4m`);

/** The usual fixtures, in a Chromium whose camera plays a file. */
export const test = base.extend({
  launchOptions: [
    async ({ launchOptions }, provide, worker) => {
      const args = ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${filmFile(worker)}`];
      await writeFilm(filmFile(worker), [null]);
      await provide({ ...launchOptions, args });
      await rm(filmFile(worker));
    },
    { scope: 'worker' },
  ],

  /** `await film(...pictures)` allows the camera and sets what it will see: a picture a second, null for none, in a loop. */
  async film({ context }, provide, testInfo) {
    await provide(async (...pictures) => {
      await writeFilm(filmFile(testInfo), pictures);
      await context.grantPermissions(['camera']);
    });
  },

  /** `await qrOf(holder, ticket)` is a picture of the QR code on the holder's own Ticket screen. */
  async qrOf({ otherApp }, provide) {
    await provide(async (holder, ticket) => {
      const { open, page } = await otherApp();
      await open(`/tickets/${ticket.order_id}`, { as: holder });
      return page
        .getByRole('img', { name: /^QR code/ })
        .first()
        .screenshot();
    });
  },
});
