import { existsSync } from 'node:fs';
import { exportBundles } from './bundle-check/exportBundles';
import { findBundleViolations } from './bundle-check/findBundleViolations';
import { getPackageSizes } from './bundle-check/packageSizes';

const REPORTED_PACKAGE_COUNT = 12;

if (existsSync('.env')) process.loadEnvFile();
// Where no key is configured, a placeholder shows whether the build would embed one.
const modelApiKey = process.env.MODEL_API_KEY || 'placeholder-model-api-key';

console.log('Exporting the iOS and Android bundles...');
const bundles = await exportBundles({
  EXPO_PUBLIC_API_URL: 'https://api.example.invalid',
  MODEL_API_KEY: modelApiKey,
});

for (const bundle of bundles) {
  const megabytes = (bundle.bytecode.length / 1_000_000).toFixed(2);
  console.log(`\n${bundle.platform}: ${megabytes} MB of Hermes bytecode, ${bundle.modules.length} modules`);
  console.table(getPackageSizes(bundle.modules).slice(0, REPORTED_PACKAGE_COUNT));

  for (const violation of findBundleViolations(bundle, modelApiKey)) {
    console.error(`${bundle.platform}: ${violation}`);
    process.exitCode = 1;
  }
}
