/** A flag, or a character with its accents, skin tone and joined emoji. Hermes has no `Intl.Segmenter`. */
const CLUSTER = /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:\p{M}|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D[^])*/gu;

export function lengthOf(text: string): number {
  return [...text].length;
}

/** One line of at most `limit` characters, never cut inside an emoji. */
export function fitLine(text: string, limit: number): string {
  let line = '';
  for (const [cluster] of text.replace(/\s+/g, ' ').trim().matchAll(CLUSTER)) {
    if (lengthOf(line + cluster) > limit) break;
    line += cluster;
  }
  return line.trimEnd();
}

export function errorText(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
