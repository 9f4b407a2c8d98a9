const transform = {
  '\\.(js|jsx|mjs|ts|tsx)$': ['babel-jest', { configFile: `${__dirname}/mobile/babel.config.js` }],
};

// These packages publish ES modules or untranspiled source.
const transformedPackages = [
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@dr.pogodin',
  '@maplibre',
  '@notifee',
  'expo',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

const sharedOptions = {
  transform,
  transformIgnorePatterns: [`node_modules/(?!${transformedPackages.join('|')})`],
};

module.exports = {
  // The first render in a file loads and transpiles React Native's lazy modules.
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'mobile',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/mobile', '<rootDir>/dev/fakes'],
      testMatch: ['**/*.test.ts?(x)'],
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/mobile/jest.setup.js'],
    },
    {
      ...sharedOptions,
      displayName: 'web',
      roots: ['<rootDir>/common', '<rootDir>/console'],
      testMatch: ['**/*.test.ts?(x)'],
    },
  ],
};
