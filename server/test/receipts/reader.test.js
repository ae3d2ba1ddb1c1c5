import assert from "node:assert/strict";
import { after, test } from "node:test";
import { setImmediate } from "node:timers/promises";
import sharp from "sharp";
import { drawReceipt } from "../../../dev/receipts/drawReceipt.js";
import {
  fingerprintReceipt,
  isSameReceipt,
} from "../../src/receipts/fingerprint.js";
import { judgeReceipt } from "../../src/receipts/judge.js";
import { createReceiptReader } from "../../src/receipts/reader.js";

const venue = { name: "Casa Verde", address: "4 Mill Road", country: "IE" };
const photo = await drawReceipt({
  venue,
  date: "2027-04-08",
  time: "19:42",
  number: 1041,
  items: [{ name: "Lemon tart", price: 6.5 }],
});

const reader = createReceiptReader();
after(() => reader.close());

const turned = (degrees) =>
  sharp(photo).rotate(degrees, { background: "#654" }).toBuffer();

test("a read fails when its process is killed, and the one waiting behind it succeeds", async () => {
  const [interrupted, waiting] = [reader.read(photo), reader.read(photo)];
  await setImmediate();
  process.kill(reader.processId(), "SIGKILL");

  await assert.rejects(interrupted);
  const { lines } = await waiting;
  assert.match(lines.join("\n"), /^Casa ?Verde\n[^]*\nLemon ?tart +6\.50\n/);
});

test("sideways, or upside down and askew, it is the same valid receipt", async () => {
  const fingerprints = [];
  for (const degrees of [90, 187]) {
    const reading = await reader.read(await turned(degrees));
    assert.deepEqual(
      judgeReceipt({ reading, venue, submittedOn: "2027-04-10" }).holds,
      [],
      `${degrees}°`,
    );
    fingerprints.push(fingerprintReceipt(reading));
  }
  assert.ok(isSameReceipt(...fingerprints));
});

test("a photo without print gives no lines, whatever its shape", async () => {
  for (const [width, height] of [
    [1, 1],
    [2400, 2],
  ]) {
    const blank = await sharp({
      create: { width, height, channels: 3, background: "white" },
    })
      .jpeg()
      .toBuffer();
    assert.deepEqual(await reader.read(blank), { lines: [] });
  }
});

test("a read that takes too long is ended", async () => {
  const hasty = createReceiptReader({ patienceMs: 1 });
  await assert.rejects(hasty.read(photo));
  assert.equal(hasty.processId(), undefined);
});

test("missing weights fail the read, and name the file", async () => {
  const modelFiles = ["a.onnx", "b.onnx", "no-dictionary.txt"];
  await assert.rejects(
    createReceiptReader({ modelFiles }).read(photo),
    /no-dictionary\.txt/,
  );
});
