import { z } from 'zod';

const ORIGIN = /^https?:\/\/([a-z0-9.-]+|\[[a-f0-9:]+\])(:\d{1,5})?(?=[/?#]|$)/;

/** Takes a bare name, or any address copied from the browser, and keeps the origin. */
export const serverAddressSchema = (allowHttp: boolean) =>
  z
    .string()
    .trim()
    .toLowerCase()
    .min(1, { error: 'is required', abort: true })
    .overwrite(text => (text.includes('://') ? text : `https://${text}`))
    .regex(ORIGIN, {
      error: 'must look like inventory.example.com',
      abort: true,
    })
    .refine(
      text => allowHttp || text.startsWith('https:'),
      'must start with https://, which keeps passwords private',
    )
    .overwrite(text => ORIGIN.exec(text)?.[0] ?? text);
