import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** A layer may import only the layers listed after it. See docs/architecture.md. */
const LAYERS = [
  'native',
  'App.tsx',
  'navigation',
  'screens',
  'components',
  'stores',
  'formats',
  'imageExport',
  'theme',
  'i18n',
  'editor',
  'storage',
  'services',
  'model',
  'geometry',
];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  LAYERS.slice(0, layerIndex).map((upperLayer) => ({
    target: `./src/${layer}`,
    from: `./src/${upperLayer}`,
    except: layer === 'screens' && upperLayer === 'navigation' ? ['./routes.ts'] : [],
  })),
);

const PHONE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-camera-roll/camera-roll',
  '@react-native-clipboard/clipboard',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  '@shopify/react-native-skia',
  'react-native-in-app-review',
  'react-native-localize',
  'react-native-maps',
  'react-native-permissions',
  'react-native-share',
];

const TEST_FILES = ['**/*.test.{ts,tsx}'];

export default defineConfig(
  { ignores: ['android', 'ios', 'vendor', '**/build', '**/dist', 'coverage', 'test-results'] },
  js.configs.recommended,
  typescript.configs.recommended,
  reactHooks.configs.flat.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX, react },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './src', from: ['./dev', './test', './bench'] }] },
      ],
      'no-console': 'error',
      'react/jsx-key': 'error',
      'react/jsx-no-literals': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/native/**', ...TEST_FILES],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            ...PHONE_ONLY_PACKAGES.map((name) => ({
              name,
              message: 'Only src/native/ may import a phone-only package.',
              allowTypeImports: true,
            })),
            {
              name: 'lucide-react-native',
              message: 'Import from lucide-react-native/icons/NAME; the barrel adds 1.9 MB.',
              allowTypeImports: true,
            },
          ],
        },
      ],
    },
  },
);
