const SHIPPED_UNCOMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry/react-native',
  'victory',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/mocks.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/reset.js'],
  moduleNameMapper: { '^(victory-[a-z-]+)/es(.*)$': '$1/lib$2' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${SHIPPED_UNCOMPILED.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
});

// A file's first test also compiles the screens that it opens.
module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120000 };
