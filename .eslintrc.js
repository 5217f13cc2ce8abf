const TESTS = ['*.test.ts', '*.test.tsx'];
const TOOLING = [
  'dev/**',
  'test/**',
  'bench/**',
  'playwright.config.ts',
  ...TESTS,
];

const toolingImports = {
  group: ['dev', 'test', 'bench'].flatMap(folder => [
    `./**/${folder}`,
    `../**/${folder}`,
  ]),
  message: 'The product must work with dev/, test/ and bench/ deleted.',
};

const APP_FOLDERS = [
  'components',
  'contexts',
  'hooks',
  'navigation',
  'screens',
  'server',
  'services',
  'stores',
  'theme',
];

const impureImports = {
  group: [
    'react',
    'react-*',
    '*-react-native',
    '@react-*',
    'nativewind',
    'zustand',
    '@shopify/*',
    '@nestjs/*',
    'typeorm',
    'node:*',
    ...APP_FOLDERS.map(folder => `../**/${folder}/*`),
  ],
  message:
    'shared/ runs on the phone and the server: no React, Nest, Node or device code.',
};

const PHONE_RUNTIME_MESSAGE =
  'Hermes or React Native lacks this API, or implements only part of it.';

const unsupportedGlobals = [
  'Buffer',
  'DOMException',
  'TextDecoder',
  'URL',
  'URLSearchParams',
  'crypto',
  'document',
  'localStorage',
  'structuredClone',
  'window',
].map(name => ({ name, message: PHONE_RUNTIME_MESSAGE }));

const unsupportedMembers = [
  'MemberExpression[object.name="AbortSignal"]',
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
  'MemberExpression[property.name=/^(formatRange|formatToParts|throwIfAborted|toSorted)$/]',
  // These schemas rely on `URL` to throw for invalid input.
  'MemberExpression[object.name="z"][property.name=/^(url|httpUrl)$/]',
].map(selector => ({ selector, message: PHONE_RUNTIME_MESSAGE }));

const forbid = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns }],
});

module.exports = {
  root: true,
  extends: '@react-native',
  reportUnusedDisableDirectives: true,
  ignorePatterns: [
    '/android',
    '/ios',
    '/build',
    '/coverage',
    '/server/dist',
    '/vendor',
  ],
  rules: {
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      extends: 'plugin:@typescript-eslint/recommended',
      rules: {
        // Libraries such as React Navigation take their types by declaration merging.
        '@typescript-eslint/no-namespace': [
          'error',
          { allowDeclarations: true },
        ],
        '@typescript-eslint/no-empty-object-type': [
          'error',
          { allowInterfaces: 'with-single-extends' },
        ],
        '@typescript-eslint/no-unused-vars': [
          'error',
          { argsIgnorePattern: '^_', ignoreRestSiblings: true },
        ],
      },
    },
    {
      files: ['*.js', '*.ts', '*.tsx'],
      excludedFiles: TOOLING,
      rules: forbid(toolingImports),
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: [...TOOLING, '.ci/**', 'server/**'],
      rules: {
        'no-restricted-globals': ['error', ...unsupportedGlobals],
        'no-restricted-syntax': ['error', ...unsupportedMembers],
      },
    },
    {
      files: ['shared/**/*.ts'],
      excludedFiles: TESTS,
      rules: forbid(toolingImports, impureImports),
    },
    // A jest.mock factory can't use the file's imports.
    { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
    { files: ['dev/preview/**/*.ts'], rules: { 'no-alert': 'off' } },
  ],
};
