import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const SERVER_ENTRY_PATH = fileURLToPath(
  new URL('../server/bin/server.js', import.meta.url),
);

// As in `npm run server`.
const HEAP_LIMIT_OPTION = '--max-old-space-size=512';

function readListeningUrl(child) {
  const logLines = createInterface({ input: child.stdout });

  return new Promise((resolve, reject) => {
    child.once('exit', exitCode =>
      reject(new Error(`The server exited with status ${exitCode}`)),
    );
    logLines.on('line', line => {
      const { url } = JSON.parse(line);
      if (url) {
        logLines.close();
        // The rest of the log is discarded; an unread pipe would fill up.
        child.stdout.resume();
        resolve(url);
      }
    });
  });
}

/** Runs the production entry point, or another that logs `{url}`, in a child process. */
export async function startServerProcess(
  environment,
  { entryPath = SERVER_ENTRY_PATH, nodeOptions = [] } = {},
) {
  const child = spawn(
    process.execPath,
    [HEAP_LIMIT_OPTION, ...nodeOptions, entryPath],
    {
      env: { ...process.env, ...environment },
      stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    },
  );
  const exit = once(child, 'exit');

  return {
    child,
    url: await readListeningUrl(child),

    /** Resolves to the exit status. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
