// A test runner for Stryker that keeps the tests loaded. Vitest's own spends about a second a mutant on starting up.
import { globSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { buildSync } from 'esbuild';

const stryker = (globalThis.__stryker__ ??= {});

class Runner {
  capabilities = () => ({ reloadEnvironment: true });

  async init() {
    const files = [...globSync('src/engine/*.test.ts').sort(), 'tests/mutation/scenarios.ts'];
    const { outputFiles } = buildSync({
      stdin: { contents: files.map((file) => `import './${file}';`).join('\n'), resolveDir: process.cwd() },
      absWorkingDir: process.cwd(),
      alias: { vitest: './tests/mutation/vitest.ts' },
      bundle: true,
      packages: 'external',
      platform: 'node',
      write: false,
    });
    this.bundle = new Function('require', outputFiles[0].text);
  }

  load() {
    this.tests = globalThis.collectedTests = [];
    this.bundle(createRequire(resolve('package.json')));
  }

  async dryRun() {
    this.load();
    const tests = [];
    for (const { id, name, run } of this.tests) {
      stryker.currentTestId = id;
      const started = performance.now();
      const failureMessage = await failureOf(run);
      tests.push({
        id,
        name,
        failureMessage,
        status: failureMessage ? 1 : 0,
        timeSpentMs: performance.now() - started,
      });
    }
    stryker.currentTestId = undefined;
    return { status: 'complete', tests, mutantCoverage: stryker.mutantCoverage };
  }

  async mutantRun({ activeMutant, mutantActivation, reloadEnvironment, testFilter, hitLimit }) {
    Object.assign(stryker, { hitLimit, hitCount: 0 });
    stryker.activeMutant = mutantActivation === 'static' ? activeMutant.id : undefined;
    const broken = (reloadEnvironment || !this.tests) && (await failureOf(() => this.load()));
    if (broken) return { status: 'killed', killedBy: [], failureMessage: broken, nrOfTests: 0 };

    stryker.activeMutant = activeMutant.id;
    const chosen = this.tests.filter(({ id }) => testFilter?.includes(id) ?? true);
    for (const [index, test] of chosen.entries()) {
      const failureMessage = await failureOf(test.run);
      if (!failureMessage) continue;
      // The next mutant is a neighbour, so the same test is the likeliest to kill it.
      this.tests = [test, ...this.tests.filter((other) => other !== test)];
      return { status: 'killed', killedBy: [test.id], failureMessage, nrOfTests: index + 1 };
    }
    return { status: 'survived', nrOfTests: chosen.length };
  }
}

async function failureOf(run) {
  try {
    await run();
  } catch (error) {
    return String(error);
  }
}

export const strykerPlugins = [{ kind: 'TestRunner', name: 'loaded', injectableClass: Runner }];
