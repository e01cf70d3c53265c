// Jest only renders the screens under the phones' presets. Every other test runs on node:test.
const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/testing/*.test.tsx'],
  roots: ['<rootDir>/testing'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', '^immer$': '<rootDir>/node_modules/immer/dist/cjs/index.js' },
  transformIgnorePatterns: ['/node_modules/(?!(@?react-native|@?expo|nativewind|nanoid|@shopify|standard-navigation))'],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
