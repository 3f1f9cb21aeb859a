const ESM_PACKAGES = [
  'jotai',
  'jotai-family',
  'ky',
  'cookie',
  'pbf',
  'pngjs',
  'kysely',
  'fast-check',
  'pure-rand',
  'mediabunny',
];
const REACT_NATIVE_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  'expo[^/]*',
  '@expo[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  'react-error-boundary',
];

const ignoreAllExcept = (packageNames) => `/node_modules/(?!(${packageNames.join('|')})/)`;

const createComponentProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  testMatch: ['**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/dev/node20Polyfills.js', '<rootDir>/test/setUpComponentTests.ts'],
  resolver: 'react-native-reanimated/jest/resolver',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    ignoreAllExcept([...ESM_PACKAGES, ...REACT_NATIVE_PACKAGES, 'lucide-react-native']),
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      setupFiles: ['<rootDir>/dev/node20Polyfills.js'],
      testMatch: ['<rootDir>/{src,protocol,server,modules,dev,test}/**/*.test.ts'],
      modulePathIgnorePatterns: ['<rootDir>/build/'],
      transform: { '\\.m?[jt]sx?$': '@swc/jest' },
      transformIgnorePatterns: [ignoreAllExcept(ESM_PACKAGES)],
    },
    createComponentProject('ios'),
    createComponentProject('android'),
  ],
};
