// Jest project for the app. Browser journeys (*.spec.ts) run in Playwright.
module.exports = {
  displayName: 'mobile',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|react-native|@react-navigation|@sayem314))',
  ],
};
