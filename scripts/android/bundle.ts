import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

export interface AndroidBundle {
  bytes: number;
  /** False on Linux for ARM, which has no Hermes compiler: `bytes` then counts JavaScript. */
  isBytecode: boolean;
  /** The JavaScript that the bytecode is made from. */
  script: string;
  /** Every file that went in, from the project's root. */
  sources: string[];
}

const COMPILERS: Record<string, string> = { darwin: 'osx-bin', win32: 'win64-bin', linux: 'linux64-bin' };

function run(program: string, ...args: string[]): void {
  execFileSync(program, args, { stdio: ['ignore', 2, 2] });
}

/** Makes the script that a release carries, by the same two commands as Gradle, and describes it. */
export function exportAndroidBundle(): AndroidBundle {
  const isBytecode = process.platform !== 'linux' || process.arch === 'x64';
  const folder = mkdtempSync(join(tmpdir(), 'alarm-android-'));
  const file = join(folder, 'index.js');
  const bytecode = join(folder, 'index.hbc');
  try {
    const release = ['--platform', 'android', '--dev', 'false', '--minify', 'false', '--entry-file', 'index.ts'];
    const outputs = ['--bundle-output', file, '--sourcemap-output', `${file}.map`];
    run(process.execPath, require.resolve('expo/bin/cli'), 'export:embed', ...release, ...outputs);
    if (isBytecode) {
      const compilers = join(dirname(require.resolve('hermes-compiler/package.json')), 'hermesc');
      const hermesc = join(compilers, COMPILERS[process.platform] ?? '', 'hermesc');
      // The source map takes the debugging tables out of the bytecode.
      run(hermesc, '-w', '-emit-binary', '-O', '-output-source-map', '-out', bytecode, file);
    }
    const map = JSON.parse(readFileSync(`${file}.map`, 'utf8')) as { sections: { map: { sources: string[] } }[] };
    return {
      bytes: statSync(isBytecode ? bytecode : file).size,
      isBytecode,
      script: readFileSync(file, 'utf8'),
      sources: map.sections.flatMap((section) => section.map.sources).map((source) => source.replace(/^\//, '')),
    };
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
