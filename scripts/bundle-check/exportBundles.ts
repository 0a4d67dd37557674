import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import { z } from 'zod';

const PLATFORMS = ['ios', 'android'];
const APP_DIRECTORY = path.join(import.meta.dirname, '../../apps/mobile');

const metadataSchema = z.object({ fileMetadata: z.record(z.string(), z.object({ bundle: z.string() })) });
const sourceMapSchema = z.object({
  sources: z.array(z.string()),
  sourcesContent: z.array(z.string().nullable()),
});

export interface BundledModule {
  /** Relative to the repository root, with a leading slash. */
  path: string;
  source: string;
}

export interface Bundle {
  platform: string;
  bytecode: Buffer;
  modules: BundledModule[];
}

/** Builds the release bundles of the phone app, with `variables` added to the environment. */
export async function exportBundles(variables: Record<string, string>): Promise<Bundle[]> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'tour-guide-bundles-'));
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);

  try {
    await execa('expo', ['export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory], {
      cwd: APP_DIRECTORY,
      env: { ...variables, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      preferLocal: true,
    });
    return await Promise.all(PLATFORMS.map((platform) => readBundle(outputDirectory, platform)));
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}

async function readBundle(outputDirectory: string, platform: string): Promise<Bundle> {
  const { fileMetadata } = metadataSchema.parse(await readJson(path.join(outputDirectory, 'metadata.json')));
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const { sources, sourcesContent } = sourceMapSchema.parse(await readJson(`${bundlePath}.map`));

  return {
    platform,
    bytecode: await readFile(bundlePath),
    modules: sources.map((sourcePath, index) => ({ path: sourcePath, source: sourcesContent[index] ?? '' })),
  };
}

async function readJson(filePath: string): Promise<unknown> {
  return JSON.parse(await readFile(filePath, 'utf8'));
}
