import { availableParallelism } from 'node:os';

const ESM_PACKAGES = ['p-timeout'];
const NATIVE_PACKAGES = [
  ...ESM_PACKAGES,
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@rnmapbox',
  '@shopify',
  '@stripe',
  'standard-navigation',
];

const createIgnorePatterns = (packages) => [`/node_modules/(?!${packages.join('|')})`];

const createNodeProject = (name) => ({
  displayName: name,
  testEnvironment: 'node',
  roots: ['<rootDir>/test'],
  testMatch: [`<rootDir>/test/${name}/**/*.test.js`],
  transform: {
    '\\.js$': ['babel-jest', { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] }],
  },
  transformIgnorePatterns: createIgnorePatterns(ESM_PACKAGES),
});

const createNativeProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test'],
  testMatch: ['<rootDir>/test/native/**/*.test.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    ...createIgnorePatterns([...NATIVE_PACKAGES, '@?firebase']),
    '/node_modules/@react-native/babel-preset/',
  ],
});

// These reach the emulators through the CommonJS builds of the Firebase SDKs, which need no transform.
const createScreensProject = (platform) => ({
  ...createNativeProject(platform),
  displayName: `screens-${platform}`,
  testMatch: ['<rootDir>/test/screens/**/*.test.js'],
  testEnvironment: '<rootDir>/test/support/native/NetworkEnvironment.js',
  resolver: '<rootDir>/test/support/native/webChannelResolver.cjs',
  transformIgnorePatterns: createIgnorePatterns(NATIVE_PACKAGES),
});

export default {
  maxWorkers: Math.min(3, availableParallelism()),
  testTimeout: 120_000,
  projects: [
    createNodeProject('unit'),
    createNodeProject('rules'),
    createNodeProject('functions'),
    createNodeProject('build'),
    createNativeProject('android'),
    createNativeProject('ios'),
    createScreensProject('android'),
    createScreensProject('ios'),
  ],
};
