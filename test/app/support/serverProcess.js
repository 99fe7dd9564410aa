// Runs the test server outside Jest, and executes the calls that setUpTestServer.js sends.
import { readdir, readFile } from 'node:fs/promises';
import { startTestServer } from '../../support/startTestServer.js';
import { parseMessage } from './parseMessage.js';

const FACTORY_DIRECTORY = new URL('../../support/factories/', import.meta.url);

const server = await startTestServer(JSON.parse(process.argv[2]));

// Only the factory's own module is imported, which keeps the start of each test file quick.
async function importFactory(name) {
  for (const fileName of await readdir(FACTORY_DIRECTORY)) {
    const fileUrl = new URL(fileName, FACTORY_DIRECTORY);

    if ((await readFile(fileUrl, 'utf8')).includes(`function ${name}(`)) {
      return (await import(fileUrl))[name];
    }
  }
  throw new Error(
    `${name} is neither a server method nor a function in test/support/factories`,
  );
}

async function executeCall(name, args) {
  const [memberName, methodName] = name.split('.');

  if (methodName) {
    return server[memberName][methodName](...args);
  }
  return name in server
    ? server[name](...args)
    : (await importFactory(name))(server, ...args);
}

function sendMessage(message) {
  process.send(JSON.stringify(message));
}

process.on('message', text => {
  const { id, name, args } = parseMessage(text, server.url);

  executeCall(name, args).then(
    result => sendMessage({ id, result }),
    error => sendMessage({ id, errorStack: error.stack }),
  );
});

// Also emitted when Jest is killed, so that the database is dropped then too.
process.once('disconnect', async () => {
  // An aborted fetch can leave a connection with no request, which would delay close() by a minute.
  server.context.realtime.io.httpServer.closeAllConnections();
  await server.close();
  process.exit();
});

sendMessage({
  id: 0,
  result: { url: server.url, startTime: server.clock.getNow() },
});
