import type { Bundle, BundledModule } from './exportBundles';
import { findUnsupportedFeatures } from './findUnsupportedFeatures';
import { getPackageName } from './packageSizes';

const ENTRY_POINT_PATH = '/apps/mobile/index.tsx';
const DEVELOPMENT_PATH = /\/(bench|dev|e2e|test|apps\/server)\//;

/** Packages that mention a feature which Hermes lacks, and work without it. */
const ALLOWED_FEATURES: Partial<Record<string, string[]>> = {
  // PluralRules has a polyfill, Locale has a fallback, and no translation uses the other two formats.
  i18next: ['Intl.PluralRules', 'Intl.Locale', 'Intl.ListFormat', 'Intl.RelativeTimeFormat'],
  'intl-pluralrules': ['Intl.PluralRules'],
};

/** Returns one message for each reason why `bundle` must not ship. */
export function findBundleViolations({ bytecode, modules }: Bundle, modelApiKey: string): string[] {
  const violations = modules.flatMap(findModuleViolations);
  if (bytecode.includes(modelApiKey)) violations.push('The bytecode contains MODEL_API_KEY');
  // Without this check, a change in the source map's format would make the others pass.
  if (!modules.some(({ path, source }) => path === ENTRY_POINT_PATH && source !== '')) {
    violations.push(`The source map lacks ${ENTRY_POINT_PATH}`);
  }
  return violations;
}

function findModuleViolations({ path, source }: BundledModule): string[] {
  if (!path.includes('/node_modules/') && DEVELOPMENT_PATH.test(path)) {
    return [`${path} is not part of the phone app`];
  }

  const allowedFeatures = ALLOWED_FEATURES[getPackageName(path)] ?? [];
  return findUnsupportedFeatures(source)
    .filter((feature) => !allowedFeatures.includes(feature))
    .map((feature) => `${path} uses ${feature}, which Hermes lacks`);
}
