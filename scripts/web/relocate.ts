import { copyFileSync, globSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

/**
 * Expo names every file from the server's root, which fails in a subfolder. This copies an export into one flat
 * folder, where "./name" means the same to the page and to SQLite's worker. Names hold a hash, so none collide.
 */
export function copyRelocatable(from: string, to: string): void {
  const files = globSync('**/*.*', { cwd: from, exclude: ['metadata.json'] }).map((file) => file.replaceAll('\\', '/'));
  mkdirSync(to, { recursive: true });
  for (const file of files) {
    const [source, target] = [join(from, file), join(to, basename(file))];
    if (/\.(html|js|css)$/.test(file)) {
      const relocate = (text: string, other: string): string =>
        text.replaceAll(`"/${other}"`, `"./${basename(other)}"`);
      writeFileSync(target, files.reduce(relocate, readFileSync(source, 'utf8')));
    } else {
      copyFileSync(source, target);
    }
  }
}
