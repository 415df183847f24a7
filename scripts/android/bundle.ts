import { execFileSync } from 'node:child_process';
import { globSync, mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export interface AndroidBundle {
  bytes: number;
  /** False on Linux for ARM, which has no Hermes compiler: `bytes` then counts JavaScript. */
  isBytecode: boolean;
  /** Every file that went in, from the project's root. */
  sources: string[];
}

/** Exports the script that a release carries, into a temporary folder, and describes it. */
export function exportAndroidBundle(): AndroidBundle {
  const isBytecode = process.platform !== 'linux' || process.arch === 'x64';
  const folder = mkdtempSync(join(tmpdir(), 'alarm-android-'));
  try {
    // As in Gradle's build, the source map takes the debugging tables out of the bytecode.
    const options = ['--platform', 'android', '--source-maps', '--output-dir', folder];
    execFileSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'export', ...options, ...(isBytecode ? [] : ['--no-bytecode'])],
      { stdio: ['ignore', 2, 2] },
    );
    const [file, ...others] = globSync(join(folder, `**/*.${isBytecode ? 'hbc' : 'js'}`).replaceAll('\\', '/'));
    if (!file || others.length > 0) throw new Error('The Android export did not make exactly one bundle.');
    const { sources } = JSON.parse(readFileSync(`${file}.map`, 'utf8')) as { sources: string[] };
    return { bytes: statSync(file).size, isBytecode, sources: sources.map((source) => source.replace(/^\//, '')) };
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
