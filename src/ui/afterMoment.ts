/** Waits for as long as a finger or an eye needs, in real time. It returns a way to cancel. */
export function afterMoment(ms: number, run: () => void): () => void {
  const timer = setTimeout(run, ms);
  return () => clearTimeout(timer);
}
