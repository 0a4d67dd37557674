import { execa } from 'execa';

const ROOT_DIRECTORY = new URL('../../../../..', import.meta.url);

/** Runs what `npm run dev:routing` runs. */
function runRoutingCommand(args: string[]) {
  return execa(process.execPath, ['--import', 'tsx', 'apps/server/dev/routing/main.ts', ...args], {
    cwd: ROOT_DIRECTORY,
    reject: false,
  });
}

/** Builds tiles from the extracts and serves them on a free port. The caller stops it. */
export async function startRealValhalla(extractPaths: string[]) {
  const subprocess = runRoutingCommand(['--port', '0', ...extractPaths]);
  const url = await new Promise<string>((resolve, reject) => {
    subprocess.stdout.on('data', (chunk) => {
      const match = /ROUTING_URL=(\S+)/.exec(String(chunk));
      if (match) resolve(match[1]);
    });
    void subprocess.then(({ stderr }) => reject(new Error(stderr)));
  });

  async function stop() {
    subprocess.kill();
    await subprocess;
  }
  return { url, stop };
}
