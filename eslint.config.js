const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const SOURCE = ['app', 'ui', 'state', 'platform', 'core', 'theme'];

/** The folders that each folder may import, besides itself. */
const MAY_IMPORT = {
  app: ['ui', 'state'],
  ui: ['state', 'core', 'theme'],
  state: ['core', 'platform'],
  platform: ['core', 'theme'],
  core: [],
  theme: [],
};

const DEVICE_PACKAGES = [
  'axios',
  '@react-native-async-storage/*',
  'react-native-android-widget',
  'react-native-cloud-storage',
  'expo-*',
  '!expo-router',
  '!expo-font',
  '!expo-asset',
  '!expo-status-bar',
  '!expo-navigation-bar',
  '!expo-splash-screen',
];

const NO_VENDOR = [
  { name: 'expo-iap', importNames: ['verifyPurchase', 'verifyPurchaseWithProvider', 'kitApi'] },
  {
    name: 'expo-notifications',
    importNames: ['getExpoPushTokenAsync', 'getDevicePushTokenAsync', 'subscribeToTopicAsync'],
  },
].map((path) => ({ ...path, message: 'The app talks to no vendor service.' }));

const NOT_IN_HERMES = [
  "MemberExpression[property.name='toSorted']",
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  "MemberExpression[object.name='Array'][property.name='fromAsync']",
  "MemberExpression[object.name='RegExp'][property.name='escape']",
  'CallExpression[callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0][callee.property.name!="next"]',
  'Identifier[name=/^(Temporal|FinalizationRegistry|crypto)$/]',
  'Literal[regex.flags=/v/]',
].map((selector) => ({ selector, message: 'Hermes lacks this.' }));

const COLOUR = ['Literal[value', 'TemplateElement[value.raw'].map((node) => ({
  selector: `${node}=/#[0-9a-fA-F]{3,8}\\b|rgba?\\(|hsla?\\(|^(white|black)$/]`,
  message: 'Every colour comes from theme/, or it would leak in red mode.',
}));

const CLOCK = [
  'MemberExpression[object.name="Date"][property.name="now"]',
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'MemberExpression[object.name="Math"][property.name="random"]',
].map((selector) => ({ selector, message: 'core is pure: pass the time in.' }));

const layerRules = (layer) => ({
  files: [`${layer}/**/*.{ts,tsx}`],
  rules: {
    'import/no-restricted-paths': [
      'error',
      {
        zones: SOURCE.filter((other) => other !== layer && !MAY_IMPORT[layer].includes(other)).map(
          (other) => ({ target: `./${layer}`, from: `./${other}` }),
        ),
      },
    ],
    'no-restricted-imports': [
      'error',
      {
        paths: [
          ...NO_VENDOR,
          { name: 'phosphor-react-native', message: 'Its index adds 6 MB. Use Icon.' },
          {
            name: 'styled-components/native',
            importNames: ['default', 'styled'],
            message: 'Use makeStyles.',
          },
          {
            name: 'react',
            importNames: ['memo', 'useMemo', 'useCallback'],
            message: 'The React Compiler does this.',
          },
          layer === 'ui' && {
            name: '@/core/forecast/timeline',
            importNames: ['unlockTimeline'],
            message: "The tier's lock is set in state/.",
          },
          { name: 'react-native', importNames: ['Alert', 'Switch'], message: 'It cannot be red.' },
        ].filter(Boolean),
        patterns: [
          layer !== 'platform' && {
            group: DEVICE_PACKAGES,
            message: 'Device code is in platform/.',
          },
          layer === 'core' && { group: ['react*', 'expo*', 'zustand'], message: 'core is pure.' },
        ].filter(Boolean),
      },
    ],
    'no-restricted-syntax': [
      'error',
      ...NOT_IN_HERMES,
      ...(layer === 'theme' ? [] : COLOUR),
      ...(layer === 'core' ? CLOCK : []),
    ],
    '@typescript-eslint/no-explicit-any': 'error',
    '@typescript-eslint/no-non-null-assertion': 'error',
  },
});

module.exports = defineConfig([
  { ignores: ['dist', 'build', 'public', 'ios', 'android', '.expo', 'test-results'] },
  expo,
  {
    rules: {
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }] },
  },
  {
    files: ['*.js', 'scripts/**', 'tests/**'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly', jest: 'readonly' } },
  },
  ...SOURCE.map(layerRules),
]);
