import {
  RECEIPT_MAX_BYTES,
  RECEIPT_MAX_PIXELS,
  RECEIPT_REFUSALS,
} from "@morselway/rules/receipts";
import { Refusal } from "../errors.js";

// Enough for an editor to zoom in on the small print of a long receipt.
const LONGEST_SIDE = 2400;

// Checked first, so that no upload reaches the SVG, TIFF or HEIF decoders.
const JPEG_PNG_OR_WEBP = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

const refusal = (status, code) =>
  new Refusal(status, code, RECEIPT_REFUSALS[code]);

const refuseAsDamaged = () => {
  throw refusal(400, "receipt_damaged");
};

/** An uploaded photo as we keep it: an upright JPEG, without its position or other metadata. */
export const cleanReceiptImage = async (upload) => {
  if (upload.length > RECEIPT_MAX_BYTES)
    throw refusal(413, "receipt_too_large");
  if (!JPEG_PNG_OR_WEBP.test(upload.toString("latin1", 0, 12)))
    throw refusal(415, "receipt_wrong_type");

  const { default: sharp } = await import("sharp");
  // Its cache would keep uploads that are never seen again: about 90 MB of them.
  sharp.cache(false);
  const image = sharp(upload, { limitInputPixels: false, failOn: "error" });
  const { width, height } = await image.metadata().catch(refuseAsDamaged);
  if (width * height > RECEIPT_MAX_PIXELS)
    throw refusal(413, "receipt_too_many_pixels");

  return image
    .autoOrient()
    .resize(LONGEST_SIDE, LONGEST_SIDE, {
      fit: "inside",
      withoutEnlargement: true,
    })
    .flatten({ background: "white" })
    .jpeg({ quality: 90 })
    .toBuffer()
    .catch(refuseAsDamaged);
};
