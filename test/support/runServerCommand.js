import { spawnSync } from 'node:child_process';

const COMMAND_TIMEOUT_MS = 120_000;

/** Runs `server/bin/<commandName>.js` with only `environment` set. Returns `{status, stdout, stderr}`. */
export function runServerCommand(
  commandName,
  environment,
  commandArguments = [],
) {
  return spawnSync(
    process.execPath,
    [`server/bin/${commandName}.js`, ...commandArguments],
    {
      env: environment,
      encoding: 'utf8',
      timeout: COMMAND_TIMEOUT_MS,
    },
  );
}
