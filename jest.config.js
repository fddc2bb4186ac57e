const { transform } = require('jest-expo/jest-preset');

// Packages that publish only ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify',
  'nanoevents',
  'quickselect',
  'standard-navigation',
  'three',
  'uuid',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/__tests__'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupLibraries.ts'],
  transform: {
    ...transform,
    '\\.(usdz|splat)$': '<rootDir>/__tests__/support/modelAssetTransformer.js',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // As in Metro: the worklets plugin does not recognize the gestures of the CommonJS build.
    // All entry points use the source, because two copies would assign the same handler tags.
    '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
    '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^three$': '<rootDir>/node_modules/three/build/three.module.js',
  },
  // The first screen test of a run transforms React Native itself.
  testTimeout: 120_000,
};
