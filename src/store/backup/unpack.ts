import { Unzip, UnzipInflate, unzipSync } from 'fflate';

import { CUT_OFF, MOST_BYTES, Refusal, TOO_LARGE } from './backup';

/** Deflate grows 1,032 times at most, so one step overshoots a declared size by no more than 4.2 MB. */
const STEP = 4096;

const OVERRUN = 'This archive is damaged or too large: it unpacks to more than it declares, and the limit is 20 MB';

/** The files of a ZIP archive, by name. */
export function unpack(archive: Uint8Array): Map<string, Uint8Array> {
  try {
    return inflate(archive, declaredSizes(archive));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal(CUT_OFF);
  }
}

/** Reads only the table of contents, which is at the end and so is the first thing that a cut-off archive lacks. */
function declaredSizes(archive: Uint8Array): Map<string, number> {
  const sizes = new Map<string, number>();
  let total = 0;
  unzipSync(archive, {
    filter({ name, originalSize }) {
      total += originalSize;
      if (total > MOST_BYTES) throw new Refusal(TOO_LARGE);
      sizes.set(name, originalSize);
      return false;
    },
  });
  return sizes;
}

/** Goes in steps and holds each file to its declared size. `unzipSync` would run on through gigabytes of a false one. */
function inflate(archive: Uint8Array, sizes: Map<string, number>): Map<string, Uint8Array> {
  const files = new Map<string, Uint8Array>();
  const stream = new Unzip((file) => {
    const size = sizes.get(file.name);
    if (size === undefined || files.has(file.name)) throw new Refusal(CUT_OFF);
    const bytes = new Uint8Array(size);
    let filled = 0;
    file.ondata = (error, chunk, final) => {
      if (error) throw error;
      if (filled + chunk.length > size) throw new Refusal(OVERRUN);
      bytes.set(chunk, filled);
      filled += chunk.length;
      if (final && filled === size) files.set(file.name, bytes);
    };
    file.start();
  });
  stream.register(UnzipInflate);
  for (let at = 0; at < archive.length; at += STEP) {
    stream.push(archive.subarray(at, at + STEP), at + STEP >= archive.length);
  }
  if (files.size < sizes.size) throw new Refusal(CUT_OFF);
  return files;
}
