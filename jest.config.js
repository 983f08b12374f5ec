const SHIPPED_AS_SOURCE = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@noble',
  '@react-navigation',
  '@tamagui',
  '@zip.js',
  '@lucide',
  'memoize-one',
  'p-limit',
  'uuid',
  'yocto-queue',
  'standard-navigation',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/app', '<rootDir>/domain', '<rootDir>/languages'],
  testMatch: ['<rootDir>/app/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/app/testing/setup.js'],
  moduleNameMapper: {
    '^text-reader-build/': '<rootDir>/app/testing/builtFileMock.js',
    '^@zip.js/(.*)$': '<rootDir>/node_modules/@zip.js/$1',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_AS_SOURCE.join('|')})`],
});

export default { projects: [project('ios'), project('android')], testTimeout: 120_000 };
