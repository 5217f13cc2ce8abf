import { z } from 'zod';
import { accountFields as rules } from '../../../shared/parsing/accountFields';
import { text } from '../../../shared/records/fields';

/** A form always gives text. A request can hold anything. */
const given = z.string('Fill this in, as text').pipe(text(Infinity));

export const email = given
  .overwrite(address => address.toLowerCase().normalize())
  .pipe(rules.email);
export const displayName = given.pipe(rules.displayName);
export const password = given.pipe(rules.password);
export const newPassword = given.pipe(rules.newPassword);
export const code = given.pipe(rules.code);
