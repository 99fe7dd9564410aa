function loadConfig(environment) {
  jest.resetModules();
  jest.doMock('react-native-config', () => environment);

  return require('../../../src/services/config').config;
}

test('uses the local server when .env has no API_URL', () => {
  expect(loadConfig({}).apiUrl).toBe('http://localhost:3000');
});

test('removes a trailing slash from API_URL', () => {
  expect(loadConfig({ API_URL: 'https://api.example.com/' }).apiUrl).toBe(
    'https://api.example.com',
  );
});
