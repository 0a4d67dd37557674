import { createInterface } from 'node:readline';
import { execa } from 'execa';
import getPort from 'get-port';

export interface Preview {
  url: string;
  stop: () => Promise<void>;
}

interface PreviewOptions {
  /** Without it the preview runs on fakes. */
  apiUrl?: string;
  isProductionBuild?: boolean;
}

/** Starts the server of `npm run preview` on a free port. */
export async function startPreview({
  apiUrl = '',
  isProductionBuild = false,
}: PreviewOptions = {}): Promise<Preview> {
  const port = await getPort();
  const buildFlags = isProductionBuild ? ['--no-dev'] : [];
  const expo = execa('expo', ['start', '--web', '--offline', '--port', String(port), ...buildFlags], {
    cwd: new URL('../../apps/mobile/dev', import.meta.url),
    env: {
      // Otherwise Expo downloads the React Native debugger.
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      CI: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
      NODE_ENV: undefined,
    },
    preferLocal: true,
    reject: false,
  });

  async function stopPreview(): Promise<void> {
    expo.kill();
    await expo;
  }

  await new Promise<void>((resolve, reject) => {
    createInterface(expo.stdout).on('line', (line) => {
      if (line.includes('Waiting on')) resolve();
    });
    void expo.then(({ stderr }) => reject(new Error(`The preview exited before it listened: ${stderr}`)));
  });
  return { url: `http://localhost:${port}`, stop: stopPreview };
}
