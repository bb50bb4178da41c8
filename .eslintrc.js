const NATIVE_LIBRARIES = [
  '@d11/react-native-fast-image',
  '@notifee/react-native',
  '@react-native-documents/picker',
  'react-native-blob-util',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-image-zoom-viewer',
  'react-native-keychain',
  'react-native-pager-view',
  'react-native-pdf',
  'react-native-share',
  'react-native-vision-camera',
  'react-native-vision-camera-barcode-scanner',
];

const DEVELOPMENT_CODE = {
  group: ['**/dev/**', '**/e2e/**', 'react-dom', 'react-native-web'],
  message: 'The release must work without development and browser code.',
};

const NATIVE_CODE = {
  group: [...NATIVE_LIBRARIES, '**/platform', '**/platform/*'],
  message: 'Native capabilities are provided by usePlatform().',
};

const STORE_CODE = {
  group: ['react-redux', '**/store/**', '**/features/**'],
  message: 'Common components receive their data as props.',
};

const SCREEN_CODE = {
  group: ['**/screens/**'],
  message: 'Only navigation and other screens import a screen.',
};

// Metro does not tree-shake, so these entry points add the whole library to the bundle.
const BARREL_MODULES = ['date-fns', 'lodash', 'lucide-react-native'].map(
  name => ({ name, message: `Import a single module of ${name}.` }),
);

const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', { paths: BARREL_MODULES, patterns }],
});

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  parserOptions: {
    requireConfigFile: false,
    babelOptions: { configFile: require.resolve('./babel.config.js') },
  },
  ignorePatterns: [
    '/android/',
    '/build/',
    '/ios/',
    '/server/',
    '/src/store/generated/',
    '/test-results/',
    '/vendor/',
  ],
  rules: { 'no-undef': 'error' },
  overrides: [
    {
      files: ['./index.js', 'src/**'],
      excludedFiles: ['src/__tests__/**'],
      rules: {
        ...restrictImports(DEVELOPMENT_CODE),
        'no-restricted-globals': [
          'error',
          'document',
          'localStorage',
          'navigator',
          'window',
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'BinaryExpression[left.property.name="OS"][right.value="web"]',
            message: 'Browser differences belong in the stand-ins of dev/.',
          },
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/__tests__/**', 'src/platform/**'],
      rules: restrictImports(DEVELOPMENT_CODE, NATIVE_CODE),
    },
    {
      files: ['src/{components,features,hooks,services,store,utils}/**'],
      rules: restrictImports(DEVELOPMENT_CODE, NATIVE_CODE, SCREEN_CODE),
    },
    {
      files: ['src/components/common/**'],
      rules: restrictImports(
        DEVELOPMENT_CODE,
        NATIVE_CODE,
        SCREEN_CODE,
        STORE_CODE,
      ),
    },
    {
      files: ['./*.js', 'dev/**', 'e2e/**', 'scripts/**', 'src/__tests__/**'],
      env: { node: true },
    },
    {
      files: ['dev/**', 'e2e/**'],
      env: { browser: true },
    },
    {
      // Playwright requires a destructuring pattern as a fixture's first
      // parameter, and its `use` callback is not React's hook.
      files: ['e2e/**'],
      rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
    },
  ],
};
