import { createHash } from 'node:crypto';
import { copyFileSync, globSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

// Registered after the load, so that filling the cache never competes with the first paint.
const INSTALL = `<link rel="manifest" href="./manifest.webmanifest" />
<script>addEventListener('load', () => navigator.serviceWorker?.register('./service-worker.js'));</script>`;

/** Makes the site in `folder` installable, and able to start with no network. */
export function addServiceWorker(folder: string): void {
  for (const icon of globSync('assets/icons/web-*.png')) copyFileSync(icon, join(folder, basename(icon)));
  const page = join(folder, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${INSTALL}</head>`));

  const files = readdirSync(folder).sort();
  const hash = createHash('sha256');
  for (const file of files) hash.update(readFileSync(join(folder, file)));
  const build = { version: hash.digest('hex').slice(0, 16), files };
  const worker = readFileSync(join(__dirname, 'service-worker.js'), 'utf8');
  writeFileSync(join(folder, 'service-worker.js'), `const BUILD = ${JSON.stringify(build)};\n${worker}`);
}
