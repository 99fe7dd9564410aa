/* eslint-env jest */
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createApiClient } from '../../../dev/createApiClient';
import { parseMessage } from './parseMessage';

function createCallProxy(members, sendCall) {
  return new Proxy(members, {
    // Without `then`, a promise can resolve with the proxy.
    get: (target, name) =>
      name in target || name === 'then' || typeof name === 'symbol'
        ? target[name]
        : (...args) => sendCall(name, args),
  });
}

/**
 * Starts the real server in a child process, with one database for the test file. Each test begins
 * at the same server time.
 *
 * The result has `url`, `api`, and async forms of the test server's methods (`queryRows`, `runJobs`,
 * `clock.*`, `mailbox.*`) and of every function in test/support/factories, less its `server` argument.
 */
export function setUpTestServer(options = {}) {
  // Indexed by call id. Call 0 is the start of the server.
  const calls = [];
  let child;
  let childExit;

  function waitForResult() {
    return new Promise((resolve, reject) => calls.push({ resolve, reject }));
  }

  function sendCall(name, args) {
    if (!child.connected) {
      throw new Error(`Cannot call ${name}: the server process is not running`);
    }
    child.send(JSON.stringify({ id: calls.length, name, args }));

    return waitForResult();
  }

  function createMemberProxy(memberName) {
    return createCallProxy({}, (name, args) =>
      sendCall(`${memberName}.${name}`, args),
    );
  }

  const server = createCallProxy(
    {
      url: null,
      api: null,
      clock: createMemberProxy('clock'),
      mailbox: createMemberProxy('mailbox'),
    },
    sendCall,
  );

  function settleCall(text) {
    const { id, result, errorStack } = parseMessage(text, server.url);

    if (errorStack) {
      calls[id].reject(new Error(errorStack));
    } else {
      calls[id].resolve(result);
    }
  }

  function rejectPendingCalls([exitCode]) {
    calls.forEach(({ reject }) =>
      reject(new Error(`The server process exited with code ${exitCode}`)),
    );
  }

  let startTime;

  beforeAll(async () => {
    child = fork(
      require.resolve('./serverProcess'),
      [JSON.stringify(options)],
      { execArgv: [] },
    );
    child.on('message', settleCall);
    childExit = once(child, 'exit').then(rejectPendingCalls);

    ({ url: server.url, startTime } = await waitForResult());
    server.api = createApiClient(server.url);
  });

  beforeEach(() => server.clock.setNow(startTime));

  afterAll(async () => {
    if (child.connected) {
      child.disconnect();
    }
    await childExit;
  });

  return server;
}
