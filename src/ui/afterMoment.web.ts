/** An empty animation is timed by the display, and so ends even where a script has stopped the page's timers. */
export function afterMoment(ms: number, run: () => void): () => void {
  const animation = document.documentElement.animate(null, ms);
  animation.onfinish = run;
  return () => animation.cancel();
}
