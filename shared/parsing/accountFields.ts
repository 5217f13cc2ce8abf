import { z } from 'zod';
import { ACCOUNT_LIMITS } from '../api/account';

const { shortestPassword, longestPassword, codeDigits } = ACCOUNT_LIMITS;
const LONGEST_ADDRESS = 100;
const atMost = (limit: number) => `Use at most ${limit} characters.`;

const ADDRESS =
  /^(?:(https?):\/\/)?([a-z\d](?:[a-z\d.-]*[a-z\d])?)(:\d{1,5})?((?:\/[\w.~-]+)*)\/*$/i;
const LOCAL_HOST =
  /^(localhost|.+\.local|(127\.\d+|10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+)$/;

/** Gives one spelling for each server, since an account's library is filed under it. */
const server = z
  .string()
  .trim()
  .max(LONGEST_ADDRESS, atMost(LONGEST_ADDRESS))
  .transform((text, context) => {
    const [, scheme = 'https', host, port = '', path] =
      ADDRESS.exec(text) ?? [];
    if (!host) {
      context.addIssue('Enter the web address of your Pourbook server.');
      return z.NEVER;
    }
    const secure = scheme.toLowerCase() === 'https';
    if (!secure && !LOCAL_HOST.test(host.toLowerCase())) {
      context.addIssue('Use https://, so that your password stays private.');
      return z.NEVER;
    }
    const usualPort = port === (secure ? ':443' : ':80');
    return `${scheme}://${host}${usualPort ? '' : port}`.toLowerCase() + path;
  });

const password = z.string().max(longestPassword, atMost(longestPassword));

export const accountFields = {
  server,
  email: z
    .string()
    .trim()
    .max(ACCOUNT_LIMITS.email, atMost(ACCOUNT_LIMITS.email))
    .regex(
      z.regexes.email,
      'Enter your email address, such as name@example.com.',
    ),
  password: password.min(1, 'Enter your password.'),
  newPassword: password.min(
    shortestPassword,
    `Use at least ${shortestPassword} characters.`,
  ),
  displayName: z
    .string()
    .trim()
    .min(1, 'Enter your name.')
    .max(ACCOUNT_LIMITS.displayName, atMost(ACCOUNT_LIMITS.displayName)),
  code: z
    .string()
    .overwrite(text => text.replace(/[\s-]/g, ''))
    .regex(
      new RegExp(`^\\d{${codeDigits}}$`),
      `Enter the ${codeDigits} digits from the email.`,
    ),
};
