const LOCK = 'nfc-alarm-clock';

/** After a reload, the page that is going away can hold the lock for a moment more. */
const GRACE = 400;

/**
 * Resolves once this is the only tab with the app, which it then stays until it closes. SQLite opens in one tab only,
 * and two hosts would ring twice. Holding a lock also keeps a browser from freezing the tab in the background.
 */
export function becomeOnlyTab(onWaiting: () => void): Promise<void> {
  return new Promise((resolve, reject) => {
    if (!isSecureContext)
      throw new Error('The browser keeps alarms only for a page served over HTTPS or from localhost.');
    const waiting = setTimeout(onWaiting, GRACE);
    navigator.locks
      .request(LOCK, () => {
        clearTimeout(waiting);
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch(reject);
  });
}
