import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { delimiter, resolve } from 'node:path';
import type { Tool } from '../setup/tools.mjs';

export interface Task {
  /** A program and its arguments, run from the project's root with node_modules/.bin on PATH. */
  run: string[];
  /** Tools to install first, where they are missing. */
  needs?: Tool[];
}

export interface Check extends Task {
  /** Checks that must pass first. */
  after?: string[];
  /** How many cores it keeps busy; 1 unless given. */
  cores?: number;
}

/** Runs a TypeScript file in one process, so that a signal reaches it. */
export const script = (file: string, ...args: string[]): string[] => ['node', '--import', 'tsx', file, ...args];

const running = new Set<ChildProcess>();
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
  process.on(signal, () => {
    for (const child of running) child.kill(signal);
    process.exit(1);
  });
}

/** Resolves to the exit code, and to the output if that was piped. */
export function execute(command: string[], stdio: StdioOptions): Promise<{ code: number; output: string }> {
  const [program = '', ...args] = command;
  const PATH = resolve('node_modules/.bin') + delimiter + process.env.PATH;
  const child = spawn(program, args, { stdio, env: { ...process.env, PATH }, shell: process.platform === 'win32' });
  running.add(child);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream?.setEncoding('utf8').on('data', (text) => (output += text));
  child.on('error', (error) => console.error(`Could not run ${program}: ${error.message}`));
  return new Promise((done) => {
    child.on('close', (code) => {
      running.delete(child);
      done({ code: code ?? 1, output });
    });
  });
}
