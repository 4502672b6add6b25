import type { Haptic } from './types';

const PATTERNS: Record<Haptic, number[]> = {
  match: [40],
  repeat: [25, 70, 25],
  unknown: [90, 60, 90, 60, 90],
  press: [8],
};

export function playHaptic(haptic: Haptic) {
  // Safari cannot vibrate, and Chrome refuses until the page has been touched.
  if ('vibrate' in navigator && navigator.userActivation.hasBeenActive) {
    navigator.vibrate(PATTERNS[haptic]);
  }
}
