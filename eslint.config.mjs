import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', '**/*.test.{ts,tsx}'];

const DEV_IMPORTS = {
  regex: '^(@okolo/dev|(\\.\\./)+dev/)',
  message: 'The product never imports dev/.',
};

const NATIVE_IMPORTS = {
  regex:
    '^(expo|@dr\\.pogodin/|@maplibre/maplibre-react-native|@notifee/|@react-native-|' +
    'react-native-(background-fetch|device-info|localize|nitro|permissions|vision-camera|webview)|' +
    '(\\.\\.?/)+(src/)?native/)',
  message: 'Native-only libraries belong in mobile/src/native/, behind a service interface.',
};

const REACT_NATIVE_IMPORTS = {
  regex: '^react-native',
  message: 'Pure logic does not import React Native.',
};

function forbidLayers(...layers) {
  return {
    regex: `^(\\.\\./)+(${layers.join('|')})/`,
    message: 'Imports go screens → components, hooks → offline, lib, services → utils.',
  };
}

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

const UI_LAYERS = ['screens', 'components', 'hooks', 'context', 'navigation'];

export default defineConfig(
  globalIgnores(['**/dist', '.data', 'server', 'common/src/generated', 'mobile/{android,ios}']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.config.js', 'mobile/jest.setup.js'],
    languageOptions: { sourceType: 'commonjs', globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['mobile/index.js'], languageOptions: { globals: { process: 'readonly' } } },
  // A jest.mock factory runs before the imports, so it has to call require.
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['dev/preview/public/*.js'], languageOptions: { globals: globals.serviceworker } },
  {
    files: ['mobile/**', 'common/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        ...['date-fns', 'date-fns/locale', 'lucide-react-native'].map(name => ({
          name,
          allowTypeImports: true,
          message: 'Import by subpath: Metro would bundle and evaluate the whole package.',
        })),
      ],
    },
  },
  restrictImports(['common/**', 'console/**', 'mobile/**']),
  restrictImports(['mobile/App.tsx', 'mobile/src/!(native)/**'], NATIVE_IMPORTS),
  restrictImports(
    ['mobile/src/{components,hooks,context}/**'],
    NATIVE_IMPORTS,
    forbidLayers('screens'),
  ),
  restrictImports(
    ['mobile/src/{offline,lib,services}/**'],
    NATIVE_IMPORTS,
    forbidLayers(...UI_LAYERS),
  ),
  restrictImports(
    ['mobile/src/utils/**'],
    NATIVE_IMPORTS,
    REACT_NATIVE_IMPORTS,
    forbidLayers(...UI_LAYERS, 'offline', 'lib'),
  ),
);
