import assert from "node:assert/strict";
import { test } from "node:test";
import { RECEIPT_MAX_BYTES } from "@morselway/rules/receipts";
import fc from "fast-check";
import sharp from "sharp";
import { Refusal } from "../../src/errors.js";
import { cleanReceiptImage } from "../../src/receipts/image.js";
import { SEEDED } from "./till.js";

const blank = (width, height, background = "white") =>
  sharp({ create: { width, height, channels: 4, background } });

const upright = await blank(40, 80)
  .composite([
    {
      input: await blank(20, 20, "black").png().toBuffer(),
      gravity: "northwest",
    },
  ])
  .png()
  .toBuffer();

const topLeftShade = async (jpeg) =>
  (await sharp(jpeg).greyscale().raw().toBuffer())[0];

for (const [orientation, storedTurn] of [
  [1, 0],
  [3, 180],
  [6, 270],
  [8, 90],
])
  test(`a photo with EXIF orientation ${orientation} is kept upright, without its metadata`, async () => {
    const photo = await sharp(upright)
      .rotate(storedTurn)
      .withExif({ IFD3: { GPSLatitudeRef: "N" } })
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();
    const kept = await cleanReceiptImage(photo);

    const { width, height, exif } = await sharp(kept).metadata();
    assert.deepEqual([width, height, exif], [40, 80, undefined]);
    assert.ok((await topLeftShade(kept)) < 20);
  });

test("PNG and WebP become JPEG, on white where they were see-through", async () => {
  for (const format of ["png", "webp"]) {
    const kept = await cleanReceiptImage(
      await blank(30, 4800, "#0000").toFormat(format).toBuffer(),
    );
    const { format: keptAs, height } = await sharp(kept).metadata();
    assert.deepEqual(
      [keptAs, height, await topLeftShade(kept)],
      ["jpeg", 2400, 255],
    );
  }
});

test("other kinds of file are refused", async () => {
  for (const upload of [
    await sharp(upright).gif().toBuffer(),
    await sharp(upright).tiff().toBuffer(),
    Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ),
    Buffer.from("%PDF-1.7"),
    Buffer.alloc(0),
  ])
    await assert.rejects(cleanReceiptImage(upload), {
      status: 415,
      message: /JPEG, PNG or WebP/,
    });
});

test("a photo past a limit is refused with that limit", async () => {
  await assert.rejects(
    cleanReceiptImage(Buffer.concat([upright], RECEIPT_MAX_BYTES + 1)),
    { status: 413, message: /15 MB/ },
  );

  const huge = await sharp(upright).jpeg().toBuffer();
  const frameHeader = huge.indexOf("ffc0", "hex");
  huge.writeUInt16BE(9000, frameHeader + 5);
  huge.writeUInt16BE(9000, frameHeader + 7);
  await assert.rejects(cleanReceiptImage(huge), {
    status: 413,
    message: /64 megapixels/,
  });
});

test("a file that only begins like a photo is refused", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.nat(Math.floor(upright.length / 2)),
      fc.uint8Array(),
      (length, rest) =>
        assert.rejects(
          cleanReceiptImage(Buffer.concat([upright.subarray(0, length), rest])),
          Refusal,
        ),
    ),
    SEEDED,
  );
});
