import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, globSync, mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { compileEarly } from './compileEarly';
import { addServiceWorker } from './offline';
import { copyRelocatable } from './relocate';

/** `site` is the app that ships; `simulated` is the same app on the simulated phone. */
export const BUILDS = ['site', 'simulated'] as const;
export type Build = (typeof BUILDS)[number];

const INPUTS = ['{src,assets,public,scripts/web}/**/*.*', '*.{ts,js,json}'];

/** Set BUILD_DIR to keep several sets of builds apart. */
export const buildFolder = (name: string): string => resolve(process.env.BUILD_DIR ?? 'build', name);

/** Exports the app as a static site into `folder`, replacing what is there. */
export function exportWeb(build: Build, folder: string, env: Record<string, string> = {}): void {
  const exported = mkdtempSync(join(tmpdir(), 'alarm-web-'));
  try {
    const { status } = spawnSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', exported],
      {
        stdio: ['ignore', 'inherit', 'inherit'],
        env: { ...process.env, ...env, SIMULATED_PHONE: build === 'simulated' ? '1' : '' },
      },
    );
    if (status !== 0) throw new Error('The web build failed, for the reason above.');
    rmSync(folder, { recursive: true, force: true });
    copyRelocatable(exported, folder);
    compileEarly(folder);
    if (build === 'site') addServiceWorker(folder);
  } finally {
    rmSync(exported, { recursive: true, force: true });
  }
}

function fingerprint(): string {
  const hash = createHash('sha256');
  for (const file of globSync(INPUTS, { exclude: ['**/*.test.*'] }).sort())
    hash.update(`${file} ${statSync(file).mtimeMs}`);
  return hash.digest('hex');
}

/** Builds unless no source has changed since the last build, and returns the build's folder. */
export function ensureBuilt(build: Build): string {
  const folder = buildFolder(build);
  const stamp = `${folder}.stamp`;
  const sources = fingerprint();
  if (existsSync(folder) && existsSync(stamp) && readFileSync(stamp, 'utf8') === sources) return folder;
  exportWeb(build, folder);
  writeFileSync(stamp, sources);
  return folder;
}
