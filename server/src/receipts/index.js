import { existsSync } from "node:fs";
import { join } from "node:path";
import * as z from "zod";
import { createReceiptReader } from "./reader.js";

const MODEL_FILES = ["detection.onnx", "recognition.onnx", "dictionary.txt"];

export default {
  settings: {
    OCR_MODELS_DIR: z
      .string()
      .refine(
        (folder) => MODEL_FILES.every((file) => existsSync(join(folder, file))),
        `must be a folder that holds ${MODEL_FILES.join(", ")}`,
      )
      .optional(),
    OCR_THREADS: z.coerce
      .number("must be a number from 1 to 16")
      .int()
      .min(1)
      .max(16)
      .optional(),
  },
  services: ({ OCR_MODELS_DIR, OCR_THREADS }) => ({
    receiptReader: createReceiptReader({
      modelFiles:
        OCR_MODELS_DIR && MODEL_FILES.map((file) => join(OCR_MODELS_DIR, file)),
      threads: OCR_THREADS,
    }),
  }),
};
