const shippedAsModules = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@reduxjs',
  '@shopify',
  '@dr.pogodin',
  'immer',
  'jsonc-parser',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/unit/**/*.test.{js,ts,tsx}'],
  transformIgnorePatterns: [
    `node_modules/(?!(${shippedAsModules.join('|')})/)`,
  ],
};
