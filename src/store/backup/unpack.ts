import { Unzip, UnzipInflate, unzipSync } from 'fflate';

import { CUT_OFF, MOST_BYTES, Refusal, TOO_LARGE } from './backup';

/** Deflate grows 1,032 times at most, so one step overshoots the limit by no more than 8.5 MB. */
const STEP = 8192;

/** The files of a ZIP archive, by name. */
export function unpack(archive: Uint8Array): Map<string, Uint8Array> {
  try {
    const sizes = declaredSizes(archive);
    const chunks = inflate(archive);
    return new Map([...sizes].map(([name, size]) => [name, join(chunks.get(name) ?? [], size)]));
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

/** The declared sizes may be false, so this counts what really comes out. */
function inflate(archive: Uint8Array): Map<string, Uint8Array[]> {
  const files = new Map<string, Uint8Array[]>();
  let total = 0;
  const stream = new Unzip((file) => {
    const chunks: Uint8Array[] = [];
    files.set(file.name, chunks);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      total += chunk.length;
      if (total > MOST_BYTES) throw new Refusal(TOO_LARGE);
      chunks.push(chunk);
    };
    file.start();
  });
  stream.register(UnzipInflate);
  for (let at = 0; at < archive.length; at += STEP) {
    stream.push(archive.subarray(at, at + STEP), at + STEP >= archive.length);
  }
  return files;
}

function join(chunks: Uint8Array[], size: number): Uint8Array {
  const bytes = new Uint8Array(size);
  let at = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, at);
    at += chunk.length;
  }
  if (at !== size) throw new Refusal(CUT_OFF);
  return bytes;
}
