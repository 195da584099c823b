const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['app', 'components', 'src', 'dev'].map((directory) => `<rootDir>/${directory}`),
  testMatch: ['**/__tests__/**/*.test.ts?(x)'],
  testTimeout: 120_000,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest.setup.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    `node_modules/(?!${ESM_PACKAGES.join('|')})`,
    'node_modules/react-native-(reanimated|worklets)/plugin/',
    'node_modules/@react-native/babel-preset/',
  ],
};
