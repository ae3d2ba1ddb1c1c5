import { RECEIPT_MAX_BYTES, RECEIPT_REFUSALS } from "@morselway/rules/receipts";
import { Refusal } from "../errors.js";

const limits = {
  files: 1,
  fileSize: RECEIPT_MAX_BYTES,
  fields: 30,
  fieldSize: 16_384,
};

/** Makes a multipart form the request's body: its file as a Buffer, a repeated field as a list. */
export const readForm = async (request) => {
  const fields = new Map();
  try {
    for await (const part of request.parts({ limits })) {
      const value = part.type === "file" ? await part.toBuffer() : part.value;
      const earlier = fields.get(part.fieldname);
      fields.set(part.fieldname, earlier ? [earlier, value].flat() : value);
    }
  } catch (error) {
    throw error.code === "FST_REQ_FILE_TOO_LARGE"
      ? new Refusal(
          413,
          "receipt_too_large",
          RECEIPT_REFUSALS.receipt_too_large,
        )
      : new Refusal(
          400,
          "bad_upload",
          "The upload must be a whole form with one photo. Try again.",
        );
  }
  request.body = Object.fromEntries(fields);
};
