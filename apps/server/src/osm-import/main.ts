import { StartupError } from '../StartupError';
import { ExcessiveRemovalError } from './catalog-writer/ExcessiveRemovalError';
import { ExtractReader } from './ExtractReader';
import { ImportError } from './ImportError';
import { type ImportArguments, parseImportArguments, USAGE } from './parseImportArguments';

async function runImport(importArguments: ImportArguments): Promise<void> {
  // The dynamic import lets the reader work while this thread loads the database's libraries.
  const [reader, { importFiles }] = await Promise.all([
    ExtractReader.startReading(importArguments.files.map(({ path }) => path)),
    import('./importFiles'),
  ]);
  try {
    await importFiles(importArguments, reader);
  } finally {
    await reader.stopReading();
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
