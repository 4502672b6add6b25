import { randomInt } from 'node:crypto';

import dayjs from 'dayjs';

import {
  formatOneTimeCode,
  ONE_TIME_CODE_ALPHABET as ALPHABET,
  ONE_TIME_CODE_LENGTH,
  type OneTimeCode,
} from '@dispensary/domain';

import { invalid } from '../http/errors';

const VALID_DAYS = 3;

export function newOneTimeCode(now: string): OneTimeCode {
  const characters = Array.from(
    { length: ONE_TIME_CODE_LENGTH },
    () => ALPHABET[randomInt(ALPHABET.length)],
  );
  return {
    code: formatOneTimeCode(characters.join('')),
    expiresAt: dayjs(now).add(VALID_DAYS, 'day').toISOString(),
  };
}

export const badCode = () =>
  invalid('code', 'is wrong, already used or expired');
