import { parseArgs } from 'node:util';
import { emailSchema, STAFF_ROLES } from '@calendula/domain/schemas/auth.js';
import { nameSchema } from '@calendula/domain/schemas/users.js';
import { z } from 'zod';
import {
  createStaffToken,
  grantStaffRole,
  revokeStaffAccess,
} from '../src/features/auth/staffAccess.js';
import { listStaffAccess } from '../src/features/auth/staffQueries.js';
import { systemClock } from '../src/platform/clock.js';
import { CommandError, runCommand } from '../src/platform/command.js';
import { readConfig } from '../src/platform/config.js';
import { createPool } from '../src/platform/database.js';
import { createLogger } from '../src/platform/logger.js';
import { applyMigrations } from '../src/platform/migrations.js';

const USAGE = `Usage: npm run staff -- COMMAND
  create-token --role ROLE --name NAME [--pharmacy CODE]
  grant-role EMAIL --role ROLE [--pharmacy CODE]
  list-access
  revoke-access EMAIL|NAME|ID
ROLE is one of: ${STAFF_ROLES.join(', ')}`;

const COMMANDS_WITH_OPERAND = ['grant-role', 'revoke-access'];

const roleSchema = z.enum(STAFF_ROLES);

function parseArgument(argumentName, schema, value) {
  const { data, error } = schema.safeParse(value);
  if (error) {
    throw new CommandError(
      `${argumentName} is missing or invalid, received ${value ?? 'nothing'}\n${USAGE}`,
    );
  }
  return data;
}

function formatAccess({ kind, id, role, pharmacyCode, name }) {
  return [kind, id, role, pharmacyCode ?? '-', name].join('\t');
}

const COMMANDS = {
  async 'create-token'(context, { values }) {
    const token = await createStaffToken(context, {
      role: parseArgument('--role', roleSchema, values.role),
      name: parseArgument('--name', nameSchema, values.name),
      pharmacyCode: values.pharmacy,
    });
    console.log(`Store this token now; it cannot be shown again.\n${token}`);
  },

  async 'grant-role'(context, { values, operand }) {
    const email = parseArgument('EMAIL', emailSchema, operand);
    const role = parseArgument('--role', roleSchema, values.role);

    await grantStaffRole(context, {
      email,
      role,
      pharmacyCode: values.pharmacy,
    });
    console.log(`${email} has the role ${role}.`);
    if (role === 'pharmacist' && !values.pharmacy) {
      console.log(
        'Without --pharmacy the account answers chats and sees no orders.',
      );
    }
  },

  async 'list-access'({ pool }) {
    const entries = await listStaffAccess(pool);
    console.log(
      entries.map(formatAccess).join('\n') ||
        'No account or token has staff access.',
    );
  },

  async 'revoke-access'(context, { operand }) {
    const entries = await revokeStaffAccess(
      context,
      parseArgument('EMAIL|NAME|ID', z.string(), operand),
    );
    console.log(`Revoked:\n${entries.map(formatAccess).join('\n')}`);
  },
};

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      role: { type: 'string' },
      name: { type: 'string' },
      pharmacy: { type: 'string' },
    },
  });
  const [commandName, operand] = positionals;
  if (!Object.hasOwn(COMMANDS, commandName)) {
    throw new CommandError(USAGE);
  }

  const surplusArgument =
    positionals[COMMANDS_WITH_OPERAND.includes(commandName) ? 2 : 1];
  if (surplusArgument !== undefined) {
    throw new CommandError(
      `Unexpected argument "${surplusArgument}"; quote a value that contains spaces\n${USAGE}`,
    );
  }

  const { databaseUrl } = readConfig(process.env, ['databaseUrl']);
  await applyMigrations(databaseUrl);

  const pool = createPool({
    databaseUrl,
    logger: createLogger(process.stderr),
  });
  await COMMANDS[commandName](
    { pool, clock: systemClock },
    { values, operand },
  );
  await pool.end();
});
