import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertApiError } from '../../support/assertions.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const server = await setUpTestServer();

test('returns a JSON 404 for an unknown route', async () => {
  assertApiError(await server.api.get('/unknown'), 404, 'NOT_FOUND');
});

test('rejects a body over 1 MB', async () => {
  const response = await server.api.post('/cart/quote', {
    padding: 'x'.repeat(2 ** 20),
  });

  assertApiError(response, 413, 'BODY_TOO_LARGE');
});

test('rejects a missing body as invalid input', async () => {
  assertApiError(
    await server.api.post('/auth/verify'),
    400,
    'VALIDATION_FAILED',
  );
});

test('names Content-Type when JSON is sent as a form', async () => {
  const response = await server.api.post(
    '/auth/request-code',
    { email: 'anna@example.com' },
    { 'Content-Type': 'application/x-www-form-urlencoded' },
  );

  assertApiError(response, 415, 'CONTENT_TYPE_UNSUPPORTED');
});

test('reports a number in a text field as invalid, not as missing', async () => {
  const { body } = await server.api.post('/auth/request-code', { email: 42 });

  assert.equal(body.error.message, 'Неверное значение в поле «email»');
});

test('responds in Russian for an unsupported language', async () => {
  const { body } = await server.api.get('/me', { 'Accept-Language': 'de' });

  assert.equal(body.error.message, 'Войдите, чтобы продолжить');
});

test('sends security headers and forbids caching', async () => {
  const { headers } = await server.api.get('/me');

  assert.equal(headers['cache-control'], 'no-store');
  assert.equal(headers['x-content-type-options'], 'nosniff');
  assert.match(headers['content-security-policy'], /default-src/);
});

test('logs a request under the id that its response carries', async () => {
  const { headers } = await server.api.get('/health');

  const logLine = await waitUntil(() =>
    server.logLines.find(line => line.includes(headers['x-request-id'])),
  );

  assert.equal(JSON.parse(logLine).route, '/health');
});

test('names the body when it is not an object', async () => {
  const { body } = await server.api.post('/cart/quote', []);

  assert.equal(body.error.message, 'Неверное значение в поле «body»');
});
