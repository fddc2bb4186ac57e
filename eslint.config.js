const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// A layer imports only from the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'contexts', 'stores', 'services'];
const BASE_DIRECTORIES = ['utils', 'config', 'data', 'types'];
const PLATFORM_DIRECTORIES = ['native', 'modules'];
const TOOLING_DIRECTORIES = ['dev', 'scripts', '__tests__', 'e2e'];
const UI_LAYERS = LAYERS.filter((layer) => layer !== 'services');

function createZone(targets, forbiddenDirectories) {
  return {
    target: targets.map((target) => `./${target}`),
    from: forbiddenDirectories.map((directory) => `./${directory}`),
  };
}

const zones = [
  ...LAYERS.slice(1).map((layer, index) => createZone([layer], LAYERS.slice(0, index + 1))),
  createZone(BASE_DIRECTORIES, LAYERS),
  createZone([...LAYERS, ...BASE_DIRECTORIES], [...PLATFORM_DIRECTORIES, ...TOOLING_DIRECTORIES]),
  createZone(PLATFORM_DIRECTORIES, [...UI_LAYERS, ...TOOLING_DIRECTORIES]),
  createZone(['index.ts'], TOOLING_DIRECTORIES),
  createZone(['dev', 'scripts'], PLATFORM_DIRECTORIES),
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // These parse every imported package to check what the type checker already checks.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['__tests__/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['services/**', 'utils/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@react-|@expo)',
              allowTypeImports: true,
              message: 'services/ and utils/ receive the platform through PlatformServices.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
