import { z } from 'zod';
import { MAX_MODEL_TIMEOUT_SECONDS } from '../../shared/api/credits';

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const;

const MODEL_SETTINGS = ['MODEL_URL', 'MODEL_KEY', 'MODEL_NAME'] as const;

const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};

const required = (pattern: RegExp, example: string) =>
  z
    .string(`is missing. Set it to something like ${example}`)
    .regex(pattern, `must look like ${example}`);

const origin = z
  .url({
    protocol: /^https?$/,
    error: 'must list addresses such as https://example.com',
  })
  .transform(address => new URL(address).origin);

const baseUrl = z
  .url({ protocol: /^https?$/, error: 'must look like https://example.com' })
  .transform(url => url.replace(/\/+$/, ''));

const environment = z
  .object({
    DATABASE_URL: required(
      /^postgres(ql)?:\/\//,
      'postgres://user:password@host:5432/pourbook',
    ),
    SMTP_URL: required(/^smtps?:\/\/./, 'smtps://user:password@host:465'),
    MAIL_FROM: required(/\S@\S/, 'Pourbook <hello@example.com>'),
    PORT: wholeNumber(0, 65_535).default(3001),
    HOST: z.string().default('127.0.0.1'),
    PUBLIC_URL: baseUrl.optional(),
    ALLOWED_ORIGINS: z
      .string()
      .transform(list => list.split(/[\s,]+/).filter(Boolean))
      .pipe(z.array(origin))
      .default([]),
    TRUST_PROXY: wholeNumber(0, 10).default(0),
    LOG_LEVEL: z
      .enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`)
      .default('info'),
    BCRYPT_COST: wholeNumber(4, 16).default(12),
    MODEL_URL: baseUrl.optional(),
    MODEL_KEY: z.string().optional(),
    MODEL_NAME: z.string().optional(),
    MODEL_TIMEOUT_SECONDS: wholeNumber(1, MAX_MODEL_TIMEOUT_SECONDS).default(
      90,
    ),
    WELCOME_CREDITS: wholeNumber(0, 1_000_000).default(0),
  })
  .superRefine((env, context) => {
    const missingNames = MODEL_SETTINGS.filter(name => !env[name]);
    if (missingNames.length < MODEL_SETTINGS.length) {
      const message = `is missing. Set all of ${MODEL_SETTINGS.join(', ')}, or none`;
      missingNames.forEach(name =>
        context.addIssue({ code: 'custom', path: [name], message }),
      );
    }
  })
  .transform(env => ({
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    port: env.PORT,
    host: env.HOST,
    publicUrl: env.PUBLIC_URL,
    allowedOrigins: env.ALLOWED_ORIGINS,
    trustProxy: env.TRUST_PROXY,
    logLevel: env.LOG_LEVEL,
    bcryptCost: env.BCRYPT_COST,
    model:
      env.MODEL_URL && env.MODEL_KEY && env.MODEL_NAME
        ? {
            // The SDK appends "/v1" itself.
            url: env.MODEL_URL.replace(/\/v1$/, ''),
            key: env.MODEL_KEY,
            name: env.MODEL_NAME,
          }
        : null,
    modelTimeoutSeconds: env.MODEL_TIMEOUT_SECONDS,
    welcomeCredits: env.WELCOME_CREDITS,
  }));

export type ServerSettings = z.output<typeof environment>;

export const SETTINGS = Symbol('ServerSettings');

/** Throws an error that names every setting which is missing or wrong, and shows no value. */
export function readSettings(
  env: Record<string, string | undefined>,
): ServerSettings {
  const given = Object.entries(env).filter(([, value]) => value);
  const result = environment.safeParse(Object.fromEntries(given));
  if (!result.success) {
    throw new Error(
      result.error.issues
        .map(issue => `${String(issue.path[0])} ${issue.message}`)
        .join('\n'),
    );
  }
  return result.data;
}
