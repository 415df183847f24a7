import { BUILDS, ensureBuilt, exportWeb, type Build } from './build';
import { serve } from './serve';

// A browser keeps data by address, so each build has a usual port.
const PORTS: Record<Build, number> = { site: 8081, simulated: 8082 };
const TITLES: Record<Build, string> = { site: 'NFC Alarm Clock', simulated: 'The simulated phone' };

async function buildAndServe(build: Build): Promise<void> {
  const folder = ensureBuilt(build);
  const port = Number(process.env.PORT ?? PORTS[build]);
  const { url } = await serve(folder, port).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    console.log(`Port ${port} is taken. Alarms saved on that port will not show on another; set PORT to choose one.`);
    return serve(folder);
  });
  console.log(`\n${TITLES[build]} is running at ${url}\nPress Ctrl+C to stop.`);
}

async function main([action, name, folder]: string[]): Promise<void> {
  const build = BUILDS.find((known) => known === name);
  if (!build) throw new Error(`Usage: cli.ts build|serve ${BUILDS.join('|')} [FOLDER]`);
  if (action === 'serve') return buildAndServe(build);
  if (folder) exportWeb(build, folder);
  console.log(`The site is in ${folder ?? ensureBuilt(build)}`);
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
