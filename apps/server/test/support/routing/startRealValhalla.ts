import { runCommand } from '../runCommand';

/** Builds tiles from the extracts and serves them on a free port. The caller stops it. */
export async function startRealValhalla(extractPaths: string[]) {
  const subprocess = runCommand('dev:routing', ['--port', '0', ...extractPaths], {});
  const url = await new Promise<string>((resolve, reject) => {
    subprocess.stdout.on('data', (chunk) => {
      const match = /ROUTING_URL=(\S+)/.exec(String(chunk));
      if (match) resolve(match[1]);
    });
    void subprocess.then(({ stderr }) => reject(new Error(stderr)));
  });

  async function stopValhalla() {
    subprocess.kill();
    await subprocess;
  }
  return { url, stop: stopValhalla };
}
