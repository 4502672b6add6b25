import { expect, test } from 'vitest';

import { timeSchema } from './fields';

test.for([
  ['2027-01-31T09:00:00+02:00', '2027-01-31T07:00:00.000Z'],
  ['2027-01-31T09:00:00.0123456789Z', '2027-01-31T09:00:00.012Z'],
  ['2000-01-01T00:00:00+14:00', 'must be in a year from 2000 to 2999'],
  ['9999-12-31T23:59:59-12:00', 'must be in a year from 2000 to 2999'],
  ['2027-01-31 09:00', 'must be a time such as 2027-01-31T09:00:00Z'],
])('the time %s gives "%s"', ([sent, expected]) => {
  const { data, error } = timeSchema.safeParse(sent);
  expect(data ?? error.issues.map(issue => issue.message).join()).toBe(
    expected,
  );
});
