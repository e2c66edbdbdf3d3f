const ROOT_ALIAS = { '^@/(.*)$': '<rootDir>/$1' };

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@shopify/flash-list',
  '@reduxjs',
  'immer',
  'react-redux',
];

function buildNativeProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/setup-native.ts'],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      '^react-native-paper$': '<rootDir>/node_modules/react-native-paper/src',
      // Metro uses this source, whose gesture callbacks become worklets; the build's do not.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
      ...ROOT_ALIAS,
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  // The first screen test transforms React Native, which takes minutes on a cold cache.
  testTimeout: 300_000,
  // A worker retains memory from each suite, and reaches 2 GB unless it is restarted.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'core',
      testEnvironment: 'node',
      // Looking up a global is slow in Jest's sandbox, and the astronomy does it in inner loops.
      sandboxInjectedGlobals: ['Array', 'Math', 'Number', 'Object', 'String'],
      testMatch: ['<rootDir>/{lib,scripts}/**/*.test.ts'],
      testPathIgnorePatterns: ['\\.native\\.test\\.ts$'],
      setupFilesAfterEnv: ['<rootDir>/test/setup-core.ts'],
      moduleNameMapper: ROOT_ALIAS,
    },
    buildNativeProject('android', [
      '<rootDir>/**/*.{native,android}.test.{ts,tsx}',
      '<rootDir>/test/screens/*.test.tsx',
    ]),
    buildNativeProject('ios', ['<rootDir>/**/*.{native,ios}.test.{ts,tsx}']),
  ],
};
