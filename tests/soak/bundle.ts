import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { build } from 'esbuild';
import type { playSeed } from './live';

/** A change to one of the app's files, made in the bundle alone. */
export interface Fault {
  file: string;
  from: string;
  to: string;
}

/** The simulation with the app in one bundle, which runs faster than its modules do, and can have a fault planted. */
export async function loadSimulation(fault?: Fault): Promise<typeof playSeed> {
  const plant = ({ path }: { path: string }) => {
    if (!fault || path !== resolve(fault.file)) return undefined;
    const text = readFileSync(path, 'utf8');
    if (!text.includes(fault.from)) throw new Error(`${fault.file} no longer has "${fault.from}"`);
    return { contents: text.replace(fault.from, fault.to), loader: 'ts' as const };
  };
  const { outputFiles } = await build({
    entryPoints: ['tests/soak/live.ts'],
    plugins: [{ name: 'fault', setup: ({ onLoad }) => onLoad({ filter: /src.*\.ts$/ }, plant) }],
    bundle: true,
    packages: 'external',
    platform: 'node',
    write: false,
  });
  const bundle = { exports: { playSeed: null as never } };
  new Function('module', 'require', outputFiles[0].text)(bundle, createRequire(resolve('package.json')));
  return bundle.exports.playSeed;
}
