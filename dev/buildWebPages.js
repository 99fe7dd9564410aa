import { exec } from 'node:child_process';
import { promisify } from 'node:util';

// In a child process, because a Vite build sets NODE_ENV to production. The previous
// files stay, because a running development server or browser test may be serving them.
function buildStaffConsole() {
  return promisify(exec)('npm run build:console -- --no-emptyOutDir', {
    cwd: new URL('..', import.meta.url),
  });
}

/** Builds the pages that the app and the server embed. */
export async function buildWebPages() {
  await Promise.all([import('../map-page/build.js'), buildStaffConsole()]);
}
