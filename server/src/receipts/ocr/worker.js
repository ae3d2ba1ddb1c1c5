import sharp from "sharp";
import { loadModels } from "./models.js";
import { readText } from "./readText.js";

// Each photo is seen once, so a cache would only hold on to memory.
sharp.cache(false);

let models;

process.on("message", async ({ jpeg, options }) => {
  try {
    models ??= await loadModels(options);
    process.send({ reading: await readText(models, jpeg) });
  } catch (error) {
    process.send({ failure: error.message });
  }
});

process.on("disconnect", () => process.exit());
