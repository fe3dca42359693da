module.exports = {
  displayName: 'app',
  rootDir: '../..',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/test/app/**/*.test.{ts,tsx}'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify|@notifee|flatbush|flatqueue))',
  ],
};
