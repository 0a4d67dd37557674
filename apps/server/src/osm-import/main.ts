import { StartupError } from '../StartupError';
import { ExcessiveRemovalError } from './catalog-writer/ExcessiveRemovalError';
import { ImportError } from './ImportError';
import { type ImportArguments, parseImportArguments, USAGE } from './parseImportArguments';
import { StreetWorker } from './streets/StreetWorker';

async function runImport(importArguments: ImportArguments): Promise<void> {
  const streetWorker = new StreetWorker(importArguments.files.map(({ path }) => path));
  try {
    // The dynamic import lets both threads load their libraries at the same time.
    const { importFiles } = await import('./importFiles');
    await importFiles(importArguments, streetWorker);
  } finally {
    await streetWorker.terminate();
  }
}

try {
  // npm runs scripts in the repository's root, and keeps the directory where it was invoked in INIT_CWD.
  const importArguments = parseImportArguments(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd());
  if (importArguments.isHelpRequested) console.log(USAGE);
  else await runImport(importArguments);
} catch (error) {
  const isExpected =
    error instanceof ImportError || error instanceof StartupError || error instanceof ExcessiveRemovalError;
  if (!isExpected) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
