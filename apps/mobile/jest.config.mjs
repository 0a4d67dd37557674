import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@?expo',
  '@formatjs',
  '@gorhom',
  'kdbush',
  'lucide-react-native',
  'marked',
  'p-throttle',
  'standard-navigation',
  'supercluster',
];

function createProject(displayName, preset, testDirectories) {
  return {
    displayName,
    preset: `jest-expo/${preset.haste.defaultPlatform}`,
    testMatch: testDirectories.map((directory) => `<rootDir>/test/${directory}/**/*.test.{ts,tsx}`),
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    // Reading a global is slow in Jest's sandbox, and React reads these for each element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
}

export default {
  testTimeout: 60_000,
  // On a busy machine a worker needs more than the default 500 ms to exit, which Jest reports as a leak.
  workerGracefulExitTimeout: 5_000,
  // On two cores, one process would otherwise run every file and grow to 2.5 GB.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createProject('unit', iosPreset, ['unit']),
    createProject('ios', iosPreset, ['adapters', 'acceptance']),
    createProject('android', androidPreset, ['adapters', 'acceptance']),
  ],
};
