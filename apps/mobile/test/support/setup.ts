import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The real sheet needs layout events, which only sightSheetLayout.test.ts supplies.
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
// Icons are decorative, and their shapes are slow to render.
jest.mock('react-native-svg', () => ({ Svg: () => null }));
