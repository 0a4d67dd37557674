import { ExcessiveRemovalError } from '../../catalog/writer/ExcessiveRemovalError';
import { StartupError } from '../../StartupError';
import { ImportError } from './ImportError';
import { importFiles } from './importFiles';
import { parseImportArguments, USAGE } from './parseImportArguments';

try {
  // npm runs scripts in the repository's root, and keeps the directory where it was invoked in INIT_CWD.
  const importArguments = parseImportArguments(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd());
  if (importArguments.isHelpRequested) console.log(USAGE);
  else await importFiles(importArguments);
} catch (error) {
  const isExpected =
    error instanceof ImportError || error instanceof StartupError || error instanceof ExcessiveRemovalError;
  if (!isExpected) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
