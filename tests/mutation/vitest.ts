/** Stands in for Vitest in the bundle: it collects the tests for runner.mjs to run. */
export { expect } from 'expect';

export function test(name: string, run: () => unknown): void {
  (globalThis as any).collectedTests.push({ id: name, name, run });
}
