import type { Check } from './task';

/** The named checks and all that they come after, in the table's order. */
export function select(table: Record<string, Check>, names: string[]): Map<string, Check> {
  const wanted = new Set(names.length > 0 ? names : Object.keys(table));
  for (const name of wanted) {
    if (!Object.hasOwn(table, name)) {
      throw new Error(`There is no check "${name}". The checks are: ${Object.keys(table).join(', ')}.`);
    }
    table[name]?.after?.forEach((earlier) => wanted.add(earlier));
  }
  return new Map(Object.entries(table).filter(([name]) => wanted.has(name)));
}

/** Runs checks side by side on `cores` cores. Resolves to those that passed; one after a failure never starts. */
export async function schedule(
  checks: Map<string, Check>,
  cores: number,
  run: (name: string, check: Check) => Promise<boolean>,
): Promise<Set<string>> {
  const waiting = new Map(checks);
  const running = new Set<Promise<void>>();
  const passed = new Set<string>();
  let free = cores;
  for (;;) {
    for (const [name, check] of waiting) {
      if (free <= 0 || !(check.after ?? []).every((earlier) => passed.has(earlier))) continue;
      waiting.delete(name);
      free -= check.cores ?? 1;
      const finished = run(name, check).then((ok) => {
        if (ok) passed.add(name);
        free += check.cores ?? 1;
        running.delete(finished);
      });
      running.add(finished);
    }
    if (running.size === 0) return passed;
    await Promise.race(running);
  }
}
