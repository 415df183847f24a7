import { spawnSync } from 'node:child_process';
import { delimiter, resolve } from 'node:path';
import { hostLibraries, jars, SHORT_LIVED, TARGET } from '../maven';
import { shippedKotlin } from './sources';

export interface Diagnostic {
  file: string;
  line: number;
  kind: string;
  message: string;
  /** The line of source, and the part of it that the compiler underlined. */
  source: string;
  marked: string;
}

const absolute = (classPath: string) =>
  classPath
    .split(delimiter)
    .map((jar) => resolve(jar))
    .join(delimiter);

/** The compiler's errors for all the Kotlin under a root, with no Android class path. */
export function compile(root: string): Diagnostic[] {
  const { stderr } = spawnSync(
    'java',
    [
      ...SHORT_LIVED,
      ...['-cp', absolute(jars(/^(kotlin|annotations)/)), 'org.jetbrains.kotlin.cli.jvm.K2JVMCompiler'],
      ...['-no-stdlib', '-cp', absolute(hostLibraries()), '-d', resolve(TARGET, 'unused')],
      ...['-Xjdk-release=1.8', '-Xrender-internal-diagnostic-names', ...shippedKotlin(root)],
    ],
    { cwd: root, encoding: 'utf8', maxBuffer: Infinity },
  );
  const reports = stderr.replaceAll('\r', '').split(/^(?=\S+\.kt:\d+:\d+: |(?:error|exception): )/m);
  const errors = reports.filter((report) => /^(\S+ )?(error|exception): /.test(report));
  // The platform's names are never found, so silence means that the compiler did not run.
  if (errors.length === 0) throw new Error(`The compiler reported nothing:\n${stderr}`);
  return errors.map(parse);
}

function parse(report: string): Diagnostic {
  const head = /^(\S+):(\d+):\d+: error: (?:\[(\w+)\] )?(.*)/.exec(report);
  if (!head) throw new Error(`The compiler failed:\n${report}`);
  const [, source = '', indent = '', carets = ''] = /^(.*)\n( *)(\^+)$/m.exec(report) ?? [];
  return {
    file: head[1].replaceAll('\\', '/'),
    line: Number(head[2]),
    kind: head[3] ?? 'SYNTAX',
    message: head[4],
    source,
    marked: source.slice(indent.length, indent.length + carets.length),
  };
}
