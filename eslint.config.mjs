import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import { configs as typescriptConfigs } from 'typescript-eslint';

// A layer may import only the layers that follow it.
const LAYERS = ['screens', 'components', 'hooks', 'stores', 'services', 'domain', 'types'];

const getLayerPath = (layer) => `./frontend/src/${layer}`;

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: getLayerPath(layer),
  from: LAYERS.slice(0, index + 1).map(getLayerPath),
}));

const strictTypeScriptRules = Object.assign({}, ...typescriptConfigs.strict.map((config) => config.rules));

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'e2e/output/', '**/*.generated.ts']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: './tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: 'error',
      'no-restricted-imports': [
        'error',
        { name: 'three', message: 'Import single modules from three/src. Metro would bundle the whole library.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "JSXElement[openingElement.name.name!='Text'] > JSXExpressionContainer > Literal[value=type(string)]",
          message: 'A string outside <Text> is an error on a phone, although the browser preview accepts it.',
        },
      ],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { ...strictTypeScriptRules, '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    files: ['frontend/index.ts', 'frontend/src/**', 'backend/src/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: getLayerPath('domain'), from: ['i18n', 'theme', 'navigation'].map(getLayerPath) },
            { target: './frontend', from: ['./dev', './backend', './scripts', './bench', './e2e'] },
            { target: './backend', from: ['./dev', './frontend', './scripts', './bench', './e2e'] },
          ],
        },
      ],
    },
  },
  {
    // Playwright reads a fixture's dependencies from its destructured parameter, even when there are none.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['frontend/src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(@?react|@?expo|axios|zustand|node:)', message: 'domain/ has no UI and no I/O.' }] },
      ],
    },
  },
]);
