import { z } from 'zod';

import { textSchema, timeSchema } from '../fields';

/** Crockford's base 32, which leaves out letters that look like digits. */
export const ONE_TIME_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const ONE_TIME_CODE_LENGTH = 12;

export const oneTimeCodeSchema = z.object({
  code: z.string(),
  expiresAt: timeSchema,
});
export type OneTimeCode = z.infer<typeof oneTimeCodeSchema>;

/** "7KQ2-M0XD-41RB", whatever the case, spacing and look-alike letters typed. */
export const formatOneTimeCode = (typed: string) =>
  typed
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .replace(/.{4}(?=.)/g, '$&-');

export const typedCodeSchema = textSchema(100)
  .overwrite(formatOneTimeCode)
  .refine(
    code => code.replace(/-/g, '').length === ONE_TIME_CODE_LENGTH,
    `must be ${ONE_TIME_CODE_LENGTH} letters and digits`,
  );
