import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

// A server module imports only from the layers after its own.
const MODULE_LAYERS = [
  ['printing'],
  ['departures', 'deposits', 'offline', 'reports', 'setup'],
  ['charges'],
  ['reschedules'],
  ['sales', 'refunds'],
  ['tickets'],
  ['trips', 'payments'],
  ['catalog', 'notifications'],
  ['identity', 'ledger'],
];

const getModulePath = (name) => `apps/server/src/modules/${name}`;

const moduleZones = MODULE_LAYERS.flatMap((layer, layerIndex) =>
  layer.flatMap((name) =>
    MODULE_LAYERS.slice(0, layerIndex + 1)
      .flat()
      .filter((otherName) => otherName !== name)
      .map((otherName) => ({ target: getModulePath(name), from: getModulePath(otherName) })),
  ),
);

const boundaryZones = [
  { target: 'apps', from: ['dev', 'test'] },
  {
    target: ['modules', 'http', 'jobs'].map((name) => `apps/server/src/${name}`),
    from: 'apps/server/src/adapters',
  },
  {
    target: ['app', 'api', 'features', 'ui'].map((name) => `apps/mobile/src/${name}`),
    from: 'apps/mobile/src/adapters',
  },
  { target: 'apps/mobile/src/ui', from: 'apps/mobile/src/features' },
];

const HERMES_MESSAGE = 'Hermes does not implement it on every platform.';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'apps/mobile/android', 'apps/mobile/ios', 'test-results']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] })],
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: ['tsconfig.server.json', 'tsconfig.mobile.json'] } },
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      // Fastify plugins and service interfaces are asynchronous by contract, with or without an await.
      '@typescript-eslint/require-await': 'off',
      'import-x/no-restricted-paths': ['error', { zones: [...moduleZones, ...boundaryZones] }],
      'no-restricted-syntax': [
        'error',
        {
          // A select… function returns a Kysely query builder, whose type only inference can write.
          selector: 'FunctionDeclaration:not([returnType]):not([id.name=/^select[A-Z]/])',
          message: 'Declare the return type.',
        },
      ],
    },
  },
  {
    files: ['{apps,dev}/mobile/**/*.{ts,tsx}', 'packages/contract/**/*.ts'],
    ignores: TEST_FILES,
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-globals': ['error', { name: 'Temporal', message: HERMES_MESSAGE }],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'fromAsync', 'formatToParts'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message: HERMES_MESSAGE,
        },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>.',
            },
            { name: '@expo-google-fonts/inter', message: 'Import one weight.' },
          ],
        },
      ],
    },
  },
);
