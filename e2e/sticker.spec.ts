import type {Page} from '@playwright/test';
import jsQR from 'jsqr';
import {captureSharedFile} from './support/device';
import {expect, test} from './support/fixtures';
import {stubResponse} from './support/stubResponse';

const PRINTER_WIDTH_DOTS = 384;

/** Scales `png` to the printer's width and drops its greys, as a thermal printer does. */
function rasterizeForPrinter(page: Page, png: Buffer) {
  return page.evaluate(
    async ({base64, width}) => {
      const blob = await (await fetch(`data:image/png;base64,${base64}`)).blob();
      const bitmap = await createImageBitmap(blob, {resizeWidth: width, resizeQuality: 'high'});
      const context = new OffscreenCanvas(width, bitmap.height).getContext('2d');
      context?.drawImage(bitmap, 0, 0);
      const channels = context?.getImageData(0, 0, width, bitmap.height).data ?? [];
      return {
        height: bitmap.height,
        channels: Array.from(channels, value => (value < 128 ? 0 : 255)),
      };
    },
    {base64: png.toString('base64'), width: PRINTER_WIDTH_DOTS},
  );
}

test('the QR of the exported sticker decodes at 384 px wide', async ({app, parcel}) => {
  await app.goto(`/parcels/${parcel.id}/sticker`);

  const {contents} = await captureSharedFile(app, () =>
    app.getByRole('button', {name: 'Print or share'}).click(),
  );

  const {channels, height} = await rasterizeForPrinter(app, contents);
  const qrCode = jsQR(Uint8ClampedArray.from(channels), PRINTER_WIDTH_DOTS, height);
  expect(qrCode?.data).toBe(parcel.publicUrl);
});

test('with the widest values, no text on the sticker overlaps another or leaves the frame', async ({
  app,
  api,
  server,
}) => {
  const parcel = await api.registerParcel({destinationCity: 'M'.repeat(40)});
  const code = 'WWW-WWWW';
  const publicUrl = `https://kabidhi.example/p/${code}`;
  await stubResponse(app, server, `/parcels/${parcel.id}`, {...parcel, code, publicUrl});
  await stubResponse(app, server, '/me', {...(await api.get('/me')), handle: 'w'.repeat(30)});
  await app.goto(`/parcels/${parcel.id}/sticker`);
  const texts = app.getByRole('img', {name: 'Sticker'}).locator('text');
  await expect(texts).toHaveCount(8);

  const misplacedTexts = await texts.evaluateAll(async (elements: SVGTextElement[]) => {
    await document.fonts.ready;
    const boxes = elements.map(element => element.getBBox());
    const isOverlapping = (a: DOMRect, b: DOMRect) =>
      a !== b &&
      a.x < b.x + b.width &&
      b.x < a.x + a.width &&
      a.y < b.y + b.height &&
      b.y < a.y + a.height;
    return boxes.flatMap((box, index) =>
      box.x < 5 || box.x + box.width > 379 || boxes.some(other => isOverlapping(box, other))
        ? [elements[index]?.textContent]
        : [],
    );
  });

  expect(misplacedTexts).toEqual([]);
});

test('leaving a handover that began on the sticker returns to the parcel', async ({
  app,
  parcel,
}) => {
  await app.goto(`/parcels/${parcel.id}/sticker?isNew=true`);
  await app.getByRole('button', {name: 'Hand to carrier'}).click();
  await expect(app).toHaveURL(`/parcels/${parcel.id}/handover/pickup`);

  await app.getByRole('button', {name: 'Close'}).click();

  await expect(app).toHaveURL(`/parcels/${parcel.id}`);
});
