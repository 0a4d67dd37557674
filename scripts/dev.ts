// Runs the API and the Expo dev server until either one ends. Arguments are passed to `expo start`.
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { execa } from 'execa';
import { findLanAddress } from '../apps/server/dev/findLanAddress';
import { loadConfig } from '../apps/server/src/config';
import { readEnvironment } from '../apps/server/src/readEnvironment';
import { selectExpoOfflineValue } from './selectExpoOfflineValue';

const MOBILE_DIRECTORY = new URL('../apps/mobile', import.meta.url);
const WILDCARD_HOSTS = ['0.0.0.0', '::'];

const stopController = new AbortController();
const subprocessOptions = { cancelSignal: stopController.signal, reject: false };

function stopSubprocesses(exitCode = 1): void {
  process.exitCode ??= exitCode;
  stopController.abort();
}

/** Resolves to the API's address, or to null when the API exits before it listens. */
function waitForListenUrl(apiOutput: Readable): Promise<URL | null> {
  return new Promise((resolve) => {
    createInterface(apiOutput)
      .on('line', (line) => {
        console.log(line);
        const match = /^API listening on (\S+)$/.exec(line);
        if (match) resolve(new URL(match[1]));
      })
      .on('close', () => resolve(null));
  });
}

function getPhoneApiUrl(listenUrl: URL): string {
  const configuredUrl = readEnvironment().EXPO_PUBLIC_API_URL?.trim();
  if (configuredUrl) return configuredUrl;
  const isOnAllInterfaces = WILDCARD_HOSTS.includes(loadConfig().host);
  return isOnAllInterfaces ? `http://${findLanAddress()}:${listenUrl.port}` : listenUrl.origin;
}

async function runExpo(apiUrl: string): Promise<void> {
  console.log(`The app on your phone uses the API at ${apiUrl} (set EXPO_PUBLIC_API_URL to change it).`);
  console.log(
    'An iPhone needs internet access and `npx expo login` first, with the same account as in Expo Go.',
  );
  console.log('`npm run preview` needs no phone: it shows the app in a browser.\n');

  const { EXPO_OFFLINE = await selectExpoOfflineValue(MOBILE_DIRECTORY) } = readEnvironment();
  const { exitCode } = await execa('expo', ['start', ...process.argv.slice(2)], {
    ...subprocessOptions,
    cwd: MOBILE_DIRECTORY,
    env: { EXPO_PUBLIC_API_URL: apiUrl, EXPO_OFFLINE, EXPO_NO_TELEMETRY: '1' },
    preferLocal: true,
    stdio: 'inherit',
  });
  stopSubprocesses(exitCode);
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopSubprocesses(0));

const api = execa(process.execPath, ['--import', 'tsx', 'apps/server/dev/main.ts'], {
  ...subprocessOptions,
  cwd: new URL('..', import.meta.url),
  stdio: ['ignore', 'pipe', 'inherit'],
});
void api.then(({ exitCode }) => stopSubprocesses(exitCode));

const listenUrl = await waitForListenUrl(api.stdout);
if (listenUrl) await runExpo(getPhoneApiUrl(listenUrl));
