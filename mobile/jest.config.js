// Packages that ship untranspiled source or ES modules only. Each name is a prefix.
const untranspiled = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'd3-',
  'internmap',
  'supercluster',
  'kdbush',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${untranspiled.join('|')}))`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  // Each test starts then, so that the real date and hour never matter.
  fakeTimers: { now: Date.parse('2027-06-01T10:00:00Z') },
  setupFiles: ['<rootDir>/__tests__/support/setup.ts'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/eachTest.ts'],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  // Jest would leave one core idle, which on two cores doubles the time.
  maxWorkers: '100%',
  testTimeout: 60_000,
};
