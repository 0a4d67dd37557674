import type { Environment } from '../../src/readEnvironment';
import { runCommand } from './runCommand';

const SCRIPTS_BY_ENTRY_POINT = { production: 'start', development: 'dev:server' } as const;

interface ServerProcessOptions {
  databaseUrl: string;
  environment?: Environment;
  /** Only the development entry point has CORS and the fake model. */
  entryPoint?: keyof typeof SCRIPTS_BY_ENTRY_POINT;
}

export interface ServerProcess {
  url: string;
  processId: number;
  /** Returns stdout and stderr so far. */
  getOutput: () => string;
  postJson: (path: string, body: unknown, init?: RequestInit) => Promise<Response>;
  /** Sends SIGTERM and resolves to the exit code. */
  stop: () => Promise<number | undefined>;
}

/** Runs the real server on a free loopback port. Rejects with the exit code and output if it does not start. */
export async function startServerProcess(options: ServerProcessOptions): Promise<ServerProcess> {
  const { databaseUrl, environment, entryPoint = 'production' } = options;
  const subprocess = runCommand(SCRIPTS_BY_ENTRY_POINT[entryPoint], [], {
    DATABASE_URL: databaseUrl,
    ...environment,
  });

  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    subprocess.all.on('data', (chunk) => {
      output += chunk;
      const match = /API listening on (\S+)\n/.exec(output);
      if (match) resolve(match[1]);
    });
    void subprocess.then(({ exitCode }) =>
      reject(new Error(`The server exited with code ${exitCode}: ${output}`)),
    );
  });

  return {
    url,
    processId: Number(subprocess.pid),
    getOutput: () => output,
    postJson: (path, body, init) =>
      fetch(`${url}${path}`, {
        method: 'POST',
        body: JSON.stringify(body),
        ...init,
        headers: { 'content-type': 'application/json', ...init?.headers },
      }),
    async stop() {
      subprocess.kill('SIGTERM');
      return (await subprocess).exitCode;
    },
  };
}
