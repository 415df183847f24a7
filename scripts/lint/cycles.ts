import { globSync, readFileSync } from 'node:fs';
import { posix } from 'node:path';
import ts from 'typescript';

const PLATFORM_AND_TYPE = /(\.(web|android|native|simulated))?\.tsx?$/;

/** Each module's imports within src, type imports included. A module's platform twins count as one module. */
function importGraph(): Map<string, string[]> {
  const moduleOf = (file: string): string => file.replace(PLATFORM_AND_TYPE, '').replace(/\/index$/, '');
  const graph = new Map<string, string[]>();
  for (const found of globSync('src/**/*.{ts,tsx}', { exclude: ['**/*.test.*'] })) {
    const file = found.replaceAll('\\', '/');
    const imports = ts
      .preProcessFile(readFileSync(file, 'utf8'))
      .importedFiles.map(({ fileName }) =>
        fileName.startsWith('.') ? posix.join(posix.dirname(file), fileName) : fileName.replace(/^@\//, 'src/'),
      )
      .map(moduleOf)
      .filter((target) => target !== moduleOf(file));
    graph.set(moduleOf(file), [...(graph.get(moduleOf(file)) ?? []), ...imports]);
  }
  return graph;
}

const graph = importGraph();
const cleared = new Set<string>();

function visit(module: string, trail: string[]): void {
  if (trail.includes(module)) {
    console.error(`Import cycle: ${[...trail.slice(trail.indexOf(module)), module].join(' → ')}`);
    process.exitCode = 1;
  } else if (!cleared.has(module)) {
    for (const next of new Set(graph.get(module))) visit(next, [...trail, module]);
    cleared.add(module);
  }
}

for (const module of graph.keys()) visit(module, []);
