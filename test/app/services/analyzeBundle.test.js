import {
  findForbiddenPaths,
  parseBundleModules,
} from '../../../dev/native/analyzeBundle';

const BUNDLE =
  'polyfill();\n__d(function () { first(); });\n__d(function () { second(); });';

function parseBundle(sources) {
  return parseBundleModules({
    bundle: BUNDLE,
    sourceMap: { sources },
    rootDirectory: '/app',
  });
}

test('pairs each module definition with its source path', () => {
  expect(
    parseBundle(['/app/polyfill.js', '/app/index.js', '/app/App.js']),
  ).toEqual([
    { path: 'index.js', code: '__d(function () { first(); });\n' },
    { path: 'App.js', code: '__d(function () { second(); });' },
  ]);
});

test('rejects a source map that does not match the bundle', () => {
  expect(() => parseBundle(['/app/polyfill.js', '/app/index.js'])).toThrow(
    'received polyfill.js',
  );
});

test('finds development code and react-native-web in a bundle', () => {
  const modules = [
    'dev/fakes/createFakeClock.js',
    'test/app/support/renderApp.js',
    'node_modules/react-native-web/dist/index.js',
    'node_modules/react-native-webview/index.js',
    'src/services/DeviceError.js',
  ].map(path => ({ path }));

  expect(findForbiddenPaths(modules)).toEqual([
    'dev/fakes/createFakeClock.js',
    'test/app/support/renderApp.js',
    'node_modules/react-native-web/dist/index.js',
  ]);
});
