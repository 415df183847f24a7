import { execFileSync } from 'node:child_process';
import { existsSync, globSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, delimiter } from 'node:path';

export const TARGET = 'tests/jvm/target';
export const ENGINE_SCRIPT = `${TARGET}/engine.js`;

const POM = 'tests/jvm/pom.xml';
const JARS = '.tools/kotlin';

/** These JVMs live for seconds, which is too short for the optimising compiler to pay its way. */
export const SHORT_LIVED = ['-XX:TieredStopAtLevel=1', '-XX:+UseSerialGC', '-Xms512m'];

/** Throws if Maven fails. */
export function maven(...args: string[]): void {
  execFileSync('mvn', ['--batch-mode', '--quiet', '--file', POM, ...args], {
    stdio: ['ignore', 2, 2],
    env: { ...process.env, MAVEN_OPTS: [...SHORT_LIVED, process.env.MAVEN_OPTS ?? ''].join(' ') },
    shell: process.platform === 'win32',
  });
}

/** A class path of the jars whose names match: Rhino, Kotlin's library and compiler, ktlint. They are fetched once. */
export function jars(names: RegExp): string {
  const pom = readFileSync(POM, 'utf8');
  const fetchedFor = `${JARS}/pom.xml`;
  if (!existsSync(fetchedFor) || readFileSync(fetchedFor, 'utf8') !== pom) {
    rmSync(JARS, { recursive: true, force: true });
    maven('-Ptools', 'dependency:copy-dependencies', '-DincludeScope=runtime', `-DoutputDirectory=../../${JARS}`);
    writeFileSync(fetchedFor, pom);
  }
  return globSync(`${JARS}/*.jar`)
    .filter((jar) => names.test(basename(jar)))
    .join(delimiter);
}

/** All that the plain-JVM layer may use. */
export const hostLibraries = (): string => jars(/^(rhino|kotlin-stdlib)-\d/);

/** Builds the engine's script as Gradle does, and compiles the plain-JVM layer with its tests and its benchmark. */
export function buildHost(): void {
  execFileSync(process.execPath, ['modules/alarm-host/engine/build.mjs', ENGINE_SCRIPT], { stdio: 'inherit' });
  // Kotlin's plugin leaves the classes of deleted sources behind.
  for (const folder of ['classes', 'test-classes']) rmSync(`${TARGET}/${folder}`, { recursive: true, force: true });
  maven('kotlin:compile', 'kotlin:test-compile@tests');
}
