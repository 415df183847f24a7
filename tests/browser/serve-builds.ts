import { buildFolder, BUILDS } from '../../scripts/web/build';
import { serve } from '../../scripts/web/serve';

/** Serves each build on a free port. Workers read the configuration afresh, and find the addresses there. */
export default async function serveBuilds() {
  const servers = await Promise.all(
    BUILDS.map(async (build) => {
      const server = await serve(buildFolder(build));
      process.env[`URL_OF_${build}`] = server.url;
      return server;
    }),
  );
  return () => servers.forEach((server) => server.close());
}
