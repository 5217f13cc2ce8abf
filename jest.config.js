const ignored = ['/node_modules/', '<rootDir>/test/e2e/'];

/** Packages that ship untranspiled source or ES modules alone. */
const untranspiled = [
  '(jest-)?react-native[^/]*',
  '@exodus/bytes',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'nanoid',
  'nativewind',
];

/** Nest and TypeORM read types from decorators' metadata. */
const withDecorators = {
  target: 'es2022',
  parser: { syntax: 'typescript', decorators: true },
  transform: {
    legacyDecorator: true,
    decoratorMetadata: true,
    useDefineForClassFields: false,
  },
};

const common = {
  testPathIgnorePatterns: ignored,
  modulePathIgnorePatterns: ['<rootDir>/(android|ios|build)/'],
};

module.exports = {
  // With a cold cache, a native test's first render also transpiles React Native.
  testTimeout: 60_000,
  projects: [
    {
      ...common,
      displayName: 'pure',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      transform: {
        '/server/.+\\.ts$': ['@swc/jest', { jsc: withDecorators }],
        '\\.(ts|m?js)$': ['@swc/jest', { jsc: { target: 'es2022' } }],
      },
      transformIgnorePatterns: ['/node_modules/(?!(nanoid|@exodus/bytes)/)'],
      setupFiles: ['<rootDir>/test/setup/seed.ts'],
    },
    {
      ...common,
      displayName: 'native',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      resolver: 'react-native-reanimated/jest/resolver',
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        `/node_modules/(?!(${untranspiled.join('|')})/)`,
      ],
      setupFiles: [
        '<rootDir>/test/setup/seed.ts',
        'react-native-gesture-handler/jestSetup',
      ],
      setupFilesAfterEnv: [
        '@shopify/flash-list/jestSetup',
        '<rootDir>/test/setup/native.ts',
      ],
    },
  ],
};
