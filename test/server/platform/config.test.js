import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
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

test('reports a failed database connection without a stack trace', () => {
  const databaseUrl = new URL('/calendula_missing', developmentDatabaseUrl)
    .href;

  const { status, stderr } = spawnSync(
    process.execPath,
    ['server/bin/server.js'],
    {
      env: { ...REQUIRED_VARIABLES, DATABASE_URL: databaseUrl },
      encoding: 'utf8',
    },
  );

  assert.equal(status, 1);
  assert.match(
    stderr,
    /^Cannot connect to PostgreSQL.*DATABASE_URL.*createuser/s,
  );
  assert.doesNotMatch(stderr, /\n\s+at /);
});
