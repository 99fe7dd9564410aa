const { readdirSync } = require('node:fs');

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

// Code that works in a browser and in Jest, but not on a phone.
const BROWSER_ONLY_SYNTAX = [
  {
    selector:
      'ObjectExpression > Property[key.name=/^font(Size|Style|Weight)$/]',
    message:
      'Use src/styles/typography: Android maps no fontWeight to a bundled font.',
  },
  {
    selector:
      'Property[key.name=/^(whiteSpace|wordBreak|overflowWrap|textOverflow|overflow[XY]|grid[A-Z].*)$/], Property[key.name="position"][value.value=/^(fixed|sticky)$/]',
    message: 'React Native has no such style.',
  },
  {
    // Without types, react/jsx-no-leaked-render would also reject every boolean.
    selector: ['left.name', 'left.property.name']
      .map(
        name =>
          `:matches(JSXElement, JSXFragment) > JSXExpressionContainer > LogicalExpression[operator="&&"][${name}=/^(?!is|has)(.*[a-z](?=[A-Z]))?([Aa]mount|[Bb]alance|[Cc]ount|[Ii]ndex|Kopecks|[Ll]ength|Meters|[Pp]ercent|[Qq]ty)$/]`,
      )
      .join(', '),
    message:
      'Compare the number: a 0 would be rendered as text outside <Text>.',
  },
  {
    selector:
      'JSXOpeningElement[name.name="ActivityIndicator"] > JSXAttribute[name.name="aria-label"]',
    message: 'ActivityIndicator ignores aria-label. Wrap it in LoadingRegion.',
  },
  {
    selector:
      'MemberExpression:matches([object.name="Intl"][property.name=/^(DisplayNames|ListFormat|RelativeTimeFormat|Segmenter)$/], [object.name="AbortSignal"], [property.name="absoluteFillObject"])',
    message: 'Hermes or React Native does not provide this API.',
  },
];

const APP_PATHS = ['./index.js', './App.js', './src'];

const featureZones = SERVER_FEATURE_LAYERS.flatMap((layer, layerIndex) =>
  layer.map(feature => ({
    target: `./server/src/features/${feature}`,
    from: './server/src/features',
    except: [feature, ...SERVER_FEATURE_LAYERS.slice(0, layerIndex).flat()],
  })),
);

const screenZones = readdirSync(`${__dirname}/src/screens`).map(feature => ({
  target: `./src/screens/${feature}`,
  from: './src/screens',
  except: [feature],
  message: 'Move shared code to src/components, src/hooks or src/utils.',
}));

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
      {
        basePath: __dirname,
        zones: [...programZones, ...screenZones, ...featureZones],
      },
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
      excludedFiles: ['src/styles/**'],
      rules: { 'no-restricted-syntax': ['error', ...BROWSER_ONLY_SYNTAX] },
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
            importNames: [
              'Alert',
              'AppState',
              'Linking',
              'Modal',
              'PermissionsAndroid',
            ],
            message: 'Use the adapter from useServices(), or a sheet.',
          },
        ],
        'react-native/no-color-literals': 'error',
        'react-native/no-raw-text': ['error', { skip: ['AppText', 'Trans'] }],
      },
    },
  ],
};
