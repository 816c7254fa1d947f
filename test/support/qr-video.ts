import { writeFile } from 'node:fs/promises';
import QRCode from 'qrcode';

const SIDE = 480;
const MODULE = 8;

/** Writes a one-frame video of a QR code, which Chromium can play in place of a camera. */
export async function writeQrVideo(path: string, text: string) {
  const { modules } = QRCode.create(text);
  const margin = (SIDE - modules.size * MODULE) / 2;
  const brightness = Buffer.alloc(SIDE * SIDE, 235);
  for (let y = 0; y < modules.size * MODULE; y++) {
    for (let column = 0; column < modules.size; column++) {
      const start = (margin + y) * SIDE + margin + column * MODULE;
      if (modules.get(Math.floor(y / MODULE), column)) brightness.fill(16, start, start + MODULE);
    }
  }
  const noColour = Buffer.alloc((SIDE * SIDE) / 2, 128);
  const header = `YUV4MPEG2 W${SIDE} H${SIDE} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(path, [header, brightness, noColour]);
}
