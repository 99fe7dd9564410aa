// A server feature imports only from the layers above its own.
const SERVER_FEATURE_LAYERS = [
  ['users', 'pharmacies', 'products'],
  ['stock', 'promotions', 'loyalty', 'coupons'],
  ['auth', 'catalog', 'cart', 'courses'],
  ['orders', 'chat'],
  ['accountDeletion'],
];

const DEVICE_PACKAGES = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  'react-native-blob-util',
  'react-native-config',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-vision-camera',
  'react-native-webview',
  'socket.io-client',
];

const BROWSER_GLOBALS = [
  'window',
  'document',
  'navigator',
  'localStorage',
  'crypto',
  'structuredClone',
];

const APP_PATHS = ['./index.js', './App.js', './src'];

const featureZones = SERVER_FEATURE_LAYERS.flatMap((layer, layerIndex) =>
  layer.map(feature => ({
    target: `./server/src/features/${feature}`,
    from: './server/src/features',
    except: [feature, ...SERVER_FEATURE_LAYERS.slice(0, layerIndex).flat()],
  })),
);

const programZones = [
  {
    target: [
      ...APP_PATHS,
      './domain',
      './server',
      './staff-console',
      './map-page',
    ],
    from: ['./dev', './test', './bench'],
  },
  {
    target: './domain',
    from: [...APP_PATHS, './server', './staff-console', './map-page'],
  },
  { target: './server', from: [...APP_PATHS, './staff-console', './map-page'] },
  { target: APP_PATHS, from: ['./server', './staff-console'] },
  { target: './staff-console', from: './server' },
  {
    target: ['./staff-console', './map-page'],
    from: './src',
    except: ['./styles'],
  },
  {
    target: './server/src/platform',
    from: ['./server/src/features', './server/src/imports'],
  },
  { target: './src/redux/slices/sessionSlice.js', from: './src/api' },
  {
    target: './src/api',
    from: ['./src/redux/createStore.js', './src/navigation'],
  },
  {
    target: ['./src/components', './src/hooks', './src/redux', './src/api'],
    from: './src/screens',
  },
];

module.exports = {
  root: true,
  extends: ['eslint:recommended'],
  plugins: ['import'],
  env: { es2022: true },
  globals: { Intl: 'readonly' },
  parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
  ignorePatterns: ['android/', 'ios/', 'dist/', 'build/', '!.eslintrc.cjs'],
  settings: {
    'import/ignore': ['node_modules'],
    'import/extensions': ['.js', '.jsx'],
    'import/resolver': { node: { extensions: ['.js', '.jsx'] } },
  },
  rules: {
    curly: 'error',
    eqeqeq: 'error',
    'no-console': 'error',
    'no-nested-ternary': 'error',
    'no-shadow': 'error',
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    'prefer-const': 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/named': 'error',
    'import/no-restricted-paths': [
      'error',
      { basePath: __dirname, zones: [...programZones, ...featureZones] },
    ],
  },
  overrides: [
    {
      files: [
        'server/**',
        'dev/**',
        'test/**',
        'bench/**',
        'map-page/*.js',
        '*.cjs',
        '*.config.js',
      ],
      env: { node: true },
    },
    {
      files: ['server/bin/**', 'dev/**', 'bench/**'],
      rules: { 'no-console': 'off' },
    },
    {
      files: [
        'staff-console/**',
        'map-page/src/**',
        'server/public/**',
        'dev/preview/**',
        'dev/screenshots/**',
        'test/e2e/**',
      ],
      env: { browser: true },
    },
    {
      files: ['domain/client/**'],
      env: { 'shared-node-browser': true },
    },
    {
      files: ['domain/**'],
      rules: {
        'import/no-nodejs-modules': 'error',
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "NewExpression[callee.name='Date'][arguments.length=0], CallExpression[callee.name='moment'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
            message: 'Take the current time as a parameter.',
          },
        ],
      },
    },
    {
      files: [
        './index.js',
        './App.js',
        'src/**',
        'dev/fakes/**',
        'dev/preview/**',
        'test/app/**',
        'staff-console/src/**',
      ],
      extends: ['@react-native'],
      rules: { 'react/react-in-jsx-scope': 'off' },
    },
    {
      files: ['*.jsx'],
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
    {
      files: ['./App.js', 'src/**'],
      excludedFiles: ['src/services/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': ['error', 'fetch', ...BROWSER_GLOBALS],
        'no-restricted-imports': [
          'error',
          ...DEVICE_PACKAGES.map(name => ({
            name,
            message: 'Use the adapter from useServices().',
          })),
          {
            name: 'react-native',
            importNames: ['Alert', 'AppState', 'Linking', 'PermissionsAndroid'],
            message: 'Use the adapter from useServices(), or a sheet.',
          },
        ],
        'react-native/no-color-literals': 'error',
        'react-native/no-raw-text': ['error', { skip: ['AppText', 'Trans'] }],
      },
    },
  ],
};
