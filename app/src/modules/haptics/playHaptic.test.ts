import { trigger } from 'react-native-haptic-feedback';

import { playHaptic } from '.';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test('a match, a repeat, an unknown code and a press each feel different', () => {
  (['match', 'repeat', 'unknown', 'press'] as const).forEach(playHaptic);
  const effects = jest.mocked(trigger).mock.calls.map(([effect]) => effect);
  expect(new Set(effects).size).toBe(4);
});
