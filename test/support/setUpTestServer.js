import { after, beforeEach } from 'node:test';
import { startTestServer, TEST_START_TIME } from './startTestServer.js';

/** Starts one server for a node:test file. Each test begins at TEST_START_TIME. */
export async function setUpTestServer(options) {
  const server = await startTestServer(options);

  beforeEach(() => server.clock.setNow(TEST_START_TIME));
  after(() => server.close());
  return server;
}

/** Starts a server for one test alone. */
export async function startServerForTest(testContext, options) {
  const server = await startTestServer(options);
  testContext.after(server.close);

  return server;
}
