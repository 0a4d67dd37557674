import { type Browser, chromium } from 'playwright-core';
import which from 'which';

export async function launchChromium(extraArguments: string[] = []): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH ?? (await which('chromium', { nothrow: true }));
  if (!executablePath)
    throw new Error('chromium is not on PATH; install it, or set CHROMIUM_PATH to its executable');
  return chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic', ...extraArguments] });
}
