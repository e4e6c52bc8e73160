const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const TYPESCRIPT_FILES = ['**/*.{ts,tsx}'];

const DEVELOPMENT_IMPORTS = {
  regex: '^(\\.\\./)+(benchmark|dev|test|tools)/',
  message: 'src/ must build without benchmark/, dev/, test/ and tools/.',
};

const PHONE_ONLY_IMPORTS = {
  regex:
    '^(@react-native-community/|react-native-(calendar-events|localize|map-clustering|maps|mmkv|permissions)$|\\.+/(.*/)?native/)',
  message: 'Only src/native/ imports a library that needs a phone. Use an interface from src/services/.',
};

const NON_DOMAIN_IMPORTS = {
  regex:
    '^(react|@react|@reduxjs|styled-components|(\\.\\./)+(App|api|assets|components|config|hooks|native|provider|services|storage|theme)(/|$))',
  message: 'src/domain/ is pure TypeScript and imports nothing else from src/.',
};

const COLOR_PATTERN = '/#[0-9a-f]{3,8}\\b|\\b(rgb|hsl)a?\\(|(^|: )(white|black|gr[ae]y|red|green|blue|teal)(;|$)/i';

const COLOR_LITERALS = {
  selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
  message: 'Color literals belong in src/theme/.',
};

const RUNTIME_TIMEZONE_APIS = {
  selector: [
    'MemberExpression[property.name=/^([gs]et(FullYear|Month|Date|Day|Hours|Minutes)|getTimezoneOffset|toLocale(Date|Time)?String)$/]',
    'MemberExpression[object.name="Intl"]',
  ].join(', '),
  message: 'The runtime zone can be stale on Hermes. Use src/domain/time/.',
};

const typeCheckedRules = Object.assign({}, ...typescriptEslint.configs.recommendedTypeChecked.map(({rules}) => rules));

module.exports = [
  {ignores: ['android', 'coverage', 'dist', 'ios', 'screenshots', 'test-results', 'vendor']},
  ...reactNativeConfig,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'no-void': 'off',
      'react-native/no-inline-styles': 'error',
    },
  },
  {files: ['*.js', 'benchmark/**', 'dev/**', 'test/**', 'tools/**'], languageOptions: {globals: globals.node}},
  {
    files: TYPESCRIPT_FILES,
    ignores: [...TEST_FILES, 'playwright.config.ts'],
    languageOptions: {parserOptions: {project: ['tsconfig.json', 'tsconfig.tools.json'], tsconfigRootDir: __dirname}},
    rules: {
      ...typeCheckedRules,
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      // Redux Toolkit's entity adapters and React Native's Easing are documented to be passed unbound.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', {patterns: [DEVELOPMENT_IMPORTS, PHONE_ONLY_IMPORTS]}],
      'no-restricted-syntax': ['error', COLOR_LITERALS, RUNTIME_TIMEZONE_APIS],
    },
  },
  {
    files: ['src/native/**'],
    ignores: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns: [DEVELOPMENT_IMPORTS]}]},
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns: [DEVELOPMENT_IMPORTS, NON_DOMAIN_IMPORTS]}]},
  },
  {files: ['src/theme/**'], rules: {'no-restricted-syntax': ['error', RUNTIME_TIMEZONE_APIS]}},
];
