// A zone with daylight saving, so that tests of clock changes are the same on every machine.
process.env.TZ = 'America/New_York';

/** Dependencies that ship ES modules, Flow or JSX and therefore need Babel. Matched by prefix. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  'latlon-geohash',
];

const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': `${__dirname}/mobile/src/$1`,
    // App tests run the tips server in Node, where the phone presets would select a browser build.
    '^awilix$': require.resolve('awilix'),
  },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
};

function buildPhoneProject(platform) {
  return {
    ...sharedConfig,
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: 'mobile',
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    clearMocks: true,
  };
}

function buildNodeProject(workspace) {
  return {
    ...sharedConfig,
    displayName: workspace,
    rootDir: workspace,
    transform: { '\\.[jt]s$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  };
}

module.exports = {
  projects: [
    buildPhoneProject('ios'),
    buildPhoneProject('android'),
    buildNodeProject('contract'),
    buildNodeProject('backend'),
  ],
  // The first render of the whole app includes Babel's transformation of React Native.
  testTimeout: 120_000,
};
