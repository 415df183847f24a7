const SHORT_SPANS = [15, 30, 45];

export function wholeNumbers(least: number, most: number): number[] {
  return Array.from({ length: most - least + 1 }, (_, index) => least + index);
}

/** Quarters of a minute, then whole minutes. */
export function secondsWithin([least, most]: readonly [number, number]): number[] {
  const minutes = wholeNumbers(1, Math.floor(most / 60)).map((minute) => minute * 60);
  return [...SHORT_SPANS, ...minutes].filter((seconds) => seconds >= least);
}

/** "45 s", "2 min" or, for an imported value, "1 min 30 s". */
export function formatSeconds(seconds: number): string {
  const minutes = Math.floor(seconds / 60);
  return [minutes > 0 && `${minutes} min`, seconds % 60 > 0 && `${seconds % 60} s`].filter(Boolean).join(' ');
}
