import path from 'node:path';
import { z } from 'zod';
import { CommandError } from './command.js';

const textSchema = z.string('is not set');

const proxyAddressSchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

function isProxyAddressList(text) {
  return text
    .split(',')
    .every(address => proxyAddressSchema.safeParse(address.trim()).success);
}

// Express reads a number as a hop count and a string as a list of addresses.
const trustProxySchema = textSchema
  .transform(value => (value === 'false' ? '0' : value))
  .transform(value => (/^\d+$/.test(value) ? Number(value) : value))
  .refine(
    value => typeof value === 'number' || isProxyAddressList(value),
    'must be a hop count or a list of addresses',
  );

const VARIABLES = {
  databaseUrl: [
    'DATABASE_URL',
    textSchema.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  ],
  databasePoolSize: [
    'DATABASE_POOL_SIZE',
    z.coerce.number().int().min(4).default(16),
  ],
  smtpUrl: [
    'SMTP_URL',
    textSchema
      .regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://')
      .refine(
        url => URL.canParse(url),
        'is not a valid URL; percent-encode the user name and password',
      ),
  ],
  mailFrom: [
    'MAIL_FROM',
    textSchema.includes('@', 'must hold an email address'),
  ],
  mediaDirectory: [
    'MEDIA_DIRECTORY',
    textSchema.transform(directory => path.resolve(directory)),
  ],
  host: ['HOST', textSchema.default('127.0.0.1')],
  port: ['PORT', z.coerce.number().int().min(0).max(65_535).default(3000)],
  privacyPolicyUrl: [
    'PRIVACY_POLICY_URL',
    z.url({ protocol: /^https?$/ }).optional(),
  ],
  trustProxy: ['TRUST_PROXY', trustProxySchema.default(0)],
};

/** Reads and validates the settings named in `keys`; by default, all that the server needs. */
export function readConfig(environment, keys = Object.keys(VARIABLES)) {
  const config = {};
  const problems = [];

  for (const key of keys) {
    const [variableName, schema] = VARIABLES[key];
    // An empty variable is unset: `PORT=` would otherwise be port 0.
    const { data, error } = schema.safeParse(
      environment[variableName] || undefined,
    );
    if (error) {
      problems.push(`  ${variableName}: ${error.issues[0].message}`);
    }
    config[key] = data;
  }

  if (problems.length > 0) {
    throw new CommandError(
      `Invalid environment variables:\n${problems.join('\n')}`,
    );
  }
  return config;
}
