import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

/** Imports run one way: dev and tests, then mobile and server, then shared. */
function restrictImports(files, group, message) {
  const patterns = [
    {
      group: ['@nahar/dev', '@nahar/dev/*', '**/dev/*', '**/test/*'],
      message: 'Product source must not import dev/ or test/.',
    },
    { group, message },
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const SERVER_MODULES = ['@nahar/server', '@nahar/server/*', '**/server/*'];
const MOBILE_MODULES = ['@nahar/mobile', '@nahar/mobile/*', '**/mobile/*'];
const SERVER_DOMAINS = [
  'accounts',
  'admin',
  'catalogue',
  'chat',
  'courses',
  'media',
  'notifications',
  'orders',
  'planner',
  'price-lists',
  'reports',
  'reviews',
  'stores',
];

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'dev/.data/']),
  { files: ['mobile/**', 'dev/app/**'], extends: [expoConfig] },
  { ignores: ['mobile/**', 'dev/app/**'], extends: [typescript.configs.recommended] },
  {
    files: ['mobile/**', 'dev/app/**'],
    // The compiler and the bundler resolve every import; these rules would parse each dependency again.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { rules: { eqeqeq: ['error', 'smart'], 'no-console': 'error', 'prefer-const': 'error' } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: ['dev/**', '*/scripts/**', 'server/src/{main,admin}.ts'], rules: { 'no-console': 'off' } },
  restrictImports(
    ['shared/src/**'],
    [...SERVER_MODULES, ...MOBILE_MODULES, 'node:*', 'react', 'react-native'],
    'shared/ holds pure rules only.',
  ),
  restrictImports(
    ['server/src/**', 'server/content/**'],
    MOBILE_MODULES,
    'The server must not import the app.',
  ),
  restrictImports(
    ['server/src/platform/**'],
    [...MOBILE_MODULES, ...SERVER_DOMAINS.map((domain) => `../**/${domain}/*`)],
    'platform/ must not import a domain.',
  ),
  restrictImports(
    ['mobile/index.ts', 'mobile/src/**'],
    SERVER_MODULES,
    'The app must not import the server.',
  ),
  restrictImports(
    ['mobile/src/components/**'],
    [...SERVER_MODULES, '../**/api/*', '../**/screens/*'],
    'The design system must not import the API or screens.',
  ),
]);
