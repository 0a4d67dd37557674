import { execa } from 'execa';
import rootManifest from '../../../../package.json';
import { VARIABLE_NAMES } from '../../src/config';
import type { Environment } from '../../src/readEnvironment';

export const ROOT_DIRECTORY = new URL('../../../..', import.meta.url);

/** Each script begins with `exec`, so the shell's process id and signals are the server's. */
const ENTRY_POINT_COMMANDS = {
  production: rootManifest.scripts.start,
  development: rootManifest.scripts['dev:server'],
};

// An empty variable hides the value that the developer's shell or .env gives it.
export const DEFAULT_ENVIRONMENT = {
  ...Object.fromEntries(VARIABLE_NAMES.map((name) => [name, ''])),
  HOST: '127.0.0.1',
  PORT: '0',
  WIKIMEDIA_ENABLED: 'false',
};

interface ServerProcessOptions {
  databaseUrl: string;
  environment?: Environment;
  /** Only the development entry point has CORS and the fake model. */
  entryPoint?: keyof typeof ENTRY_POINT_COMMANDS;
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
  const subprocess = execa(ENTRY_POINT_COMMANDS[entryPoint], {
    shell: true,
    cwd: ROOT_DIRECTORY,
    env: { ...DEFAULT_ENVIRONMENT, DATABASE_URL: databaseUrl, ...environment },
    all: true,
    reject: false,
    forceKillAfterDelay: 30_000,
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
