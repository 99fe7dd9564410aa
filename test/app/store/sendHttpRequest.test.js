import { sendHttpRequest } from '@calendula/domain/client/sendHttpRequest.js';
import { z } from 'zod';
import '../../../src/i18n';
import { createErrorResponse, hangRequest } from '../support/requestHandlers';

function sendRequest(fetch, request) {
  return sendHttpRequest(
    { config: { apiUrl: 'https://api.example.com' }, fetch },
    { url: '/items', schema: z.object({ qty: z.int() }), ...request },
    { accessToken: 'access-1', language: 'en' },
  );
}

async function captureFetchArguments(request) {
  const fetch = jest.fn(async () => Response.json({ qty: 1 }));
  await sendRequest(fetch, request);

  return fetch.mock.calls[0];
}

afterEach(() => jest.useRealTimers());

test('sends the token, the language and a JSON body', async () => {
  const [, { headers, body }] = await captureFetchArguments({
    method: 'POST',
    body: { qty: 2 },
  });

  expect(body).toBe('{"qty":2}');
  expect(headers).toEqual({
    Accept: 'application/json',
    'Accept-Language': 'en',
    Authorization: 'Bearer access-1',
    'Content-Type': 'application/json',
  });
});

test('leaves the content type of a FormData body to fetch', async () => {
  const formData = new FormData();

  const [, { headers, body }] = await captureFetchArguments({
    method: 'POST',
    body: formData,
  });

  expect(body).toBe(formData);
  expect(headers).not.toHaveProperty('Content-Type');
});

test('encodes parameters and omits the empty ones', async () => {
  const [url] = await captureFetchArguments({
    params: {
      query: 'b&c 5%',
      rx: false,
      cursor: null,
      sort: undefined,
      categoryId: '',
    },
  });

  expect(url).toBe('https://api.example.com/items?query=b%26c+5%25&rx=false');
});

test("returns the server's message on a 4xx", async () => {
  const { error } = await sendRequest(async () =>
    createErrorResponse(422, 'COUPON_USED', 'Купон уже использован'),
  );

  expect(error).toEqual({
    code: 'COUPON_USED',
    message: 'Купон уже использован',
    details: null,
    status: 422,
  });
});

test("replaces a proxy's 502 page with a message for the customer", async () => {
  const { error } = await sendRequest(
    async () => new Response('<h1>Bad Gateway</h1>', { status: 502 }),
  );

  expect(error.message).toBe(
    'Сервис временно недоступен. Попробуйте через несколько минут.',
  );
});

test.each([
  ['a response that breaks the schema', '{"qty":"two"}', 200],
  ["a captive portal's page", '<html>Wi-Fi</html>', 200],
  ["a proxy's 401 page", '<html>Log in</html>', 401],
])('rejects %s', async (_title, text, status) => {
  const { error } = await sendRequest(
    async () => new Response(text, { status }),
  );

  expect(error).toMatchObject({ code: 'INVALID_RESPONSE', status: null });
});

test.each([
  ['the headers', (url, options) => hangRequest(url, null, options)],
  [
    'the body',
    async (url, options) => ({
      ok: true,
      status: 200,
      text: () => hangRequest(url, null, options),
    }),
  ],
])('times out after 10 s of waiting for %s', async (_title, fetch) => {
  jest.useFakeTimers();
  const handleResult = jest.fn();
  sendRequest(fetch).then(({ error }) => handleResult(error.code));

  await jest.advanceTimersByTimeAsync(9999);
  expect(handleResult).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(handleResult).toHaveBeenCalledWith('TIMEOUT');
});
