import { groupBy, orderBy, sumBy } from 'es-toolkit';
import type { BundledModule } from './exportBundles';

interface PackageSize {
  packageName: string;
  moduleCount: number;
  sourceKilobytes: number;
}

/** Returns the npm package that holds `modulePath`, or else its workspace directory. */
export function getPackageName(modulePath: string): string {
  const dependencyName = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(modulePath)?.[1];
  return dependencyName ?? modulePath.split('/').filter(Boolean).slice(0, 2).join('/');
}

/** Largest first. Sizes are those of the source, because bytecode has no boundaries between modules. */
export function getPackageSizes(modules: BundledModule[]): PackageSize[] {
  const modulesByPackage = groupBy(modules, (module) => getPackageName(module.path));
  const sizes = Object.entries(modulesByPackage).map(([packageName, packageModules]) => ({
    packageName,
    moduleCount: packageModules.length,
    sourceKilobytes: Math.round(sumBy(packageModules, ({ source }) => Buffer.byteLength(source)) / 1_000),
  }));
  return orderBy(sizes, ['sourceKilobytes'], ['desc']);
}
