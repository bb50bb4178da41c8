const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'lucide-react-native',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/src/__tests__/**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/.data'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
  setupFiles: ['<rootDir>/src/__tests__/support/setup.js'],
  testTimeout: 60000,
};
