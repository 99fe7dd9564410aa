import assert from 'node:assert/strict';
import { test } from 'node:test';
import { developmentDatabaseUrl } from '../../../dev/database.js';
import { readConfig } from '../../../server/src/platform/config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: developmentDatabaseUrl,
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'mail@example.com',
  MEDIA_DIRECTORY: '/srv/media',
};

test('listens on loopback and trusts no proxy by default', () => {
  const { host, port, trustProxy } = readConfig(REQUIRED_VARIABLES);

  assert.deepEqual([host, port, trustProxy], ['127.0.0.1', 3000, 0]);
});

test('names every missing variable', () => {
  assert.throws(
    () => readConfig({}),
    /DATABASE_URL: is not set.*SMTP_URL.*MAIL_FROM.*MEDIA_DIRECTORY/s,
  );
});

test('rejects TRUST_PROXY=true, which would let a client choose its address', () => {
  assert.throws(
    () => readConfig({ ...REQUIRED_VARIABLES, TRUST_PROXY: 'true' }),
    /TRUST_PROXY/,
  );
});

test('reads TRUST_PROXY=false as no proxy', () => {
  assert.equal(
    readConfig({ ...REQUIRED_VARIABLES, TRUST_PROXY: 'false' }).trustProxy,
    0,
  );
});

test('accepts a list of proxy addresses', () => {
  const { trustProxy } = readConfig({
    ...REQUIRED_VARIABLES,
    TRUST_PROXY: 'loopback, 10.0.0.0/8',
  });

  assert.equal(trustProxy, 'loopback, 10.0.0.0/8');
});

test('rejects a host name as TRUST_PROXY', () => {
  assert.throws(
    () => readConfig({ ...REQUIRED_VARIABLES, TRUST_PROXY: 'nginx' }),
    /TRUST_PROXY: must be a hop count/,
  );
});

test('rejects an SMTP_URL whose password is not percent-encoded', () => {
  assert.throws(
    () =>
      readConfig({
        ...REQUIRED_VARIABLES,
        SMTP_URL: 'smtp://user:pass#word@localhost',
      }),
    /SMTP_URL: is not a valid URL/,
  );
});

test('uses the default port when PORT is empty', () => {
  assert.equal(readConfig({ ...REQUIRED_VARIABLES, PORT: '' }).port, 3000);
});
