const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const SHIPPED = ['index.tsx', '{app,ui,state,core,platform,theme}/**'];
const FOLDERS = ['app', 'ui', 'state', 'core', 'theme', 'platform', 'dev', 'test', 'scripts'];
const MAY_IMPORT = {
  app: ['ui', 'state', 'core', 'theme'],
  ui: ['state', 'core', 'theme'],
  state: ['core', 'theme'],
  core: [],
  theme: [],
  platform: ['ui', 'state', 'core', 'theme'],
  'index.tsx': ['ui', 'state', 'core', 'theme', 'platform'],
};
const zones = Object.entries(MAY_IMPORT).map(([layer, allowed]) => ({
  target: `./${layer}`,
  from: FOLDERS.filter((folder) => folder !== layer && !allowed.includes(folder)).map(
    (folder) => `./${folder}`,
  ),
}));

const message = 'Hermes, the engine on phones, lacks this.';
const missingOnHermes = {
  'no-restricted-globals': [
    'error',
    ...[
      'document',
      'window',
      'location',
      'localStorage',
      'sessionStorage',
      'Buffer',
      'DecompressionStream',
    ].map((name) => ({ name, message })),
  ],
  'no-restricted-properties': [
    'error',
    ...['DisplayNames', 'RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter', 'Locale'].map(
      (property) => ({ object: 'Intl', property, message }),
    ),
    ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', message })),
    ...['toSorted', 'throwIfAborted', 'intersection', 'difference', 'isSubsetOf'].map((property) => ({
      property,
      message,
    })),
  ],
  'no-restricted-syntax': ['error', { selector: 'Literal[regex.pattern=/\\\\[pP]\\{/]', message }],
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/']),
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      // tsc checks these already, and they parse every imported library.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  { files: SHIPPED, rules: { ...missingOnHermes, 'import/no-nodejs-modules': 'error' } },
  {
    files: ['core/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(react|expo|@expo|@react-native|@tanstack)', message: 'core is plain TypeScript.' },
          ],
        },
      ],
    },
  },
]);
