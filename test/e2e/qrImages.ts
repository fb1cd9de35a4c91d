import { readFileSync } from 'node:fs';
import {
  prepareZXingModule,
  readBarcodes,
  writeBarcode,
} from 'zxing-wasm/full';
import {
  getControl,
  press,
  pressAndChooseFiles,
  typeText,
  waitForText,
} from './browser';

// Without `wasmBinary`, the library downloads its module from a CDN.
prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(
      require.resolve('zxing-wasm/full/zxing_full.wasm'),
    ),
  },
});

export async function decodeQrImage(png) {
  const [barcode] = await readBarcodes(new Uint8Array(png), {
    formats: ['QRCode'],
  });
  return barcode?.text;
}

export async function createQrImage(text) {
  const { image } = await writeBarcode(text, { format: 'QRCode', scale: 4 });
  return Buffer.from(await image.arrayBuffer());
}

/** Returns `png` scaled to `width` pixels across. */
export async function resizeImage(page, png, width) {
  const resizePage = await page.context().browser().newPage();
  await resizePage.setContent(
    `<img width="${width}" src="data:image/png;base64,${png.toString('base64')}">`,
  );
  const resizedPng = await resizePage.locator('img').screenshot();
  await resizePage.close();
  return resizedPng;
}

export function scanImage(page, png) {
  return pressAndChooseFiles(page, 'Choose QR image', {
    name: 'code.png',
    mimeType: 'image/png',
    buffer: png,
  });
}

/** Fills in the open My card form, without saving it. */
export async function fillMyCard(page, { name, note, photoFile }) {
  await press(page, 'Add photo');
  await pressAndChooseFiles(page, 'Choose from library', photoFile);
  await press(page, 'Use this crop');
  await waitForText(page, 'Change photo');
  await typeText(page, 'Name', name);
  await typeText(page, 'Note', note);
}

export async function captureMyCardCode(page) {
  return getControl(page, 'QR code of my card').screenshot();
}
