import { runStartup } from '../../runStartup';
import { importFiles } from './importFiles';
import { parseImportArguments, USAGE } from './parseImportArguments';

await runStartup(async () => {
  // npm runs scripts in the repository's root, and keeps the directory where it was invoked in INIT_CWD.
  const importArguments = parseImportArguments(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd());
  if (importArguments.isHelpRequested) console.log(USAGE);
  else await importFiles(importArguments);
});
