import { readdirSync } from 'node:fs';
import eslint from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'server/test/**', 'playwright.config.ts'];
const FEATURE_NAMES = readdirSync(new URL('src/features', import.meta.url));

const PURE_PACKAGES = ['zod', 'mp4box', 'pbf', 'mediabunny', 'svgpath', 'suncalc', 'papaparse', '@turf/.+'];
const VIEW_PACKAGES = [
  'react',
  'react-native',
  'react-error-boundary',
  'jotai(-family|/.+)?',
  '@react-navigation/.+',
  '@react-native-community/slider',
  '@shopify/flash-list',
  'lucide-react-native/icons/.+',
  'expo-(image|linear-gradient|status-bar)',
  'react-native-(svg|reanimated|worklets|gesture-handler|safe-area-context|screens)',
];

// Node and Chromium have these, so no test would notice their use.
const GLOBALS_ABSENT_ON_PHONES = [
  'window',
  'document',
  'navigator',
  'localStorage',
  'Buffer',
  'crypto',
  'WebAssembly',
  'Temporal',
];
const MEMBERS_ABSENT_ON_HERMES = [
  'fromAsync',
  'fromBase64',
  'toBase64',
  'Segmenter',
  'ListFormat',
  'RelativeTimeFormat',
  'PluralRules',
];

const allowOnlyPackages = (packagePatterns, message) => [
  'error',
  { patterns: [{ regex: `^(?!\\.|(${packagePatterns.join('|')})$)`, message }] },
];

const DEPENDENCY_ZONES = [
  { target: 'src/domain', from: ['src'], except: ['./domain'] },
  { target: 'src/domain', from: ['protocol', 'modules'] },
  { target: 'src/!(adapters)/**', from: ['src/adapters', 'modules'] },
  { target: 'src/*.{ts,tsx}', from: ['src/adapters', 'modules'] },
  { target: 'src/services', from: ['src/storage', 'src/ui', 'src/components'] },
  { target: 'src/storage', from: ['src/ui', 'src/components'] },
  { target: 'src/ui', from: ['src/components'] },
  { target: 'src/{services,adapters,storage,ui,components}/**', from: 'src/features' },
  ...FEATURE_NAMES.map((name) => ({
    target: `src/features/${name}`,
    from: 'src/features',
    except: [`./${name}`],
  })),
  {
    target: ['src', 'index.ts', 'server', 'protocol', 'modules', 'config'],
    from: ['dev', 'test', 'benchmarks'],
  },
  { target: ['src', 'protocol'], from: 'server' },
  { target: ['server', 'protocol'], from: 'src' },
];

export default defineConfig(
  { ignores: ['build/', 'ios/', 'android/', '**/.expo/', '**/expo-env.d.ts'] },
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  reactHooks.configs.flat.recommended,
  { languageOptions: { globals: globals.node } },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['dev/preview/public/*.js'], languageOptions: { globals: globals.serviceworker } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.js'] })] },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
      'import-x/no-restricted-paths': ['error', { zones: DEPENDENCY_ZONES }],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__', ...GLOBALS_ABSENT_ON_PHONES],
      'no-restricted-syntax': [
        'error',
        {
          selector: `MemberExpression[property.name=/^(${MEMBERS_ABSENT_ON_HERMES.join('|')})$/]`,
          message: 'Hermes is not known to implement this built-in.',
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/adapters/**'],
    rules: {
      'no-restricted-imports': allowOnlyPackages(
        [...PURE_PACKAGES, ...VIEW_PACKAGES],
        'Only src/adapters may import a package that performs I/O.',
      ),
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': allowOnlyPackages(PURE_PACKAGES, 'src/domain may import only pure libraries.'),
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Pass the current time as a parameter.' },
        { object: 'performance', property: 'now', message: 'Pass the current time as a parameter.' },
      ],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  // Playwright names the callback of a fixture `use`, which this rule takes for a React hook.
  { files: ['test/e2e/**', 'test/screenshots/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
);
