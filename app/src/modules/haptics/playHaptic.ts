import {
  type HapticFeedbackTypes,
  trigger,
} from 'react-native-haptic-feedback';

import type { Haptic } from './types';

const EFFECTS: Record<Haptic, keyof typeof HapticFeedbackTypes> = {
  match: 'impactHeavy',
  repeat: 'notificationWarning',
  unknown: 'notificationError',
  press: 'impactLight',
};

export function playHaptic(haptic: Haptic) {
  trigger(EFFECTS[haptic], { enableVibrateFallback: haptic !== 'press' });
}
