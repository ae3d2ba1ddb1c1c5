import { pipeline } from "node:stream";
import { OSMTransform } from "osm-pbf-parser-node";

// The format's limit on a block's header. Past it, the parser would buffer a whole wrong file.
const MAX_HEADER_BYTES = 64 * 1024;

// Shared, because most of a city is nodes without tags.
const NO_TAGS = Object.freeze({});

const reportTo = (done, work) => {
  try {
    work();
  } catch (error) {
    done(error);
  }
};

/** The parser throws inside stream callbacks, which would end the process. */
class PbfParser extends OSMTransform {
  #hasStarted = false;

  _transform(chunk, encoding, done) {
    reportTo(done, () => {
      if (!this.#hasStarted && chunk.readUInt32BE() > MAX_HEADER_BYTES)
        throw new Error("it has no PBF header");
      this.#hasStarted = true;
      super._transform(chunk, encoding, done);
    });
  }

  _flush(done) {
    reportTo(done, () => super._flush(done));
  }
}

const toBounds = ({ bottom, left, top, right }) => ({
  type: "bounds",
  tags: {},
  south: bottom / 1e9,
  west: left / 1e9,
  north: top / 1e9,
  east: right / 1e9,
});

/** Yields the elements of each block. */
export const readPbf = async function* (bytes) {
  const parser = new PbfParser({}, { readableHighWaterMark: 1 });
  // A failure of either stream surfaces in the loop.
  for await (const block of pipeline(bytes, parser, () => {})) {
    if (block[0]?.bbox) yield [toBounds(block[0].bbox)];
    if (!block[0]?.type) continue;
    for (const element of block) element.tags ??= NO_TAGS;
    yield block;
  }
};
