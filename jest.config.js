const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
];

// These directories of those packages hold plain CommonJS, and are slow to transform.
const TRANSPILED_DIRECTORIES = [
  'react-native/Libraries/Renderer/implementations',
  'react-native-screens/lib/commonjs',
  'react-native-svg/lib/commonjs',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['**/*.test.ts', '**/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.ts'],
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
    `node_modules/(${TRANSPILED_DIRECTORIES.join('|')})/`,
  ],
  moduleNameMapper: {
    // The React Native build of axios needs XMLHttpRequest; the Node build reaches the tests' loopback API.
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
  },
  maxWorkers: '50%',
  testTimeout: 30_000,
};
