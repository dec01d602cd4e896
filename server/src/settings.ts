/** The backend's settings, read from environment variables. */
import { fail, ok } from '@pitlamp/core/result';
import { z } from 'zod';

import { coinSettings } from './coins/settings';
import { purchaseSettings } from './purchases/settings';
import { httpUrl } from './settingKinds';

const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(
      /^postgres(ql)?:\/\//,
      'must be a URL such as postgres://user:password@localhost/pitlamp'
    ),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'must be a URL such as smtps://user:password@mail.example.com:465',
  }),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must be an address such as Pitlamp <alerts@example.com>'),
  SERVER_SECRET: z.string().min(32, 'must be at least 32 random characters'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port from 0 to 65535').int().min(0).max(65535).default(8787),
  PUBLIC_URL: httpUrl.optional(),
  TRUSTED_PROXIES: z.coerce.number('must be a count of proxies').int().min(0).default(0),
  CONTACT_EMAIL: z.email('must be an e-mail address').optional(),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent']))
    .default('info'),
  PUSH_GATEWAY_URL: httpUrl.optional(),
  ...purchaseSettings,
  ...coinSettings,
});

export type Settings = z.infer<typeof settingsSchema>;

/** Settings that, once turned on, need another. */
const NEEDS = {
  GOOGLE_PACKAGE_NAME: 'GOOGLE_SERVICE_ACCOUNT',
  GOOGLE_SERVICE_ACCOUNT: 'GOOGLE_PACKAGE_NAME',
  PUSH_GATEWAY_URL: 'APPLE_BUNDLE_ID',
  // From inside, a dead proxy looks just like a home that has gone silent.
  TRUSTED_PROXIES: 'PUBLIC_URL',
} satisfies Partial<Record<keyof Settings, keyof Settings>>;

/** Fails with a line for each wrong setting. No line repeats a value, which could be a secret. */
export function readSettings(environment: Record<string, string | undefined>) {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined])
  );
  const { data, error } = settingsSchema.safeParse(given);
  const problems = (error?.issues ?? []).map(({ path, message }) => {
    const name = String(path[0]);
    return given[name] ? `${path.join('.')}: ${message}` : `${name} is missing`;
  });
  for (const [name, needed] of Object.entries(NEEDS)) {
    const isOn = given[name] && given[name] !== '0';
    if (isOn && !given[needed]) problems.push(`${needed} is missing, and ${name} needs it`);
  }
  return data && problems.length === 0 ? ok(data) : fail(problems);
}
