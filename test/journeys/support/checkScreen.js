import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";
import sharp from "sharp";

const HEIGHT = 844;
const GAP = 12;
const LOOKS = [
  { width: 390, height: HEIGHT, colorScheme: "light" },
  { width: 390, height: HEIGHT, colorScheme: "dark" },
  { width: 320, height: 640, colorScheme: "light" },
  { width: 820, height: HEIGHT, colorScheme: "dark" },
];

const saveLooks = async (page, folder, name) => {
  const viewport = page.viewportSize();
  const wasDark = await page.evaluate(
    "matchMedia('(prefers-color-scheme: dark)').matches",
  );
  const shots = [];
  let left = 0;
  for (const { colorScheme, ...size } of LOOKS) {
    await page.setViewportSize(size);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(700);
    shots.push({
      input: await page.screenshot({ scale: "css" }),
      left,
      top: 0,
    });
    left += size.width + GAP;
  }
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme: wasDark ? "dark" : "light" });

  await mkdir(folder, { recursive: true });
  const sheet = sharp({
    create: {
      width: left - GAP,
      height: HEIGHT,
      channels: 3,
      background: "grey",
    },
  });
  await sheet.composite(shots).toFile(join(folder, `${name}.png`));
};

// Contrast can't be judged in the middle of a fade.
const fadesEnded = () =>
  document
    .getAnimations()
    .every(
      ({ effect, playState }) =>
        playState !== "running" || effect.getTiming().iterations === Infinity,
    );

/** Fails on a serious accessibility fault. With SCREENSHOTS=folder, also saves the screen's looks. */
export const checkScreen = async (page, name) => {
  if (process.env.SCREENSHOTS)
    await saveLooks(page, process.env.SCREENSHOTS, name);

  await page.waitForFunction(fadesEnded);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  const faults = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`,
      ),
    );
  expect.soft(faults, `accessibility of ${name}`).toEqual([]);
};
