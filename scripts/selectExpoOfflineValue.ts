import { execa } from 'execa';

const WHOAMI_TIMEOUT_MS = 10_000;

/**
 * Returns the default of EXPO_OFFLINE. Offline mode hides the account that Expo Go requires on an iPhone, and
 * online mode fails without internet access. `expo whoami` succeeds only with both an account and access.
 */
export async function selectExpoOfflineValue(projectDirectory: URL | string): Promise<'0' | '1'> {
  const { failed } = await execa('expo', ['whoami'], {
    cwd: projectDirectory,
    env: { EXPO_NO_TELEMETRY: '1' },
    preferLocal: true,
    timeout: WHOAMI_TIMEOUT_MS,
    reject: false,
  });
  return failed ? '1' : '0';
}
