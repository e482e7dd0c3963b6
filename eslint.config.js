const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// Each layer may import only the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'services', 'stores', 'lib'];

const layerZones = LAYERS.flatMap((layer, index) => [
  { target: `./${layer}`, from: './dev' },
  ...LAYERS.slice(0, index).map((upperLayer) => ({
    target: `./${layer}`,
    from: `./${upperLayer}`,
    except: ['./generated'],
  })),
]);

module.exports = defineConfig([
  globalIgnores(['server', 'services/generated', 'dist', '**/.expo', 'screenshots', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './*.{ts,tsx}', from: './dev/{fakes,preview}/**' }] },
      ],
      // TypeScript checks these; ESLint would parse every imported package to repeat the check.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`),
    ignores: ['lib/tokens.ts'],
    rules: {
      'import/order': [
        'error',
        {
          groups: ['external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]', message: 'Use a colour from lib/tokens.ts.' },
        {
          selector:
            'JSXElement[openingElement.name.name!=/Text$/] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type="Literal"])',
          message: 'React Native rejects a string outside a Text element.',
        },
      ],
    },
  },
]);
