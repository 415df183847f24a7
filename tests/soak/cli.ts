// npm run soak -- [--mornings 1000000] [--seed 1] [--workers 2]
import cluster from 'node:cluster';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { loadSimulation } from './bundle';
import type { Tally } from './live';

const LIVES_A_SEED = 50;

const { values } = parseArgs({
  options: {
    mornings: { type: 'string', default: '1000000' },
    seed: { type: 'string', default: '1' },
    workers: { type: 'string', default: String(availableParallelism()) },
  },
});
const [wanted, firstSeed, workers] = [values.mornings, values.seed, values.workers].map(Number);

async function work() {
  const playSeed = await loadSimulation();
  process.on('message', async (seed: number) => process.send!(await playSeed(seed, LIVES_A_SEED)));
  process.send!({ tally: {} });
}

/** Hands out one seed after another until enough mornings are played. */
function lead() {
  if (![wanted, firstSeed, workers].every((value) => Number.isInteger(value) && value > 0)) {
    throw new Error('--mornings, --seed and --workers each take a whole number above 0');
  }
  const total: Tally = { mornings: 0 };
  const seconds = () => Math.round(performance.now() / 1000);
  let seed = firstSeed;
  let failures = 0;

  cluster.setupPrimary({ execArgv: [...process.execArgv, '--max-semi-space-size=64'] });
  for (let count = 0; count < workers; count++) cluster.fork({ NODE_ENV: 'production' });
  cluster.on('message', (worker, { tally, failure }) => {
    for (const what in tally) total[what] = (total[what] ?? 0) + tally[what];
    if (failure) console.log(`\nVIOLATION ${++failures}: ${failure}\n`);
    if (failures > 0 || total.mornings >= wanted) return worker.disconnect();
    if (seed % 10 === 0) console.log(`${total.mornings} mornings after ${seconds()} s`);
    worker.send(seed++);
  });
  cluster.on('exit', (worker) => {
    if (!worker.exitedAfterDisconnect) console.log(`A worker died, which counts as violation ${++failures}`);
  });
  process.on('exit', () => {
    for (const what of Object.keys(total).sort()) console.log(`${String(total[what]).padStart(10)}  ${what}`);
    console.log(
      `\n${total.mornings} mornings, seeds ${firstSeed} to ${seed - 1}, ${seconds()} s, ${failures} violations`,
    );
    process.exitCode = failures > 0 || total.mornings < wanted ? 1 : 0;
  });
}

if (cluster.isPrimary) lead();
else void work();
